import type { Socket } from "node:net";
import { setTimeout } from "node:timers/promises";
import { TLSSocket } from "node:tls";
import { Aedes, type AuthenticateError, type Client } from "aedes";
import type { Logger } from "pino";
import type { Clock } from "../clock.ts";
import { createIsolationOptions } from "./aedes-options.ts";
import { GatewayConnection, MAINTENANCE_INTERVAL_MS } from "./gateway-connection.ts";
import { MqttSocket } from "./mqtt-socket.ts";
import type { GatewayHandlers, StripLogin } from "./types.ts";

const CONNACK_CODES = { serverUnavailable: 3, badLogin: 4, notAuthorized: 5 };
// Each connection starts with a full burst, so a strip that floods and reconnects at once could occupy a core.
const FLOOD_COOLDOWN_MS = 2000;

interface BrokerOptions {
  clock: Clock;
  logger: Logger;
  /** False when the plain port serves only a proxy that terminates TLS. */
  refusesTlsLoginsOnPlainPort: boolean;
}

interface Broker {
  /** `stream` carries MQTT: it is `tcpSocket` itself, or the TLS socket over it. */
  acceptSocket(tcpSocket: Socket, stream: Socket): void;
  close(): Promise<void>;
}

/** An accepted socket. It gains `login` when authenticated, and `connection` when Aedes has registered it. */
interface Peer {
  socket: MqttSocket;
  login: StripLogin | null;
  connection: GatewayConnection | null;
}

function createRefusal(reason: keyof typeof CONNACK_CODES): AuthenticateError {
  return Object.assign(new Error(reason), { returnCode: CONNACK_CODES[reason] });
}

/** Runs MQTT on accepted sockets, and keeps at most one connection per login. */
export async function startBroker(options: BrokerOptions, handlers: GatewayHandlers): Promise<Broker> {
  const { clock, logger, refusesTlsLoginsOnPlainPort } = options;
  const connectionContext = { clock, logger, handlers };
  const peers = new Map<Client | null, Peer>();
  const peersByUsername = new Map<string, Peer>();
  const cooldownsByUsername = new Map<string, Promise<unknown>>();

  async function checkLogin(client: Client, username?: string, password?: string): Promise<AuthenticateError | null> {
    if (!username || !password) return createRefusal("badLogin");
    await cooldownsByUsername.get(username);
    const login = await handlers.authenticate(username, password);
    if (!login) return createRefusal("badLogin");
    if (login.encrypted && refusesTlsLoginsOnPlainPort && !(client.conn instanceof TLSSocket))
      return createRefusal("notAuthorized");
    const peer = peers.get(client);
    if (peer) peer.login = login;
    return null;
  }

  function startCooldown(username: string): void {
    const cooldown = setTimeout(FLOOD_COOLDOWN_MS, null, { ref: false }).then(() =>
      cooldownsByUsername.delete(username),
    );
    cooldownsByUsername.set(username, cooldown);
  }

  function closePeer(peer: Peer): void {
    if (peer.login && peersByUsername.get(peer.login.username) === peer) {
      peersByUsername.delete(peer.login.username);
      if (peer.socket.hasFlooded) startCooldown(peer.login.username);
    }
    peer.socket.reset();
    peer.connection?.handleClose();
  }

  const aedes = await Aedes.createBroker({
    ...createIsolationOptions(),
    authenticate(client, username, password, done) {
      checkLogin(client, username, password?.toString()).then(
        (refusal) => done(refusal, refusal === null),
        (error: unknown) => {
          // Every strip retries during a database outage, which the server's jobs already log.
          logger.debug({ err: error }, "strip login could not be checked");
          done(createRefusal("serverUnavailable"), false);
        },
      );
    },
    // The only hook that runs in wire order: in the `publish` event, QoS 0 overtakes QoS 1 and 2.
    authorizePublish(client, packet, done) {
      peers.get(client)?.connection?.handleMessage(packet.topic, packet.payload.toString());
      // An error would disconnect the strip, so Aedes gets an emptied packet to acknowledge.
      packet.topic = "discarded";
      packet.payload = "";
      packet.retain = false;
      done(null);
    },
  });

  aedes.on("client", (client) => {
    const peer = peers.get(client);
    if (!peer?.login || peer.socket.isClosed) return;
    const previousPeer = peersByUsername.get(peer.login.username);
    if (previousPeer) closePeer(previousPeer);
    peersByUsername.set(peer.login.username, peer);
    // On a keepalive timeout or a protocol error Aedes closes gracefully, and the kernel would go on sending commands.
    client.prependListener("error", () => peer.socket.reset());
    peer.connection = new GatewayConnection(connectionContext, peer.login, peer.socket);
  });
  aedes.on("subscribe", (subscriptions, client) => {
    // `qos` now holds the SUBACK code, which is 128 for a refused filter.
    const grantedFilters = subscriptions.filter(({ qos }) => qos <= 2).map(({ topic }) => topic);
    peers.get(client)?.connection?.handleSubscribe(grantedFilters);
  });

  const stopMaintenance = clock.repeat(MAINTENANCE_INTERVAL_MS, async () => {
    for (const peer of peersByUsername.values()) peer.connection?.runMaintenance();
  });

  return {
    acceptSocket(tcpSocket, stream) {
      const client = aedes.handle(stream);
      const peer: Peer = {
        socket: new MqttSocket(connectionContext, tcpSocket, client),
        login: null,
        connection: null,
      };
      peers.set(client, peer);
      tcpSocket.on("close", () => {
        peers.delete(client);
        closePeer(peer);
      });
    },
    async close() {
      for (const peer of peers.values()) closePeer(peer);
      await Promise.all([stopMaintenance(), new Promise<void>((resolve) => aedes.close(resolve))]);
    },
  };
}
