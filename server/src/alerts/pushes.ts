import { queryRows } from "../db/query.ts";
import { groupBy } from "../group-by.ts";
import type { AlertContext } from "./models.ts";
import { describePush, type PushedAlert } from "./push-texts.ts";
import type { RelayQueue } from "./relay-queue.ts";

// When one notification is due, every waiting one of the same account and rule type goes with it.
// The advisory lock keeps two processes from splitting a group. The last join drops deleted strips.
const CLAIM_DUE_PUSHES_SQL = `
  WITH claimed AS (
    UPDATE notifications SET push_due_at = NULL
    WHERE push_due_at IS NOT NULL
      AND (user_id, rule_type) IN (SELECT user_id, rule_type FROM notifications WHERE push_due_at <= $1)
      AND (SELECT pg_try_advisory_xact_lock(hashtext('qabas:pushes')))
    RETURNING *
  )
  SELECT claimed.id, claimed.user_id AS "userId", strip_id AS "stripId", rule_type AS "ruleType", severity, title, body,
    strips.name, locations.name AS "locationName"
  FROM claimed JOIN strips ON strips.id = strip_id LEFT JOIN locations ON locations.id = location_id
  ORDER BY sequence`;

export async function sendDuePushes(
  { database, clock, live }: AlertContext,
  relayQueue: RelayQueue | null,
): Promise<void> {
  const alerts = await queryRows<PushedAlert & { id: string; userId: string }>(database, CLAIM_DUE_PUSHES_SQL, [
    new Date(clock.now()),
  ]);
  for (const group of groupBy(alerts, (alert) => `${alert.userId}/${alert.ruleType}`).values()) {
    const [{ id, userId }] = group;
    const message = { id, ...describePush(group) };
    live.sendPush(userId, message);
    relayQueue?.enqueue(userId, message);
  }
}
