import { queryDatabase } from "@qabas/dev/database.ts";
import { startStandIns, type StandIns } from "@qabas/dev/stand-ins.ts";
import type { SimulatedStrip, SimulatedStripOptions } from "@qabas/dev/strips/simulated-strip.ts";
import { waitUntil } from "@qabas/dev/wait-until.ts";
import { createWorkbench } from "@qabas/dev/workbench/workbench.ts";
import { createLogger, createServer, createWebHandler, parseSettings } from "@qabas/server";
import type { RunningServer, ServerDependencies, Settings } from "@qabas/server";
import type { QueryResultRow } from "pg";
import { findFreePort } from "./free-port.ts";
import { TestClock } from "./test-clock.ts";
import { createTestDatabase } from "./test-database.ts";

export interface TestServerOptions extends Partial<Omit<ServerDependencies, "settings" | "clock">> {
  /** Settings, as environment variables. A `DATABASE_URL` here replaces the server's own temporary database. */
  environment?: Record<string, string | undefined>;
  clock?: TestClock;
  /** A web build of the app, to serve on the API's origin. */
  webDirectory?: string;
}

export interface LogEntry {
  level: number;
  msg: string;
  [field: string]: unknown;
}

/** The real server, in this process, with the dev stand-ins around it. */
export class TestServer {
  url = "";
  gatewayUrl = "";
  readonly logs: LogEntry[] = [];
  /** The socket.io clients to disconnect in `closeClients`. */
  readonly sockets: { disconnect(): void }[] = [];
  private runningServer: RunningServer | null = null;
  private readonly secondServers: TestServer[] = [];

  constructor(
    readonly settings: Settings,
    readonly clock: TestClock,
    readonly standIns: StandIns,
    private readonly options: TestServerOptions,
    private readonly dropDatabase?: () => Promise<void>,
  ) {}

  get isRunning() {
    return this.runningServer !== null;
  }

  get databaseUrl() {
    return this.settings.databaseUrl;
  }

  /** Clients of a TLS server trust its certificate, which a test signs itself. */
  get ca() {
    return this.settings.tls?.cert;
  }

  get mailCatcher() {
    return this.standIns.mailCatcher;
  }

  get localTokenIssuer() {
    return this.standIns.localTokenIssuer;
  }

  get localPush() {
    return this.standIns.localPush;
  }

  async start() {
    const { settings, clock, standIns, options } = this;
    const webHandler = createWorkbench(standIns, settings.databaseUrl);
    if (options.webDirectory) webHandler.use(createWebHandler(options.webDirectory));
    const logger = createLogger(settings.logLevel, { write: (line) => this.recordLogLine(line) });
    const defaults = { ...standIns.serverServices, logger, webHandler };
    this.runningServer = await createServer({ ...defaults, ...options, settings, clock });
    this.url = this.runningServer.url;
    this.gatewayUrl = this.runningServer.gatewayUrl;
  }

  /** Keeps the database, the ports and the clients for a later `start`. */
  async stop() {
    const { runningServer } = this;
    this.runningServer = null;
    await runningServer?.close();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  /** Starts another server on the same database and clock. Both need `CLUSTER=true`. */
  async startSecondServer(overrides: TestServerOptions = {}) {
    const environment = { ...this.options.environment, DATABASE_URL: this.databaseUrl, ...overrides.environment };
    const sharedOptions = { ...this.standIns.serverServices, ...this.options, clock: this.clock };
    const secondServer = await startTestServer({ ...sharedOptions, ...overrides, environment });
    this.secondServers.push(secondServer);
    return secondServer;
  }

  query<Row extends QueryResultRow = QueryResultRow>(sql: string, parameters?: unknown[]) {
    return queryDatabase<Row>(this.databaseUrl, sql, parameters);
  }

  /** Adds an unpaired strip on the server's clock, with its hotspot open in the workbench. */
  addStrip(options?: SimulatedStripOptions) {
    return this.standIns.stripRegistry.addStrip({ now: this.clock.now, ca: this.ca, ...options });
  }

  /** Advances the clock in steps. After each step `strips` report, so that they stay online. */
  async advanceWithReports(durationMs: number, strips: { id: string; device: SimulatedStrip }[], stepMs = 60_000) {
    const stripIds = strips.map((strip) => strip.id);
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      await this.clock.advance(Math.min(stepMs, remainingMs));
      const reportedAt = new Date(this.clock.now());
      for (const strip of strips) strip.device.sendReport();
      await waitUntil("the strips' reports are stored", async () => {
        const sql = "SELECT 1 FROM strip_states WHERE strip_id = ANY($1) AND last_seen_at < $2";
        return (await this.query(sql, [stripIds, reportedAt])).length === 0;
      });
    }
    // Lets the jobs see the last reports.
    await this.clock.advance(0);
  }

  /** Disconnects every simulated strip and phone. */
  closeClients() {
    for (const socket of this.sockets.splice(0)) socket.disconnect();
    this.standIns.stripRegistry.removeAllStrips();
  }

  async close() {
    this.closeClients();
    await Promise.all([this.stop(), ...this.secondServers.splice(0).map((server) => server.close())]);
    await Promise.all([this.standIns.close(), this.dropDatabase?.()]);
  }

  private recordLogLine(line: string) {
    const entry: LogEntry = JSON.parse(line);
    this.logs.push(entry);
    if (entry.level >= 50) console.error(line);
  }
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = options.clock ?? new TestClock();
  const [standIns, database] = await Promise.all([
    startStandIns(clock),
    options.environment?.DATABASE_URL ? null : createTestDatabase(),
  ]);
  try {
    const settings = parseSettings({
      DATABASE_URL: database?.url,
      PORT: String(await findFreePort()),
      MQTT_PORT: String(await findFreePort()),
      MQTTS_PORT: String(await findFreePort()),
      ...options.environment,
    });
    const server = new TestServer(settings, clock, standIns, options, database?.drop);
    await server.start();
    return server;
  } catch (error) {
    await Promise.all([standIns.close(), database?.drop()]);
    throw error;
  }
}
