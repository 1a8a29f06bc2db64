import { HOUR_MS, TIMINGS } from "@qabas/contract";
import type { Router } from "express";
import type { ServerContext } from "../context.ts";
import { queryRows } from "../db/query.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import { findOwnedStrip } from "../strips/ownership.ts";
import { activityQuerySchema, readActivity } from "./read-activity.ts";

// Naming the strips lets these use the per-strip time indexes instead of reading 90 days of rows.
const DELETE_OLD_HISTORY_SQL = [
  "DELETE FROM runs WHERE created_at < $1",
  "DELETE FROM commands WHERE strip_id = ANY (ARRAY(SELECT id FROM strips)) AND created_at < $1",
  "DELETE FROM strip_events WHERE strip_id = ANY (ARRAY(SELECT id FROM strips)) AND occurred_at < $1",
];

export function startActivity({ database, models, jobs, clock }: ServerContext, router: Router): void {
  router.get("/strips/:id/activity", async (request, response) => {
    const strip = await findOwnedStrip(models, getCaller(response).userId, parseIdParameter(request));
    response.json(await readActivity(database, strip.id, parseInput(activityQuerySchema, request.query).cursor));
  });

  jobs.scheduleJob("delete old activity", HOUR_MS, async () => {
    const cutoff = new Date(clock.now() - TIMINGS.historyRetentionMs);
    for (const sql of DELETE_OLD_HISTORY_SQL) await queryRows(database, sql, [cutoff]);
  });
}
