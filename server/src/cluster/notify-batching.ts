import type pg from "pg";
import { createBatcher } from "../db/batcher.ts";

const ADAPTER_NOTIFY_SQL = "SELECT pg_notify($1, $2)";
// PostgreSQL delivers a statement's notifications in order, and identical ones once. Every message is idempotent.
const BATCH_NOTIFY_SQL = `
  SELECT count(pg_notify(channel, payload)) FROM unnest($1::text[], $2::text[]) AS message (channel, payload)`;

/**
 * `pool.query` for socket.io's adapter, with its notifications batched. The adapter makes one round trip per event,
 * and a busy process completes only one round trip per event loop iteration.
 */
export function batchNotifications(pool: pg.Pool): (sql: string, values: string[]) => Promise<unknown> {
  const notify = createBatcher(async (messages: string[][]) => {
    const channels = messages.map(([channel]) => channel);
    const payloads = messages.map(([, payload]) => payload);
    await pool.query(BATCH_NOTIFY_SQL, [channels, payloads]);
    return messages;
  });
  return (sql, values) => (sql === ADAPTER_NOTIFY_SQL ? notify(values) : pool.query(sql, values));
}
