import type { StripProtocol } from "@qabas/contract";
import { connectAsync, type IClientOptions } from "mqtt";
import { pino } from "pino";
import { onTestFinished, vi } from "vitest";
import { startGateway, type GatewayContext } from "../../server/src/gateway/gateway.ts";
import type { StripConnection, StripListener, StripLogin } from "../../server/src/gateway/types.ts";
import { TestClock } from "../support/test-clock.ts";

export const HOST = "127.0.0.1";
export const PASSWORD = "secret";

type EventName = "ready" | "info" | "report" | "ack" | "close";

/** The gateway alone, with handlers that record what it delivers. It is closed when the test ends. */
export async function startTestGateway(settings: Partial<GatewayContext["settings"]> = {}) {
  const logins = new Map<string, StripLogin>();
  const connections = new Map<StripLogin, StripConnection>();
  const events: { login: StripLogin; name: EventName; value: unknown }[] = [];
  const logLines: { msg: string; reason?: string }[] = [];
  const handlers = {
    authenticate: vi.fn(
      async (username: string, password: string) => (password === PASSWORD && logins.get(username)) || null,
    ),
    acceptConnection: vi.fn((login: StripLogin, connection: StripConnection): StripListener => {
      connections.set(login, connection);
      const createRecorder = (name: EventName) => (value?: unknown) => void events.push({ login, name, value });
      return {
        onReady: createRecorder("ready"),
        onInfo: createRecorder("info"),
        onReport: createRecorder("report"),
        onAck: createRecorder("ack"),
        onClose: createRecorder("close"),
      };
    }),
  };
  const clock = new TestClock();
  const logger = pino({}, { write: (line) => logLines.push(JSON.parse(line)) });
  const gateway = await startGateway(
    {
      settings: { host: HOST, mqttPort: 0, mqttsPort: 0, tls: null, gatewayPlainUrl: null, ...settings },
      clock,
      logger,
    },
    handlers,
  );
  onTestFinished(() => gateway.close());

  function addStrip(protocol: StripProtocol = "qabas", overrides: Partial<StripLogin> = {}) {
    const username = `strip_${logins.size}`;
    const serial = `A4CF1200000${logins.size}`;
    const topic = protocol === "qabas" ? `strips/${serial}` : username;
    const login = { username, protocol, topic, serial, encrypted: false, ...overrides };
    logins.set(username, login);
    const listEvents = () => events.filter((event) => event.login === login);
    return {
      username,
      serial,
      topic,
      port: gateway.mqttPort!,
      getConnection: () => connections.get(login)!,
      listEventNames: () => listEvents().map(({ name }) => name),
      listValues: (eventName: EventName) =>
        listEvents()
          .filter(({ name }) => name === eventName)
          .map(({ value }) => value),
      sendCommand: (cmdId: string) => connections.get(login)!.sendCommand({ cmdId, serial, outlet: 0, on: true }),
      formatReport: (watts: number) => JSON.stringify({ serial, outlets: [{ i: 0, on: true, w: watts }] }),
    };
  }

  return { ...gateway, clock, handlers, logLines, addStrip };
}

export type TestStrip = ReturnType<Awaited<ReturnType<typeof startTestGateway>>["addStrip"]>;

/** A stock MQTT client with the strip's login. */
export async function connectClient(strip: TestStrip, options: IClientOptions = {}) {
  const defaults = { host: HOST, port: strip.port, username: strip.username, password: PASSWORD, reconnectPeriod: 0 };
  const client = await connectAsync({ ...defaults, ...options });
  onTestFinished(() => client.endAsync(true));
  const messages: { topic: string; payload: string; qos: number }[] = [];
  client.on("message", (topic, payload, { qos }) => messages.push({ topic, payload: payload.toString(), qos }));
  return {
    client,
    messages,
    listCommandIds: () => messages.map(({ payload }) => JSON.parse(payload).cmdId),
    /** A round trip: afterwards each side has received everything that the other had written. */
    flushMessages: () => client.publishAsync("flush", "", { qos: 1 }),
  };
}

export async function connectSubscribedClient(strip: TestStrip, options: IClientOptions = {}) {
  const peer = await connectClient(strip, options);
  await peer.client.subscribeAsync(`${strip.topic}/command`, { qos: 1 });
  return peer;
}
