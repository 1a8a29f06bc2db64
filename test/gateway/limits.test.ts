import { setImmediate } from "node:timers/promises";
import { LIMITS } from "@qabas/contract";
import fc from "fast-check";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { encodeConnect, encodePublish, openSocket, openSubscribedSocket, PING_PACKET } from "./raw-socket.ts";
import { connectSubscribedClient, startTestGateway, type TestStrip } from "./test-gateway.ts";

describe("packet size", () => {
  test("a header that declares 64 MB is refused before any login", async () => {
    const { socket, closeReason } = openSocket((await startTestGateway()).mqttPort!);
    socket.write(Buffer.of(0x10, 0x80, 0x80, 0x80, 0x20));
    expect(await closeReason).toBe("ECONNRESET");
  });

  test("a packet of 16 KB is read, and one byte more closes the connection unread", async () => {
    const strip = (await startTestGateway()).addStrip();
    const { socket } = await openSubscribedSocket(strip);
    const topic = `${strip.topic}/report`;
    const payload = strip.formatReport(1).padEnd(LIMITS.mqttPacketBytes - topic.length - 2);
    socket.write(encodePublish(topic, payload));
    await expect.poll(strip.listEventNames).toEqual(["ready", "report"]);
    socket.write(encodePublish(topic, `${payload} `));
    await expect.poll(strip.listEventNames).toEqual(["ready", "report", "close"]);
  });
});

describe("message rate", () => {
  /** Token buckets refill by `performance.now()`, which is frozen so that the counts are exact. */
  async function connectWithFrozenBuckets() {
    const getTime = vi.spyOn(performance, "now").mockReturnValue(0);
    onTestFinished(() => getTime.mockRestore());
    const gateway = await startTestGateway();
    const strip = gateway.addStrip();
    const peer = await connectSubscribedClient(strip);
    async function publishAcks(cmdId: string, count: number) {
      for (let sent = 0; sent < count; sent++)
        peer.client.publish(`${strip.topic}/ack`, JSON.stringify({ cmdId, ok: true }));
      await peer.flushMessages();
    }
    const publishReport = (watts: number) =>
      peer.client.publishAsync(`${strip.topic}/report`, strip.formatReport(watts), { qos: 1 });
    return { gateway, strip, getTime, publishAcks, publishReport };
  }

  test("passes a burst of 200 messages, then 50 a second", async () => {
    const { strip, getTime, publishAcks } = await connectWithFrozenBuckets();
    await publishAcks("unknown", 300);
    expect(strip.listValues("ack")).toHaveLength(200);
    getTime.mockReturnValue(1000);
    await publishAcks("unknown", 300);
    expect(strip.listValues("ack")).toHaveLength(250);
  });

  test("neither counts nor drops the answer to a pending command", async () => {
    const { strip, publishAcks } = await connectWithFrozenBuckets();
    strip.sendCommand("pending");
    await publishAcks("pending", 10);
    await publishAcks("unknown", 300);
    await publishAcks("pending", 1);
    expect(strip.listValues("ack")).toHaveLength(10 + 200 + 1);
  });

  test("the latest state survives a burst over the limit", async () => {
    const { gateway, strip, publishAcks, publishReport } = await connectWithFrozenBuckets();
    await publishAcks("unknown", 200);
    await Promise.all([1, 2, 3].map(publishReport));
    await gateway.clock.advance(500);
    expect(strip.listValues("report").at(-1)).toEqual({ outlets: [{ index: 0, on: true, watts: 3 }] });
  });

  test("a report over the limit is not delivered after a later ack", async () => {
    const { gateway, strip, publishAcks, publishReport } = await connectWithFrozenBuckets();
    await publishAcks("unknown", 200);
    await publishReport(1);
    strip.sendCommand("pending");
    await publishAcks("pending", 1);
    await gateway.clock.advance(500);
    expect(strip.listEventNames().slice(-2)).toEqual(["report", "ack"]);
  });
});

describe("a faulty strip", () => {
  async function startWithHealthyStrip() {
    const gateway = await startTestGateway();
    const healthyStrip = gateway.addStrip();
    const { listCommandIds } = await connectSubscribedClient(healthyStrip);
    async function expectHealthyStripServed() {
      healthyStrip.sendCommand("served");
      await expect.poll(listCommandIds).toEqual(["served"]);
    }
    return { gateway, faultyStrip: gateway.addStrip(), expectHealthyStripServed };
  }

  async function floodUntilReset(strip: TestStrip, packet: Buffer) {
    const { socket } = await openSubscribedSocket(strip);
    const burst = Buffer.alloc(packet.length * Math.ceil(65_536 / packet.length), packet);
    while (socket.writable) await new Promise((resolve) => socket.write(burst, resolve));
  }

  test.each([
    ["pings", PING_PACKET],
    ["small messages", encodePublish("noise", "x")],
    ["large messages", encodePublish("noise", "x".repeat(16_000))],
  ])("is reset when it floods with %s", async (_description, packet) => {
    const { gateway, faultyStrip, expectHealthyStripServed } = await startWithHealthyStrip();
    await floodUntilReset(faultyStrip, packet);
    expect(gateway.logLines).toMatchObject([{ reason: "packet rate limit exceeded" }]);
    await expectHealthyStripServed();
  });

  test("waits for its next CONNACK after a flood", async () => {
    const strip = (await startTestGateway()).addStrip();
    const startedAt = performance.now();
    await floodUntilReset(strip, PING_PACKET);
    await connectSubscribedClient(strip);
    expect(performance.now() - startedAt).toBeGreaterThanOrEqual(2000);
  });

  test("is refused a 33rd subscription, and a filter over 256 characters", async () => {
    const { client } = await connectSubscribedClient((await startTestGateway()).addStrip());
    await expect(client.subscribeAsync("x".repeat(257))).rejects.toThrow("Subscribe error");
    await client.subscribeAsync(Array.from({ length: 31 }, (_, index) => `topic/${index}`));
    await expect(client.subscribeAsync("topic/extra")).rejects.toThrow("Subscribe error");
  });

  test("is reset when it stops reading", async () => {
    const { gateway, faultyStrip, expectHealthyStripServed } = await startWithHealthyStrip();
    (await openSubscribedSocket(faultyStrip)).socket.pause();
    // An oversized id fills the kernel's buffers in few writes.
    for (let sent = 0; sent < 2000; sent++) {
      faultyStrip.sendCommand("x".repeat(15_000));
      await setImmediate();
    }
    await expectHealthyStripServed();
    await expect.poll(() => gateway.logLines).toMatchObject([{ reason: "peer stopped reading" }]);
  });

  test("is sent no command while its socket is backed up", async () => {
    const strip = (await startTestGateway()).addStrip();
    const { listCommandIds, flushMessages } = await connectSubscribedClient(strip);
    strip.sendCommand("x".repeat(100_000));
    strip.sendCommand("skipped");
    await flushMessages();
    strip.sendCommand("after_drain");
    await expect.poll(() => listCommandIds().slice(1)).toEqual(["after_drain"]);
  });

  test("cannot crash the gateway with any bytes, before or after its login", async () => {
    const { gateway, faultyStrip, expectHealthyStripServed } = await startWithHealthyStrip();
    const anyBytes = fc.uint8Array({ maxLength: 40 }).map((bytes) => Buffer.from(bytes));
    const packetType = fc.oneof(
      fc.nat(255),
      fc.constantFrom(0x10, 0x30, 0x32, 0x34, 0x40, 0x50, 0x62, 0x70, 0x82, 0xa2),
    );
    const framedBytes = fc.tuple(packetType, anyBytes).map(([type, body]) => Buffer.of(type, body.length, ...body));
    const topic = fc.oneof(
      fc.string(),
      fc.constantFrom("/".repeat(200), ...["info", "report", "ack"].map((name) => `${faultyStrip.topic}/${name}`)),
    );
    const publish = fc.tuple(topic, anyBytes, fc.constantFrom(0, 1, 2)).map((fields) => encodePublish(...fields));
    const packets = fc.array(fc.oneof(anyBytes, framedBytes, publish), { maxLength: 5 });
    const property = fc.asyncProperty(fc.boolean(), packets, async (isLoggedIn, chunks) => {
      const { socket, closeReason } = openSocket(faultyStrip.port);
      if (isLoggedIn) await new Promise((resolve) => socket.once("data", resolve).write(encodeConnect(faultyStrip)));
      socket.end(Buffer.concat(chunks));
      await closeReason;
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
    await expectHealthyStripServed();
    expect(gateway.logLines.filter(({ msg }) => msg !== "MQTT connection reset")).toEqual([]);
  });
});
