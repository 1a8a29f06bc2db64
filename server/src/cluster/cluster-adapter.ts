import { EventEmitter } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import type { Logger } from "pino";
import type { Server } from "socket.io";
import { CONNECT_TIMEOUT_MS } from "../db/database.ts";
import { batchNotifications } from "./notify-batching.ts";

// The adapter's channel for the main namespace.
const LISTEN_SQL = 'LISTEN "socket.io#/"';

export interface ClusterAdapter {
  /** Receives the other processes' messages on `client`, from when this resolves until the connection ends. */
  listenOn(client: pg.Client): Promise<void>;
  close(): Promise<void>;
}

/** Connects `io` to the other processes. */
export function createClusterAdapter(io: Server, databaseUrl: string, logger: Logger): ClusterAdapter {
  const logError = (error: unknown): void => logger.debug({ err: error }, "cluster message lost");
  // One connection, so that messages are published in order.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
  });
  pool.on("error", logError);

  // Given a real connection, the adapter would not report when it listens, and would replace a lost one 1 to 3 s late.
  const listener = Object.assign(new EventEmitter(), { query: () => undefined, release: () => undefined });
  const adapterPool = { connect: () => listener, query: batchNotifications(pool) };
  io.adapter(createAdapter(adapterPool as unknown as pg.Pool, { errorHandler: logError }));

  return {
    async listenOn(client) {
      client.on("notification", (notification) => listener.emit("notification", notification));
      await client.query(LISTEN_SQL);
    },
    async close() {
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
