import pg from "pg";
import { StartupError, type Settings } from "../settings.ts";
import { CONNECT_TIMEOUT_MS } from "./database.ts";

export const LOCK_CHECK_INTERVAL_MS = 250;
const LOCK_WAIT_MS = 1500;
// PostgreSQL ends a session that has stopped checking, which frees the lock of a crashed or partitioned machine.
const IDLE_SESSION_TIMEOUT_MS = 8000;
const LOCK_NOT_AVAILABLE = "55P03";

interface LockHooks {
  /** Runs on each new connection, before the lock counts as held. */
  prepareConnection(client: pg.Client): Promise<void>;
  onLost(error: unknown): void;
}

/**
 * An advisory lock on a dedicated connection: exclusive, or shared with `CLUSTER=true`.
 * Checking that connection is also how the server detects the start and end of a database outage.
 */
export class ProcessLock {
  private client: pg.Client | null = null;

  constructor(
    private readonly settings: Pick<Settings, "databaseUrl" | "cluster">,
    private readonly hooks: LockHooks,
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
    client.on("error", (error) => this.handleConnectionError(client, error));
    try {
      await client.connect();
      await client.query(`SET idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`);
      const lockFunction = this.settings.cluster ? "pg_advisory_lock_shared" : "pg_advisory_lock";
      await client.query(`SELECT ${lockFunction}(hashtext('qabas:process'))`);
      await this.hooks.prepareConnection(client);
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
    const { client } = this;
    if (!client) return this.acquire();
    try {
      await client.query("SELECT 1");
    } catch (error) {
      this.handleConnectionError(client, error);
      throw error;
    }
  }

  async release(): Promise<void> {
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  private handleConnectionError(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    void this.release();
    this.hooks.onLost(error);
  }
}
