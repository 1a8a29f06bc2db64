import type { Sequelize } from "sequelize";
import { queryPrepared } from "../db/query.ts";
import type { StripInfo, StripLogin } from "../gateway/types.ts";
import type { StoredLiveState } from "../strips/live-state.ts";

/** Node accepts one connection per event loop iteration, so without a pause a mass reconnect makes batches of one. */
export const CONNECT_BATCH_PAUSE_MS = 25;

export interface HeldStrip extends StripInfo {
  id: string;
  userId: string;
  epoch: number;
}

export interface AcquiredStrip {
  strip: HeldStrip;
  state: StoredLiveState;
}

export type LoginRow = StripLogin & { secretHash: string };

const LOGIN_SELECT_LIST = `username, secret_hash AS "secretHash", protocol, topic, serial, encrypted`;

// A pairing that has reached a strip no longer counts: its login lives and dies with the strip's row.
const READ_LOGINS_SQL = `
  SELECT ${LOGIN_SELECT_LIST} FROM strips WHERE username = ANY ($1)
  UNION ALL
  SELECT ${LOGIN_SELECT_LIST} FROM pairings WHERE username = ANY ($1) AND strip_id IS NULL AND expires_at > $2`;

const ACQUIRE_STRIPS_SQL = `
  WITH locked AS (
    SELECT strips.* FROM strips JOIN strip_states ON strip_id = id WHERE username = ANY ($1)
    ORDER BY id FOR NO KEY UPDATE OF strip_states
  )
  UPDATE strip_states SET epoch = epoch + 1 FROM locked WHERE strip_id = locked.id
  RETURNING username,
    json_build_object(
      'id', id, 'userId', user_id, 'epoch', epoch, 'serial', serial, 'outletCount', outlet_count,
      'supportsMetering', supports_metering, 'metersOutlets', meters_outlets, 'firmware', firmware
    ) AS strip,
    json_build_object(
      'lastSeenAt', round(date_part('epoch', last_seen_at) * 1000), 'watts', watts, 'outlets', outlets
    ) AS state`;

function alignByUsername<Row extends { username: string }>(usernames: string[], rows: Row[]): (Row | undefined)[] {
  const rowsByUsername = new Map(rows.map((row) => [row.username, row]));
  return usernames.map((username) => rowsByUsername.get(username));
}

export async function readLogins(
  database: Sequelize,
  usernames: string[],
  now: number,
): Promise<(LoginRow | undefined)[]> {
  const rows = await queryPrepared<LoginRow>(database, "read_logins", READ_LOGINS_SQL, [usernames, new Date(now)]);
  return alignByUsername(usernames, rows);
}

/** Raises the epoch of each login's strip, which makes the caller its only holder. */
export async function acquireStrips(database: Sequelize, usernames: string[]): Promise<(AcquiredStrip | undefined)[]> {
  type Row = AcquiredStrip & { username: string };
  const rows = await queryPrepared<Row>(database, "acquire_strips", ACQUIRE_STRIPS_SQL, [usernames]);
  return alignByUsername(usernames, rows);
}
