import type { CommandOutcome } from "@qabas/contract";
import type { Sequelize } from "sequelize";
import { queryJsonRows } from "../db/query.ts";
import type { OutletChangedEvent } from "../events.ts";
import type { LiveState } from "../strips/live-state.ts";
import type { HeldStrip } from "./link-queries.ts";

export interface StateUpdate {
  strip: HeldStrip;
  state: LiveState;
  outcomes: { id: string; status: CommandOutcome; ackedAt: number | null }[];
  outletChanges: OutletChangedEvent[];
}

export interface StoredUpdate {
  /** The index of the update in its batch. */
  position: number;
  revision: string;
  online: boolean;
  wasOnline: boolean;
  /** The outcomes that this statement stored. Another process may have ended a command first. */
  endedCommandIds: string[];
}

// Rows are locked in id order, as when strips are acquired, so that the two statements cannot deadlock.
// A batch whose commit was not confirmed is sent again, so an ack matches its own earlier write and an event is
// inserted once. A timeout does not match itself: the expiry job may have stored and announced it.
const STORE_UPDATES_SQL = `
  WITH input AS MATERIALIZED (
    SELECT * FROM json_to_recordset($1) AS (
      position integer, "stripId" uuid, epoch integer, "lastSeenAt" float8, watts float8, outlets json
    ) ORDER BY "stripId"
  ), held AS (
    SELECT input.* FROM input, LATERAL (
      SELECT FROM strip_states WHERE strip_id = input."stripId" AND epoch = input.epoch FOR NO KEY UPDATE
    ) AS locked
  ), stored AS (
    UPDATE strip_states SET
      revision = revision + 1, watts = held.watts, outlets = held.outlets, was_online = online,
      online = online OR to_timestamp("lastSeenAt" / 1000) > last_seen_at,
      last_seen_at = to_timestamp("lastSeenAt" / 1000)
    FROM held WHERE strip_id = held."stripId"
    RETURNING position, strip_id, revision, online, was_online, last_seen_at
  ), ended AS (
    UPDATE commands SET status = outcome.status, acked_at = to_timestamp("ackedAt" / 1000)
    FROM json_to_recordset($2) AS outcome (position integer, "userId" uuid, id text, status text, "ackedAt" float8)
    WHERE commands.user_id = "userId" AND commands.id = outcome.id
      AND commands.status IN ('pending', nullif(outcome.status, 'timeout'))
      AND position = ANY (ARRAY(SELECT position FROM stored))
    RETURNING position, commands.id
  ), logged AS (
    INSERT INTO strip_events (strip_id, occurred_at, kind, outlet_index, state)
    SELECT strip_id, last_seen_at, 'cameOnline', NULL, NULL FROM stored WHERE online AND NOT was_online
    UNION ALL
    SELECT "stripId", to_timestamp("occurredAt" / 1000), cause, "outletIndex", state
    FROM json_to_recordset($3) AS change (
      position integer, "stripId" uuid, "occurredAt" float8, cause text, "outletIndex" integer, state text
    ) WHERE position = ANY (ARRAY(SELECT position FROM stored)) AND (
      SELECT count(*) FROM strip_events
      WHERE strip_id = "stripId" AND occurred_at = to_timestamp("occurredAt" / 1000)
        AND outlet_index = "outletIndex" AND state = change.state
    ) = 0
  )
  SELECT json_agg(result) FROM (
    SELECT position, max(revision)::text AS revision, bool_or(online) AS online, bool_or(was_online) AS "wasOnline",
      coalesce(json_agg(id) FILTER (WHERE id IS NOT NULL), '[]') AS "endedCommandIds"
    FROM (
      SELECT position, revision, online, was_online, NULL AS id FROM stored
      UNION ALL SELECT position, NULL, NULL, NULL, id FROM ended
    ) AS written GROUP BY position
  ) AS result`;

/**
 * Stores states, command outcomes and activity in one statement, so that an ack and its effect are never seen apart.
 * An update whose epoch has ended, or whose strip was deleted, is not stored and has no row in the result.
 */
export function storeUpdates(database: Sequelize, updates: StateUpdate[]): Promise<StoredUpdate[]> {
  const states = updates.map(({ strip, state }, position) => ({
    position,
    stripId: strip.id,
    epoch: strip.epoch,
    lastSeenAt: state.lastSeenAt,
    watts: state.watts,
    outlets: state.outlets,
  }));
  const outcomes = updates.flatMap((update, position) =>
    update.outcomes.map(({ id, status, ackedAt }) => ({ position, userId: update.strip.userId, id, status, ackedAt })),
  );
  // A change that a command caused is already in the activity as that command.
  const changes = updates.flatMap((update, position) =>
    update.outletChanges
      .filter(({ cause }) => cause === "changedAtStrip" || cause === "changedWhileAway")
      .map((change) => ({ position, ...change })),
  );
  const parameters = [states, outcomes, changes].map((rows) => JSON.stringify(rows));
  return queryJsonRows(database, "store_updates", STORE_UPDATES_SQL, parameters);
}
