import { LIMITS } from "@qabas/contract";

// One byte of packet type, and at most four of length.
const MAXIMUM_HEADER_BYTES = 5;
const CONTINUATION_BIT = 0x80;

/** Follows the fixed headers in an MQTT byte stream, however it is split into chunks, without buffering it. */
export class PacketScanner {
  private headerByteCount = 0;
  private declaredLength = 0;
  private remainingBodyBytes = 0;

  /** Returns how many headers end in `chunk`, or `null` when one declares a length over `LIMITS.mqttPacketBytes`. */
  countPackets(chunk: Buffer): number | null {
    let packetCount = 0;
    let offset = this.remainingBodyBytes;
    while (offset < chunk.length) {
      const byte = chunk.readUInt8(offset++);
      if (++this.headerByteCount === 1) continue;
      this.declaredLength += (byte & ~CONTINUATION_BIT) << (7 * (this.headerByteCount - 2));
      if (this.declaredLength > LIMITS.mqttPacketBytes || this.headerByteCount > MAXIMUM_HEADER_BYTES) return null;
      if (byte & CONTINUATION_BIT) continue;
      packetCount++;
      offset += this.declaredLength;
      this.headerByteCount = 0;
      this.declaredLength = 0;
    }
    this.remainingBodyBytes = offset - chunk.length;
    return packetCount;
  }
}
