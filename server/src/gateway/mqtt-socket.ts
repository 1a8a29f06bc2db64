import type { Socket } from "node:net";
import type { Client } from "aedes";
import { writeToStream } from "mqtt-packet";
import type { Logger } from "pino";
import type { Clock } from "../clock.ts";
import { PacketScanner } from "./packet-scanner.ts";
import { createFullBucket } from "../token-bucket.ts";

// Parsing a packet only to drop it still costs CPU. This limit bounds that cost, for every packet type.
const FLOOD_PACKETS_PER_SECOND = 2000;
const FLOOD_BURST_PACKETS = 10_000;
const BYTES_COUNTED_AS_ONE_PACKET = 512;
// Tasmota answers a command for all of eight outlets with 16 packets.
const REPLY_PACKETS_PER_PUBLISH = 20;

/** The byte level of one connection: the limits that Aedes lacks, direct writes, and the TCP reset. */
export class MqttSocket {
  lastReceivedAt: number;
  hasFlooded = false;
  private readonly scanner = new PacketScanner();
  private readonly floodBucket = createFullBucket(FLOOD_PACKETS_PER_SECOND, FLOOD_BURST_PACKETS);
  private readonly stream: Socket;
  /** How many bytes the kernel had taken at the previous stall check, if more were waiting then. */
  private stalledAtByteCount: number | null = null;

  constructor(
    private readonly context: { clock: Clock; logger: Logger },
    private readonly tcpSocket: Socket,
    private readonly client: Client,
  ) {
    this.lastReceivedAt = context.clock.now();
    this.stream = client.conn as Socket;
    // Aedes pulls with `read()`, which emits `data` before it returns, so each chunk is checked before it is parsed.
    this.stream.on("data", (chunk: Buffer) => this.inspectChunk(chunk));
  }

  get isClosed(): boolean {
    return this.stream.destroyed;
  }

  /**
   * Writes a QoS 0 message, or returns false when the socket is closed or backed up.
   * Aedes's `client.publish` would defer the write, and buffer without bound.
   */
  publish(topic: string, payload: string): boolean {
    if (!this.stream.writable || this.stream.writableNeedDrain) return false;
    writeToStream({ cmd: "publish", topic, payload, qos: 0, dup: false, retain: false }, this.stream);
    // Replies that the gateway asked for are not a flood. The bucket caps its content when it next refills.
    this.floodBucket.content += REPLY_PACKETS_PER_PUBLISH;
    return true;
  }

  reset(): void {
    // libuv refuses to reset a socket whose shutdown has begun.
    if (this.stream.writable && !this.tcpSocket.destroyed) this.tcpSocket.resetAndDestroy();
    this.stream.destroy();
    this.client.close();
  }

  /** Resets a socket whose kernel buffer has stayed full since the previous call, so that no command waits in it. */
  resetIfStalled(): void {
    const { writableLength } = this.stream;
    const flushedByteCount = writableLength > 0 ? this.stream.bytesWritten - writableLength : null;
    if (flushedByteCount !== null && flushedByteCount === this.stalledAtByteCount) this.abort("peer stopped reading");
    this.stalledAtByteCount = flushedByteCount;
  }

  private inspectChunk(chunk: Buffer): void {
    this.lastReceivedAt = this.context.clock.now();
    const packetCount = this.scanner.countPackets(chunk);
    if (packetCount === null) return this.abort("packet size limit exceeded");
    const cost = packetCount + chunk.length / BYTES_COUNTED_AS_ONE_PACKET;
    if (this.floodBucket.tryRemoveTokens(cost)) return;
    this.hasFlooded = true;
    this.abort("packet rate limit exceeded");
  }

  private abort(reason: string): void {
    this.context.logger.info({ remoteAddress: this.tcpSocket.remoteAddress, reason }, "MQTT connection reset");
    this.reset();
  }
}
