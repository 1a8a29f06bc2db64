import { expect, test } from "vitest";
import { encodeConnect, encodePublish, openSocket, openSubscribedSocket, PING_PACKET } from "./raw-socket.ts";
import { connectClient, connectSubscribedClient, startTestGateway } from "./test-gateway.ts";

function createReport(watts: number) {
  return { outlets: [{ index: 0, on: true, watts }] };
}

test("the strip is ready once, when a subscription covers its command topic", async () => {
  const strip = (await startTestGateway()).addStrip();
  const { client } = await connectClient(strip);
  await client.subscribeAsync([`${strip.topic}/report`, "strips/OTHER/command"]);
  expect(strip.listEventNames()).toEqual([]);
  await client.subscribeAsync("strips/+/command");
  await client.subscribeAsync(`${strip.topic}/#`);
  expect(strip.listEventNames()).toEqual(["ready"]);
});

test("commands arrive in call order, at QoS 0", async () => {
  const strip = (await startTestGateway()).addStrip();
  const { messages, listCommandIds } = await connectSubscribedClient(strip);
  const cmdIds = Array.from({ length: 64 }, (_, index) => String(index).padStart(64, "c"));
  for (const cmdId of cmdIds) strip.sendCommand(cmdId);
  await expect.poll(listCommandIds).toEqual(cmdIds);
  expect(messages[0]).toMatchObject({ topic: `${strip.topic}/command`, qos: 0 });
});

test("messages of mixed QoS reach the listener in wire order, even when sent before CONNACK", async () => {
  const strip = (await startTestGateway()).addStrip();
  const qosLevels = [2, 1, 0, 1, 2, 0] as const;
  const reports = qosLevels.map((qos, index) =>
    encodePublish(`${strip.topic}/report`, strip.formatReport(index), qos, index + 1),
  );
  openSocket(strip.port).socket.write(Buffer.concat([encodeConnect(strip), ...reports]));
  await expect.poll(() => strip.listValues("report")).toEqual(qosLevels.map((_, index) => createReport(index)));
});

test.each([0, 1, 2] as const)("bad messages at QoS %i are dropped, and the connection stays usable", async (qos) => {
  const gateway = await startTestGateway();
  const [strip, otherStrip] = [gateway.addStrip(), gateway.addStrip()];
  const { client } = await connectClient(strip);
  await connectClient(otherStrip);
  // At QoS 1 and 2, each of these resolves only when the gateway has acknowledged it.
  await client.publishAsync(`${strip.topic}/report`, "{not json", { qos });
  await client.publishAsync(`${strip.topic}/report`, otherStrip.formatReport(1), { qos });
  await client.publishAsync(`${otherStrip.topic}/report`, otherStrip.formatReport(2), { qos });
  await client.publishAsync(`${otherStrip.topic}/report`, strip.formatReport(3), { qos });
  await client.publishAsync("$SYS/other/new/clients", "c2", { qos });
  await client.publishAsync(`${strip.topic}/report`, strip.formatReport(4), { qos });
  await expect.poll(() => strip.listValues("report")).toEqual([createReport(4)]);
  expect(otherStrip.listEventNames()).toEqual([]);
});

test("a subscriber to every topic receives no message, retained message, will or command of another strip", async () => {
  const gateway = await startTestGateway();
  const [strip, subscriberStrip] = [gateway.addStrip(), gateway.addStrip()];
  const commandTopic = `${subscriberStrip.topic}/command`;
  const sender = await connectSubscribedClient(strip, { will: { topic: commandTopic, payload: "will", retain: true } });
  await sender.client.publishAsync(commandTopic, "retained", { qos: 1, retain: true });
  const subscriber = await connectClient(subscriberStrip);
  await subscriber.client.subscribeAsync(["#", "$SYS/#", commandTopic], { qos: 1 });

  await sender.client.publishAsync(commandTopic, "forged", { qos: 2 });
  await sender.client.publishAsync(`${strip.topic}/report`, strip.formatReport(1), { qos: 1 });
  strip.sendCommand("private");
  sender.client.stream.destroy();
  await expect.poll(strip.listEventNames).toContain("close");
  await subscriber.flushMessages();
  expect(subscriber.messages).toEqual([]);
});

test("a will is never read as a message", async () => {
  const strip = (await startTestGateway()).addStrip();
  const { client } = await connectClient(strip, {
    will: { topic: `${strip.topic}/report`, payload: strip.formatReport(1) },
  });
  client.stream.destroy();
  await expect.poll(strip.listEventNames).toEqual(["close"]);
});

test("a ping moves the time of the last received byte, and is not a message", async () => {
  const gateway = await startTestGateway();
  const strip = gateway.addStrip();
  const { socket } = await openSubscribedSocket(strip);
  await gateway.clock.advance(60_000);
  const pingTime = gateway.clock.now();
  expect(strip.getConnection().getLastReceivedAt()).toBeLessThan(pingTime);
  socket.write(PING_PACKET);
  await expect.poll(() => strip.getConnection().getLastReceivedAt()).toBeGreaterThanOrEqual(pingTime);
  expect(strip.listEventNames()).toEqual(["ready"]);
});

test("a listener that throws is logged each time, and the connection stays open", async () => {
  const gateway = await startTestGateway();
  const strip = gateway.addStrip();
  const throwError = () => {
    throw new Error("listener bug");
  };
  gateway.handlers.acceptConnection.mockReturnValueOnce({
    onReady: throwError,
    onInfo: throwError,
    onReport: throwError,
    onAck: throwError,
    onClose: throwError,
  });
  const { client } = await connectSubscribedClient(strip);
  await client.publishAsync(`${strip.topic}/report`, strip.formatReport(1), { qos: 1 });
  await client.endAsync();
  await expect.poll(() => gateway.logLines.map(({ msg }) => msg)).toEqual(Array(3).fill("strip listener failed"));
});

test("when acceptConnection throws, the socket is reset so that the strip reconnects", async () => {
  const gateway = await startTestGateway();
  const strip = gateway.addStrip();
  gateway.handlers.acceptConnection.mockImplementationOnce(() => {
    throw new Error("handler bug");
  });
  const { socket, closeReason } = openSocket(strip.port);
  socket.write(encodeConnect(strip));
  expect(await closeReason).toBe("ECONNRESET");
  expect(gateway.logLines).toMatchObject([{ msg: "strip listener failed" }]);
});
