import { TIMINGS } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { queryRows } from "../db/query.ts";
import { JOB_BATCH_SIZE } from "../split-into-batches.ts";
import { toStripState } from "./live-state.ts";
import type { StripStateRow } from "./models.ts";

// A locked row is being written by its connection or deleted, so skipping it loses nothing and cannot deadlock.
const MARK_OFFLINE_SQL = `
  WITH silent AS (
    SELECT strip_id FROM strip_states WHERE online AND last_seen_at < $1
    LIMIT ${JOB_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
  ), marked AS (
    UPDATE strip_states SET online = false, revision = revision + 1
    WHERE strip_id = ANY (ARRAY(SELECT strip_id FROM silent)) RETURNING *
  ), logged AS (
    INSERT INTO strip_events (strip_id, occurred_at, kind) SELECT strip_id, last_seen_at, 'wentOffline' FROM marked
  )
  SELECT strip_id AS "stripId", serial, revision, online, last_seen_at AS "lastSeenAt", watts, outlets
  FROM marked JOIN strips ON strips.id = marked.strip_id`;

/** Marks every strip that has been silent for too long as offline. Any process may run it. */
export async function markSilentStripsOffline({ database, clock, live }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now() - TIMINGS.offlineAfterMs);
  for (;;) {
    const rows = await queryRows<StripStateRow & { serial: string }>(database, MARK_OFFLINE_SQL, [cutoff]);
    for (const row of rows) live.sendReport(row.serial, toStripState(row));
    if (rows.length < JOB_BATCH_SIZE) return;
  }
}
