import type { Transaction } from "sequelize";
import { queryRows } from "../../db/query.ts";
import type { RunService } from "../../runs/run-service.ts";
import { describeFiring, type FiringOutcome } from "../alert-texts.ts";
import type { Alert } from "../history.ts";
import type { AlertContext } from "../models.ts";
import { matchRules } from "../rules.ts";
import { attachStrips } from "../strip-labels.ts";
import { PUSH_DELAYS } from "../timings.ts";

const BATCH_SIZE = 2000;

interface Firing extends FiringOutcome {
  runId: string;
  userId: string;
  stripId: string;
}

// SKIP LOCKED leaves out rows that another process has claimed, and any strip or account that is being deleted.
const CLAIM_FIRINGS_SQL = `
  WITH ended AS (
    SELECT firings.id
    FROM schedule_firings firings
    JOIN strips ON strips.id = firings.strip_id
    JOIN users ON users.id = firings.user_id
    WHERE firings.result IS NOT NULL
    ORDER BY firings.due_at, firings.user_id LIMIT $1
    FOR UPDATE OF firings SKIP LOCKED FOR KEY SHARE OF users, strips SKIP LOCKED
  )
  DELETE FROM schedule_firings WHERE id IN (SELECT id FROM ended)
  RETURNING id AS "runId", user_id AS "userId", strip_id AS "stripId", kind, name, action,
    outlet_indexes AS "outletIndexes", due_at AS "dueAt", result`;

/** Keeps the outlets that switched in a success, and those that did not in a failure. A late firing has no run. */
async function narrowOutlets(runs: RunService, firing: Firing): Promise<Firing> {
  const run = await runs.findRun(firing.userId, firing.runId);
  const outletIndexes = (run?.entries ?? [])
    .filter(({ result }) => result !== "protected" && (firing.result === "ok" || result !== "acked"))
    .map((entry) => entry.outletIndex);
  return outletIndexes.length > 0 ? { ...firing, outletIndexes } : firing;
}

/** Consumes the schedule and timer firings that have ended. */
export async function claimFiringAlerts(
  context: AlertContext,
  runs: RunService,
  transaction: Transaction,
): Promise<Alert[]> {
  const firings = await queryRows<Firing | { result: "protected" }>(
    context.database,
    CLAIM_FIRINGS_SQL,
    [BATCH_SIZE],
    transaction,
  );
  const attemptedFirings = firings.filter((firing) => firing.result !== "protected");
  const matches = await matchRules(context, "schedule", attemptedFirings, transaction);
  const reportedFirings = await Promise.all(
    matches.filter(({ rule }) => rule.enabled).map(({ event }) => narrowOutlets(runs, event)),
  );
  return (await attachStrips(context.database, reportedFirings, transaction)).map(({ event, strip }) => ({
    strip,
    text: describeFiring(strip, event),
    pushDueAt: event.dueAt.getTime() + PUSH_DELAYS.scheduleMs,
  }));
}
