import type { Sequelize } from "sequelize";
import { queryRows } from "../db/query.ts";
import type { EnergyAccumulator, Reading, SampleDelta } from "./accumulator.ts";

const DELETE_BATCH_SIZE = 10_000;

// Skips a strip whose deletion is in progress, and keeps the others from being deleted until the commit.
const LOCK_STRIPS = `SELECT id FROM strips WHERE id = ANY($1::uuid[]) FOR KEY SHARE SKIP LOCKED`;

const LOCK_CHECKPOINTS = `
  SELECT strip_id AS "stripId", round(extract(epoch FROM read_at) * 1000)::float8 AS "readAt", watts
  FROM energy_checkpoints WHERE strip_id = ANY($1::uuid[]) ORDER BY strip_id FOR UPDATE`;

const ADD_DELTAS = `
  WITH input AS (
    SELECT * FROM json_to_recordset($1) AS input (id uuid, "readAt" float8, watts json, deltas json)
  ), checkpoints AS (
    INSERT INTO energy_checkpoints AS stored (strip_id, read_at, watts)
    SELECT id, to_timestamp("readAt" / 1000), watts FROM input
    ON CONFLICT (strip_id) DO UPDATE SET read_at = excluded.read_at, watts = excluded.watts
    WHERE stored.read_at <= excluded.read_at
  )
  INSERT INTO energy_samples AS stored (strip_id, channel, period_start, energy_wh, covered_ms, peak_w)
  SELECT id, channel, to_timestamp("periodStart" / 1000), "energyWh", "coveredMs", "peakW"
  FROM input, json_to_recordset(deltas)
    AS delta (channel smallint, "periodStart" float8, "energyWh" float8, "coveredMs" float8, "peakW" float8)
  ON CONFLICT (strip_id, channel, period_start) DO UPDATE SET
    energy_wh = stored.energy_wh + excluded.energy_wh,
    covered_ms = stored.covered_ms + excluded.covered_ms,
    peak_w = greatest(stored.peak_w, excluded.peak_w)`;

const SELECT_SAMPLES = `
  SELECT extract(epoch FROM period_start)::float8 * 1000 AS "periodStart", energy_wh AS "energyWh",
    covered_ms AS "coveredMs", peak_w AS "peakW"
  FROM energy_samples WHERE strip_id = $1 AND channel = $2 AND period_start >= $3 AND period_start < $4
  ORDER BY period_start`;

const DELETE_OLD_SAMPLES = `
  WITH deleted AS (
    DELETE FROM energy_samples WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM energy_samples WHERE period_start < $1 LIMIT ${DELETE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))
    RETURNING 1
  )
  SELECT count(*)::integer AS "rowCount" FROM deleted`;

export type StoredSample = Omit<SampleDelta, "channel">;

/** Adds each strip's deltas to its samples and advances its checkpoint. A repeat adds nothing. Ignores deleted strips. */
export async function storeDeltas(database: Sequelize, batch: [string, EnergyAccumulator][]): Promise<void> {
  const stripIds = batch.map(([stripId]) => stripId);
  await database.transaction(async (transaction) => {
    const strips = await queryRows<{ id: string }>(database, LOCK_STRIPS, [stripIds], transaction);
    const lockedIds = new Set(strips.map((strip) => strip.id));
    const rows = await queryRows<Reading & { stripId: string }>(database, LOCK_CHECKPOINTS, [stripIds], transaction);
    const checkpoints = new Map(rows.map((row) => [row.stripId, row]));
    const input = batch
      .filter(([id]) => lockedIds.has(id))
      .map(([id, accumulator]) => ({
        id,
        ...accumulator.lastReading,
        deltas: accumulator.getDeltasAfter(checkpoints.get(id)),
      }));
    await queryRows(database, ADD_DELTAS, [JSON.stringify(input)], transaction);
  });
}

/** The channel's samples that start in `[start, end)`, oldest first. */
export function findSamples(
  database: Sequelize,
  stripId: string,
  channel: number,
  { start, end }: { start: number; end: number },
): Promise<StoredSample[]> {
  return queryRows<StoredSample>(database, SELECT_SAMPLES, [stripId, channel, new Date(start), new Date(end)]);
}

export async function deleteSamplesBefore(database: Sequelize, cutoff: Date): Promise<void> {
  for (;;) {
    const [result] = await queryRows<{ rowCount: number }>(database, DELETE_OLD_SAMPLES, [cutoff]);
    if (result?.rowCount !== DELETE_BATCH_SIZE) return;
  }
}
