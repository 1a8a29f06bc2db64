import { LIMITS } from "@qabas/contract";
import fc from "fast-check";
import { generate } from "mqtt-packet";
import { expect, test } from "vitest";
import { PacketScanner } from "./packet-scanner.ts";

/** A packet whose header declares `length` bytes. */
function createPacket(length: number) {
  if (length < 3) return generate({ cmd: "pingreq" });
  const payload = Buffer.alloc(length - 3, 0xff);
  return generate({ cmd: "publish", topic: "t", payload, qos: 0, dup: false, retain: false });
}

test("counts every packet once, wherever the stream is split", () => {
  const lengths = fc.array(fc.nat(LIMITS.mqttPacketBytes), { maxLength: 8 });
  const chunkLengths = fc.infiniteStream(fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 20_000 })));
  const property = fc.property(lengths, chunkLengths, (packetLengths, chunkLengthStream) => {
    const scanner = new PacketScanner();
    let remainingBytes = Buffer.concat(packetLengths.map(createPacket));
    let packetCount = 0;
    while (remainingBytes.length > 0) {
      const chunkLength = chunkLengthStream.next().value;
      packetCount += scanner.countPackets(remainingBytes.subarray(0, chunkLength)) ?? NaN;
      remainingBytes = remainingBytes.subarray(chunkLength);
    }
    expect(packetCount).toBe(packetLengths.length);
  });
  fc.assert(property, { seed: 1 });
});

test("accepts a packet of exactly the limit", () => {
  expect(new PacketScanner().countPackets(createPacket(LIMITS.mqttPacketBytes))).toBe(1);
});

test("refuses one byte more as soon as the header is complete", () => {
  const scanner = new PacketScanner();
  const header = [...createPacket(LIMITS.mqttPacketBytes + 1).subarray(0, 4)];
  expect(header.map((byte) => scanner.countPackets(Buffer.of(byte)))).toEqual([0, 0, 0, null]);
});

test("refuses a length field that never ends", () => {
  expect(new PacketScanner().countPackets(Buffer.of(0x30, 0x80, 0x80, 0x80, 0x80, 0x80))).toBeNull();
});
