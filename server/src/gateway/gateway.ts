import { constants } from "node:crypto";
import { once } from "node:events";
import { createServer, type AddressInfo, type Server, type Socket } from "node:net";
import { createSecureContext, TLSSocket } from "node:tls";
import type { Logger } from "pino";
import type { Clock } from "../clock.ts";
import { LISTEN_BACKLOG } from "../listen-backlog.ts";
import type { Settings } from "../settings.ts";
import { startBroker } from "./broker.ts";
import type { GatewayHandlers } from "./types.ts";

// TCP keepalive detects a dead peer that connected with MQTT keepalive turned off.
const SOCKET_OPTIONS = { noDelay: true, keepAlive: true, keepAliveInitialDelay: 120_000 };

export interface GatewayContext {
  settings: Pick<Settings, "host" | "mqttPort" | "mqttsPort" | "tls" | "gatewayPlainUrl">;
  clock: Clock;
  logger: Logger;
}

export interface Gateway {
  /** The bound ports; `null` for a listener that the settings leave closed. */
  mqttPort: number | null;
  mqttsPort: number | null;
  close(): Promise<void>;
}

/** `tls.createServer` would hide the TCP socket, and only that socket can send a reset. */
function createTlsWrapper(tls: NonNullable<Settings["tls"]>): (tcpSocket: Socket) => Socket {
  const secureContext = createSecureContext({ ...tls, secureOptions: constants.SSL_OP_NO_RENEGOTIATION });
  return (tcpSocket) => new TLSSocket(tcpSocket, { isServer: true, secureContext });
}

/** Opens the MQTT listeners. When one cannot be opened, it rejects and leaves nothing open. */
export async function startGateway(context: GatewayContext, handlers: GatewayHandlers): Promise<Gateway> {
  const { settings, clock, logger } = context;
  const refusesTlsLoginsOnPlainPort = settings.tls !== null || settings.gatewayPlainUrl !== null;
  const broker = await startBroker({ clock, logger, refusesTlsLoginsOnPlainPort }, handlers);
  const servers: Server[] = [];

  async function openListener(port: number, wrapSocket: (tcpSocket: Socket) => Socket): Promise<number> {
    const server = createServer(SOCKET_OPTIONS, (tcpSocket) => broker.acceptSocket(tcpSocket, wrapSocket(tcpSocket)));
    await once(server.listen({ host: settings.host, port, backlog: LISTEN_BACKLOG }), "listening");
    server.on("error", (error) => logger.error({ err: error }, "MQTT listener failed to accept a connection"));
    servers.push(server);
    return (server.address() as AddressInfo).port;
  }

  async function close(): Promise<void> {
    const closings = servers.splice(0).map((server) => once(server.close(), "close"));
    await Promise.all([broker.close(), ...closings]);
  }

  try {
    const mqttPort = settings.mqttPort === null ? null : await openListener(settings.mqttPort, (socket) => socket);
    const mqttsPort = settings.tls && (await openListener(settings.mqttsPort, createTlsWrapper(settings.tls)));
    return { mqttPort, mqttsPort, close };
  } catch (error) {
    await close();
    throw error;
  }
}
