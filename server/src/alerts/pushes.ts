import { queryRows } from "../db/query.ts";
import { groupBy } from "../group-by.ts";
import { JOB_BATCH_SIZE } from "../split-into-batches.ts";
import type { AlertContext } from "./models.ts";
import { describePush, type PushedAlert } from "./push-texts.ts";
import type { RelayQueue } from "./relay-queue.ts";

// When one notification is due, every waiting one of the same account and rule type goes with it.
// The planner knows the waiting rows as none, so it would run a plain join of them as a quadratic nested loop.
// The advisory lock keeps two processes from splitting a group. The last join drops deleted strips.
const CLAIM_DUE_PUSHES_SQL = `
  WITH due AS (
    SELECT DISTINCT user_id, rule_type FROM notifications
    WHERE push_due_at <= $1 AND (SELECT pg_try_advisory_xact_lock(hashtext('qabas:pushes')))
    LIMIT ${JOB_BATCH_SIZE}
  ), claimed AS (
    UPDATE notifications SET push_due_at = NULL WHERE id = ANY (ARRAY(
      SELECT id FROM due, LATERAL (
        SELECT id FROM notifications
        WHERE user_id = due.user_id AND rule_type = due.rule_type AND push_due_at IS NOT NULL FOR NO KEY UPDATE
      ) AS waiting
    ))
    RETURNING *
  )
  SELECT claimed.id, claimed.user_id AS "userId", strip_id AS "stripId", rule_type AS "ruleType", severity, title, body,
    strips.name, locations.name AS "locationName"
  FROM claimed JOIN strips ON strips.id = strip_id LEFT JOIN locations ON locations.id = location_id
  ORDER BY sequence`;

type ClaimedAlert = PushedAlert & { id: string; userId: string };

export async function sendDuePushes(
  { database, clock, live }: AlertContext,
  relayQueue: RelayQueue | null,
): Promise<void> {
  const parameters = [new Date(clock.now())];
  for (;;) {
    const alerts = await queryRows<ClaimedAlert>(database, CLAIM_DUE_PUSHES_SQL, parameters);
    if (alerts.length === 0) return;
    for (const group of groupBy(alerts, (alert) => `${alert.userId}/${alert.ruleType}`).values()) {
      const [{ id, userId }] = group;
      const message = { id, ...describePush(group) };
      live.sendPush(userId, message);
      relayQueue?.enqueue(userId, message);
    }
  }
}
