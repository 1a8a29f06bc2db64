import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import type { Logger } from "pino";
import type { Server } from "socket.io";
import { CONNECT_TIMEOUT_MS } from "../db/database.ts";
import { batchNotifications } from "./notify-batching.ts";

/** Connects `io` to the other processes. Returns the function that disconnects it. */
export function connectClusterAdapter(io: Server, databaseUrl: string, logger: Logger): () => Promise<void> {
  const logError = (error: unknown): void => logger.debug({ err: error }, "cluster message lost");
  // One connection listens, which leaves one to publish, in order.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 2,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
  });
  pool.on("error", logError);
  pool.on("connect", (client) => {
    // The adapter neither handles an error on its listening connection nor returns it to the pool once it is lost.
    client.on("error", logError);
    client.once("end", () => {
      if (client.listenerCount("notification") > 0) client.release(true);
    });
  });
  io.adapter(createAdapter(batchNotifications(pool), { errorHandler: logError }));
  return async () => {
    await io.sockets.adapter.close();
    await pool.end();
  };
}
