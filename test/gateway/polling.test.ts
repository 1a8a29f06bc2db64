import { expect, test } from "vitest";
import { connectClient, startTestGateway } from "./test-gateway.ts";

async function connectTasmota() {
  const gateway = await startTestGateway();
  const strip = gateway.addStrip("tasmota");
  const { client, messages, flushMessages } = await connectClient(strip);
  await client.subscribeAsync(`cmnd/${strip.topic}/#`);
  const publishReply = (name: string, message: object) =>
    client.publishAsync(`stat/${strip.topic}/${name}`, JSON.stringify(message), { qos: 1 });

  /** Advances the clock, and returns the requests that have arrived since the previous call. */
  async function takeRequests(elapsedMs: number) {
    await gateway.clock.advance(elapsedMs);
    await flushMessages();
    return messages.splice(0).map(({ topic, payload }) => `${topic.split("/").at(-1)} ${payload}`);
  }

  async function answerIdentification(mac = strip.serial) {
    await publishReply("STATUS11", { StatusSTS: { POWER1: "OFF" } });
    await publishReply("STATUS10", { StatusSNS: { ENERGY: { Power: 7 } } });
    await publishReply("RESULT", { POWER1: "ON" });
    await publishReply("STATUS2", { StatusFWR: { Version: "15.0.1" } });
    await publishReply("STATUS5", { StatusNET: { Mac: mac } });
    await takeRequests(0);
  }

  return { strip, publishReply, takeRequests, answerIdentification };
}

test("a strip is asked for its identity until it answers", async () => {
  const { takeRequests } = await connectTasmota();
  for (const elapsedMs of [0, 1000, 1000, 25_000]) expect(await takeRequests(elapsedMs)).toContain("STATUS 5");
});

test("the listener gets the info, then the latest state so far, then readiness", async () => {
  const { strip, answerIdentification } = await connectTasmota();
  await answerIdentification();
  expect(strip.listEventNames()).toEqual(["info", "report", "ready"]);
  expect(strip.listValues("report")).toEqual([{ outlets: [{ index: 0, on: true }], totalWatts: 7 }]);
});

test("a device with another MAC address is neither read, switched nor reconfigured", async () => {
  const { strip, answerIdentification, takeRequests } = await connectTasmota();
  await answerIdentification("FF:FF:FF:00:00:01");
  strip.sendCommand("c");
  strip.getConnection().finishSetup();
  expect((await takeRequests(25_000)).filter((request) => !request.startsWith("STATUS"))).toEqual([]);
  expect(strip.listEventNames()).toEqual([]);
});

test("an identified strip is asked for its state every 25 seconds", async () => {
  const { answerIdentification, takeRequests } = await connectTasmota();
  await answerIdentification();
  expect(await takeRequests(10_000)).toEqual([]);
  expect(await takeRequests(15_000)).toEqual(["STATUS 11", "STATUS 10"]);
  expect(await takeRequests(25_000)).toEqual(["STATUS 11", "STATUS 10"]);
});

test("the meter is read again soon after a relay changes", async () => {
  const { answerIdentification, publishReply, takeRequests } = await connectTasmota();
  await answerIdentification();
  await publishReply("RESULT", { POWER1: "OFF" });
  expect(await takeRequests(3000)).toContain("STATUS 10");
});

test("finishSetup does not wait for the next regular poll", async () => {
  const { strip, answerIdentification, takeRequests } = await connectTasmota();
  await answerIdentification();
  strip.getConnection().finishSetup();
  expect(await takeRequests(0)).toContain("WifiConfig 4");
});
