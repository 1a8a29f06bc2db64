import type { FiringResult } from "@qabas/contract";
import type { Transaction } from "sequelize";
import { queryRows } from "../../db/query.ts";
import type { RunService } from "../../runs/run-service.ts";
import { describeFiring, type FiringOutcome } from "../alert-texts.ts";
import { raiseAlerts, type Alert } from "../history.ts";
import type { AlertContext } from "../models.ts";
import { matchRules } from "../rules.ts";
import { attachStrips, type StripLabels } from "../strip-labels.ts";
import { PUSH_DELAYS } from "../timings.ts";

interface Firing extends Omit<FiringOutcome, "result"> {
  runId: string;
  userId: string;
  stripId: string;
  dueAt: Date;
  result: FiringResult;
}

// SKIP LOCKED leaves out rows that another process has claimed, and any strip or account that is being deleted.
const CLAIM_FIRINGS_SQL = `
  WITH ended AS (
    SELECT firings.ctid
    FROM schedule_firings firings
    JOIN strips ON strips.id = firings.strip_id
    JOIN users ON users.id = firings.user_id
    WHERE firings.result IS NOT NULL
    FOR UPDATE OF firings SKIP LOCKED FOR KEY SHARE OF users, strips SKIP LOCKED
  ), deleted AS (
    DELETE FROM schedule_firings WHERE ctid = ANY (ARRAY(SELECT ctid FROM ended)) RETURNING *
  )
  SELECT id AS "runId", user_id AS "userId", strip_id AS "stripId", kind, name, action,
    outlet_indexes AS "outletIndexes", due_at AS "dueAt", result
  FROM deleted ORDER BY due_at, name`;

/** The outlets that switched in a success, or that should have and did not in a failure. */
async function findReportedOutlets(runs: RunService, firing: Firing, strip: StripLabels): Promise<number[]> {
  const run = await runs.findRun(firing.userId, firing.runId);
  // A late firing has no run, and would have skipped protected outlets.
  if (!run) return firing.outletIndexes.filter((index) => firing.action === "on" || !strip.outlets[index]?.protected);
  return run.entries
    .filter(({ result }) => result !== "protected" && (firing.result === "ok" || result !== "acked"))
    .map((entry) => entry.outletIndex);
}

async function buildAlert(runs: RunService, firing: Firing, strip: StripLabels): Promise<Alert | null> {
  const { result, dueAt } = firing;
  if (result === "protected") return null;
  const outletIndexes = await findReportedOutlets(runs, firing, strip);
  if (outletIndexes.length === 0) return null;
  const text = describeFiring(strip, { ...firing, result, outletIndexes });
  return { strip, text, pushDueAt: dueAt.getTime() + PUSH_DELAYS.scheduleMs };
}

async function buildFiringAlerts(
  context: AlertContext,
  runs: RunService,
  firings: Firing[],
  transaction: Transaction,
): Promise<Alert[]> {
  const matches = await matchRules(context, "schedule", firings, transaction);
  const reportedFirings = matches.filter(({ rule }) => rule.enabled).map(({ event }) => event);
  const stripFirings = await attachStrips(context.database, reportedFirings, transaction);
  const alerts = await Promise.all(stripFirings.map(({ event, strip }) => buildAlert(runs, event, strip)));
  return alerts.filter((alert) => alert !== null);
}

/** Consumes the schedule and timer firings that have ended. */
export function raiseFiringAlerts(context: AlertContext, runs: RunService): Promise<void> {
  return raiseAlerts(
    context,
    (transaction) => queryRows<Firing>(context.database, CLAIM_FIRINGS_SQL, [], transaction),
    (firings, transaction) => buildFiringAlerts(context, runs, firings, transaction),
  );
}
