import type { Sequelize } from "sequelize";
import { queryRows } from "../db/query.ts";

const STRIPS_PER_RUN = 20;

const PURGE_HISTORY_SQL = `
  WITH purged AS (
    DELETE FROM deleted_strips
    WHERE id = ANY (ARRAY(SELECT id FROM deleted_strips LIMIT $1 FOR UPDATE SKIP LOCKED)) RETURNING id
  ), purged_commands AS (
    DELETE FROM commands WHERE strip_id = ANY (ARRAY(SELECT id FROM purged))
  ), purged_events AS (
    DELETE FROM strip_events WHERE strip_id = ANY (ARRAY(SELECT id FROM purged))
  )
  DELETE FROM energy_samples WHERE strip_id = ANY (ARRAY(SELECT id FROM purged))`;

/** Deletes the rows of deleted strips that no foreign key covers. Their writers lock the strip, so none comes later. */
export async function purgeDeletedStripHistory(database: Sequelize): Promise<void> {
  await queryRows(database, PURGE_HISTORY_SQL, [STRIPS_PER_RUN]);
}
