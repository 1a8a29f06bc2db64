import { once } from "node:events";
import { connect, type Socket } from "node:net";
import { generate, parser, type Packet } from "mqtt-packet";
import { expect, onTestFinished } from "vitest";
import { HOST, PASSWORD, type TestStrip } from "./test-gateway.ts";

export const PING_PACKET = generate({ cmd: "pingreq" });

export function encodeConnect(strip: TestStrip, keepalive = 0) {
  return generate({
    cmd: "connect",
    clientId: "raw",
    username: strip.username,
    password: Buffer.from(PASSWORD),
    keepalive,
  });
}

export function encodePublish(topic: string, payload: string | Buffer, qos: 0 | 1 | 2 = 0, messageId = 1) {
  return generate({ cmd: "publish", topic, payload, qos, messageId, dup: false, retain: false });
}

/** Records the packets that `socket` receives, and how it ends. */
export function observeSocket(socket: Socket) {
  onTestFinished(() => void socket.destroy());
  const packets: Packet[] = [];
  const packetParser = parser().on("packet", (packet) => packets.push(packet));
  socket.on("data", (chunk) => packetParser.parse(chunk));
  /** "FIN" after a graceful close, or else the error code, such as "ECONNRESET". */
  const closeReason = once(socket, "close").then(
    () => "FIN",
    (error: NodeJS.ErrnoException) => error.code,
  );
  return { socket, packets, closeReason };
}

export function openSocket(port: number) {
  return observeSocket(connect(port, HOST));
}

export async function openSubscribedSocket(strip: TestStrip, { keepalive = 0, peer = openSocket(strip.port) } = {}) {
  const subscribe = generate({ cmd: "subscribe", messageId: 1, subscriptions: [{ topic: "#", qos: 0 }] });
  peer.socket.write(Buffer.concat([encodeConnect(strip, keepalive), subscribe]));
  await expect.poll(() => peer.packets.map(({ cmd }) => cmd)).toEqual(["connack", "suback"]);
  return peer;
}
