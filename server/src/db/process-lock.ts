import pg from "pg";
import { StartupError, type Settings } from "../settings.ts";
import { CONNECT_TIMEOUT_MS } from "./database.ts";

export const LOCK_CHECK_INTERVAL_MS = 250;
const LOCK_WAIT_MS = 1500;
// PostgreSQL ends a session that has stopped checking, which frees the lock of a crashed or partitioned machine.
const IDLE_SESSION_TIMEOUT_MS = 8000;
const LOCK_NOT_AVAILABLE = "55P03";

/**
 * An advisory lock on a dedicated connection: exclusive, or shared with `CLUSTER=true`.
 * Checking that connection is also how the server detects the start and end of a database outage.
 */
export class ProcessLock {
  private client: pg.Client | null = null;

  constructor(
    private readonly settings: Pick<Settings, "databaseUrl" | "cluster">,
    private readonly onLost: () => void,
  ) {}

  get isHeld(): boolean {
    return this.client !== null;
  }

  async acquire(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.settings.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
      lock_timeout: LOCK_WAIT_MS,
    });
    // The next check's query fails with the cause.
    client.on("error", () => undefined);
    try {
      await client.connect();
      await client.query(`SET idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`);
      const lockFunction = this.settings.cluster ? "pg_advisory_lock_shared" : "pg_advisory_lock";
      await client.query(`SELECT ${lockFunction}(hashtext('qabas:process'))`);
      this.client = client;
    } catch (error) {
      void client.end();
      const { code, message } = error as pg.DatabaseError;
      throw new StartupError(
        code === LOCK_NOT_AVAILABLE
          ? "another Qabas process is using this database; to run several, set CLUSTER=true on all of them"
          : `cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
      );
    }
  }

  /** Checks the connection, or takes the lock again after it was lost. Rejects while the lock is not held. */
  async check(): Promise<void> {
    if (!this.client) return this.acquire();
    try {
      await this.client.query("SELECT 1");
    } catch (error) {
      void this.release();
      this.onLost();
      throw error;
    }
  }

  async release(): Promise<void> {
    const { client } = this;
    this.client = null;
    await client?.end();
  }
}
