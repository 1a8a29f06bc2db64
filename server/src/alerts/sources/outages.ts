import { TIMINGS } from "@qabas/contract";
import type { Transaction } from "sequelize";
import { queryRows } from "../../db/query.ts";
import { describeOutage } from "../alert-texts.ts";
import { raiseAlerts, type Alert } from "../history.ts";
import type { AlertContext } from "../models.ts";
import { matchRules } from "../rules.ts";
import { attachStrips } from "../strip-labels.ts";
import { PUSH_DELAYS } from "../timings.ts";

interface Outage {
  userId: string;
  stripId: string;
  lastSeenAt: Date;
}

// Of two processes that find the same outage, one writes the marker and gets the row back.
// SKIP LOCKED leaves out a strip or account that is being deleted, instead of deadlocking with the deletion.
// `claimed` is not joined back to `outages`: the planner expects one row in each, and would take quadratic time.
const CLAIM_OUTAGES_SQL = `
  WITH outages AS (
    SELECT states.strip_id, states.last_seen_at
    FROM strip_states states
    JOIN strips ON strips.id = states.strip_id
    JOIN users ON users.id = strips.user_id
    WHERE NOT states.online AND NOT EXISTS (
      SELECT FROM handled_outages WHERE strip_id = states.strip_id AND last_seen_at = states.last_seen_at
    )
    FOR KEY SHARE OF users, strips SKIP LOCKED
  ), claimed AS (
    INSERT INTO handled_outages (strip_id, last_seen_at)
    SELECT strip_id, last_seen_at FROM outages ORDER BY strip_id
    ON CONFLICT (strip_id) DO UPDATE SET last_seen_at = excluded.last_seen_at
    WHERE handled_outages.last_seen_at <> excluded.last_seen_at
    RETURNING strip_id, last_seen_at
  )
  SELECT (SELECT user_id FROM strips WHERE id = strip_id) AS "userId", strip_id AS "stripId", last_seen_at AS "lastSeenAt"
  FROM claimed ORDER BY last_seen_at`;

/** An outage is claimed even while its rule is disabled, so that enabling the rule does not report old outages. */
async function buildOutageAlerts(context: AlertContext, outages: Outage[], transaction: Transaction): Promise<Alert[]> {
  const matches = await matchRules(context, "offline", outages, transaction);
  const reportedOutages = matches.filter(({ rule }) => rule.enabled).map(({ event }) => event);
  return (await attachStrips(context.database, reportedOutages, transaction)).map(({ event, strip }) => ({
    strip,
    text: describeOutage(strip),
    pushDueAt: event.lastSeenAt.getTime() + TIMINGS.offlineAfterMs + PUSH_DELAYS.offlineMs,
  }));
}

/**
 * Returns the job that alerts once per outage. No strip can report while the server or its database is down,
 * so after a start or a failed run every strip gets `offlineAfterMs` to report again.
 */
export function createOutageJob(context: AlertContext): () => Promise<void> {
  let availableSince = context.clock.now();

  async function claimOutages(transaction: Transaction): Promise<Outage[]> {
    const now = context.clock.now();
    availableSince = Math.min(availableSince, now);
    const isInGracePeriod = now - availableSince <= TIMINGS.offlineAfterMs;
    return isInGracePeriod ? [] : queryRows<Outage>(context.database, CLAIM_OUTAGES_SQL, [], transaction);
  }

  return async () => {
    try {
      // Opening the transaction also probes the database during the grace period.
      await raiseAlerts(context, claimOutages, (outages, transaction) =>
        buildOutageAlerts(context, outages, transaction),
      );
    } catch (error) {
      availableSince = Infinity;
      throw error;
    }
  };
}
