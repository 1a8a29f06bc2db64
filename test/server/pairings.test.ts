import { stripSchema } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { readStrip, sendCommand, switchOutlet } from "../support/commands.ts";
import { pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import {
  connectManualStrip,
  createPairing,
  createSerial,
  findManualStrip,
  pairManualStrip,
  postClaim,
  readPairingStatus,
} from "../support/manual-strip.ts";
import { getRefusal } from "../support/refusal.ts";

const server = await startSuiteServer();

test("a claim creates the strip from its latest report, with numbered outlets", async () => {
  const account = await registerAccount(server);
  const { pairing } = await findManualStrip(account, [true, false, false, true]);
  const { status, body } = await postClaim(account, pairing, { name: "  المكتب " });
  expect(status).toBe(201);
  expect(stripSchema.strict().parse(body)).toMatchObject({
    name: "المكتب",
    online: true,
    watts: 20,
    outlets: [
      { name: "منفذ 1", state: "on" },
      { name: "منفذ 2", state: "off" },
      { name: "منفذ 3", state: "off" },
      { name: "منفذ 4", state: "on" },
    ],
  });
});

test("a serial typed in lower case, with Arabic digits and direction marks, is the same serial", async () => {
  const pairing = await createPairing(await registerAccount(server), " \u200fks٨-۰۰412\u200e ");
  expect(pairing.gateway.topic).toBe("strips/KS8-00412");
});

test.each(["tasmota", "shelly"])("a %s login fits the firmware's limits", async (protocol) => {
  const account = await registerAccount(server);
  const { gateway } = await requireSuccess(account.post("/api/pairings", { protocol }));
  for (const value of [gateway.username, gateway.password, gateway.topic]) expect(value).toMatch(/^[a-z0-9_]{5,32}$/);
});

test("a claim before the strip has connected is refused", async () => {
  const account = await registerAccount(server);
  const pairing = await createPairing(account, createSerial());
  expect(await readPairingStatus(account, pairing)).toBe("waiting");
  expect(getRefusal(await postClaim(account, pairing))).toBe("409 strip_not_found");
});

test("an unknown time zone is refused, and the pairing can still be claimed", async () => {
  const account = await registerAccount(server);
  const { pairing } = await findManualStrip(account);
  expect(getRefusal(await postClaim(account, pairing, { timeZone: "Mars/Base" }))).toBe("400 invalid timeZone");
  expect((await postClaim(account, pairing)).status).toBe(201);
});

test("a pairing, its login and its connection end after 15 minutes", async () => {
  const account = await registerAccount(server);
  const { serial, pairing, device } = await findManualStrip(account);
  await server.clock.advance(15 * 60_000);
  expect(await readPairingStatus(account, pairing)).toBe("expired");
  expect(getRefusal(await postClaim(account, pairing))).toBe("409 strip_not_found");
  await expect(connectManualStrip(serial, pairing.gateway)).rejects.toThrow(/refused/);
  await expect.poll(() => device.client.connected).toBe(false);
});

test("a wrong password is refused by the gateway", async () => {
  const strip = await pairManualStrip(await registerAccount(server));
  await expect(connectManualStrip(strip.serial, { ...strip.gateway, password: "wrong" })).rejects.toThrow(/refused/);
});

test("a claim sent twice at once creates one strip", async () => {
  const account = await registerAccount(server);
  const { pairing } = await findManualStrip(account);
  const [first, second] = await Promise.all([postClaim(account, pairing), postClaim(account, pairing)]);
  expect([first.status, second.status, second.body.id]).toEqual([201, 201, first.body.id]);
});

test("an account creates at most 100 pairings an hour", async () => {
  const account = await registerAccount(server);
  await Promise.all(Array.from({ length: 100 }, () => createPairing(account, "KS8-1")));
  expect(getRefusal(await account.post("/api/pairings", { serial: "KS8-1" }))).toBe("429 too_many_requests");
});

describe("another account's serial", () => {
  test("is refused when the pairing is created", async () => {
    const { serial } = await pairManualStrip(await registerAccount(server));
    const other = await registerAccount(server);
    expect(getRefusal(await other.post("/api/pairings", { serial }))).toBe("409 serial_claimed");
  });

  test("goes to exactly one of two concurrent claims", async () => {
    const [first, second] = [await registerAccount(server), await registerAccount(server)];
    const { serial, pairing } = await findManualStrip(first);
    const rival = await findManualStrip(second, undefined, serial);
    const responses = await Promise.all([postClaim(first, pairing), postClaim(second, rival.pairing)]);
    expect(responses.map(getRefusal).filter(Boolean)).toEqual(["409 serial_claimed"]);
  });

  test("shows as claimed once a Shelly has stated it, and its owner keeps control", async () => {
    const owner = await registerAccount(server);
    const strip = await pairStrip(owner, { protocol: "shelly" });
    const other = await registerAccount(server);
    const pairing = await requireSuccess(other.post("/api/pairings", { protocol: "shelly" }));
    server.addStrip({ protocol: "shelly", serial: strip.serial }).connect(pairing.gateway);
    await expect.poll(() => readPairingStatus(other, pairing)).toBe("claimed");
    await switchOutlet(owner, strip, 0, true);
    expect(strip.device.relays[0]).toBe(true);
  });
});

describe("pairing one's own serial again", () => {
  test("keeps the strip and its names", async () => {
    const account = await registerAccount(server);
    const strip = await pairManualStrip(account);
    await account.patch(`/api/strips/${strip.id}/outlets/0`, { name: "الراوتر" });
    const { pairing } = await findManualStrip(account, undefined, strip.serial);
    const { body } = await postClaim(account, pairing);
    expect([body.id, body.outlets[0].name]).toEqual([strip.id, "الراوتر"]);
  });

  test("leaves the old login working until the new one connects", async () => {
    const account = await registerAccount(server);
    const strip = await pairManualStrip(account);
    await createPairing(account, strip.serial);
    expect((await connectManualStrip(strip.serial, strip.gateway)).client.connected).toBe(true);
  });

  test("replaces the old login when the new one connects", async () => {
    const account = await registerAccount(server);
    const strip = await pairManualStrip(account);
    const { device } = await findManualStrip(account, undefined, strip.serial);
    await expect.poll(() => strip.device.client.connected).toBe(false);
    await expect(connectManualStrip(strip.serial, strip.gateway)).rejects.toThrow(/refused/);
    const command = await sendCommand(account, strip, 0, true);
    await expect.poll(() => device.commands[0]?.cmdId).toBe(command.id);
  });
});

test("a firmware update shows on the strip", async () => {
  const account = await registerAccount(server);
  const strip = await pairManualStrip(account);
  await strip.device.sendInfo({ firmware: "2.0.0" });
  await expect.poll(async () => (await readStrip(account, strip)).firmware).toBe("2.0.0");
});
