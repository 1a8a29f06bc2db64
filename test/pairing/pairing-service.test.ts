import fc from "fast-check";
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { STRIP_SETUPS } from "../../app/src/services/pairing/strip-setups.ts";
import { createTasmotaConsoleCommand } from "../../app/src/services/pairing/tasmota-setup.ts";
import { wifiDetailsSchema } from "../../app/src/services/pairing/wifi-details.ts";
import { pairStrip, registerAccount, startTestServer, WRONG_WIFI_PASSWORD } from "../support/index.ts";
import { createPairingPhone, HOME_WIFI } from "./pairing-phone.ts";

const server = await startTestServer();
afterEach(() => server.closeClients());
afterAll(() => server.close());

/** Runs `Date` 50 times faster for the rest of the test, so that a set-up timeout passes within a poll or two. */
function accelerateDate() {
  vi.useFakeTimers({ toFake: ["Date"] });
  const timer = setInterval(() => vi.setSystemTime(Date.now() + 5000), 100);
  onTestFinished(() => {
    clearInterval(timer);
    vi.useRealTimers();
  });
}

const wifiText = fc.oneof(
  fc.constantFrom("", "0", "1", '"', "?", "****", " مقهى الحي ", "a;Reset 1", "{open", "%s&p1=x#+"),
  fc.string({ maxLength: 32 }),
  fc.string({ unit: "binary", maxLength: 8 }),
);
const wifiDetails = fc
  .record({ ssid: wifiText, password: wifiText })
  .filter((wifi) => wifiDetailsSchema.safeParse(wifi).success);

describe.each(["qabas", "tasmota", "shelly"] as const)("%s", (protocol) => {
  /** Only a Qabas strip's serial is known before its hotspot is joined. */
  const getNewTarget = (device: { serial: string }) => ({
    protocol,
    serial: protocol === "qabas" ? device.serial : undefined,
  });

  test("a new strip connects to the gateway after its set-up", async () => {
    const phone = await createPairingPhone(server);
    const pending = await phone.setUpStrip(getNewTarget(server.addStrip({ protocol })));
    expect(await phone.waitForStrip(pending)).toEqual({ pairingId: pending.pairingId, stripId: undefined });
  });

  test("any Wi-Fi name and password reach the strip unchanged", async () => {
    const gateway = { url: server.gatewayUrl, username: "user_1", password: "secret_1", topic: "topic_1" };
    const property = fc.asyncProperty(wifiDetails, async (wifi) => {
      const device = server.addStrip({ protocol });
      device.setFaults({ loseWifi: true });
      const baseUrl = `${server.url}/workbench/hotspots/${device.serial}`;
      await STRIP_SETUPS[protocol].sendDetails({ baseUrl, signal: new AbortController().signal }, wifi, gateway);
      expect({ wifi: device.wifi, gateway: device.login }).toEqual({ wifi, gateway });
    });
    await fc.assert(property, { seed: 4102, numRuns: 40 });
  });

  test("a strip with another serial is sent nothing", async () => {
    const phone = await createPairingPhone(server);
    const device = server.addStrip({ protocol });
    const target = { protocol, serial: "02AABBCCDDEE", hotspotName: device.firmware.getHotspotSsid() };
    await expect(phone.setUpStrip(target)).rejects.toMatchObject({ reason: "wrongStrip" });
    expect([device.wifi, device.login]).toEqual([null, null]);
  });

  test("a strip that the app set up is found again to change its Wi-Fi", async () => {
    const phone = await createPairingPhone(server);
    const device = server.addStrip({ protocol });
    const { pairingId } = await phone.waitForStrip(await phone.setUpStrip(getNewTarget(device)));
    const claim = await phone.account.post("/api/strips", { pairingId, name: "المكتب", timeZone: "UTC" });
    await expect.poll(() => device.isHotspotOpen).toBe(false);

    device.isHotspotOpen = true;
    const newWifi = { ssid: "Office", password: "" };
    const found = await phone.waitForStrip(await phone.setUpStrip({ protocol, serial: device.serial }, newWifi));
    expect([found.stripId, device.wifi]).toEqual([claim.body.id, newWifi]);
  });
});

describe.each(["tasmota", "shelly"] as const)("%s", (protocol) => {
  test("outlets return to their last state after a power cut", async () => {
    const phone = await createPairingPhone(server);
    const device = server.addStrip({ protocol, relays: [true, false, true, true] });
    device.hardware.powerOnStates.fill("off");
    await phone.setUpStrip({ protocol });
    device.cutPower();
    device.restorePower();
    expect(device.relays).toEqual([true, false, true, true]);
  });

  test("a wrong Wi-Fi password is named before the gateway login is changed", async () => {
    const phone = await createPairingPhone(server);
    const device = server.addStrip({ protocol });
    accelerateDate();
    const setup = phone.setUpStrip({ protocol }, { ssid: "Home", password: WRONG_WIFI_PASSWORD });
    await expect(setup).rejects.toMatchObject({ reason: "wifiNotJoined" });
    expect(device.login).toBeNull();
  });

  test("another account's strip is reported as claimed", async () => {
    const { device } = await pairStrip(await registerAccount(server), { protocol });
    device.close();
    server.addStrip({ protocol, serial: device.serial });
    const phone = await createPairingPhone(server);
    await expect(phone.waitForStrip(await phone.setUpStrip({ protocol }))).rejects.toMatchObject({
      reason: "serialClaimed",
    });
  });

  test("several matching hotspots are listed instead of guessed", async () => {
    const phone = await createPairingPhone(server);
    const devices = [server.addStrip({ protocol }), server.addStrip({ protocol })];
    await expect(phone.setUpStrip({ protocol })).rejects.toMatchObject({
      reason: "severalHotspots",
      hotspotNames: devices.map((device) => device.firmware.getHotspotSsid()),
    });
  });
});

test("the console command pairs a Tasmota strip that is already on Wi-Fi", async () => {
  const phone = await createPairingPhone(server);
  const device = server.addStrip({ protocol: "tasmota" });
  const stripUrl = `${server.url}/workbench/hotspots/${device.serial}`;
  await fetch(`${stripUrl}/wi?s1=Home&p1=&save=`);
  const { id: pairingId, gateway } = (await phone.account.post("/api/pairings", { protocol: "tasmota" })).body;
  const query = new URLSearchParams({ cmnd: createTasmotaConsoleCommand(gateway) });
  await fetch(`${stripUrl}/cm?${query}`);
  expect(await phone.waitForStrip({ pairingId, deadline: Infinity })).toMatchObject({ pairingId });
});

describe("the phone leaves the hotspot", () => {
  test("after a successful set-up", async () => {
    const phone = await createPairingPhone(server);
    await phone.setUpStrip({ protocol: "qabas", serial: server.addStrip().serial });
    expect(phone.connector.leaveHotspot).toHaveBeenCalledOnce();
  });

  test("after a failed join", async () => {
    const phone = await createPairingPhone(server);
    await expect(phone.setUpStrip({ protocol: "shelly" })).rejects.toMatchObject({ reason: "hotspotNotJoined" });
    expect(phone.connector.leaveHotspot).toHaveBeenCalledOnce();
  });

  test("of a device from another family", async () => {
    const phone = await createPairingPhone(server);
    const hotspotName = server.addStrip({ protocol: "tasmota" }).firmware.getHotspotSsid();
    await expect(phone.setUpStrip({ protocol: "shelly", hotspotName })).rejects.toMatchObject({
      reason: "unsupportedDevice",
    });
    expect(phone.connector.leaveHotspot).toHaveBeenCalledOnce();
  });

  test("with nothing sent, when the set-up is cancelled during the join", async () => {
    const phone = await createPairingPhone(server);
    const device = server.addStrip({ protocol: "shelly" });
    const controller = new AbortController();
    phone.connector.joinHotspot.mockImplementationOnce(async () => {
      controller.abort();
      return `${server.url}/workbench/hotspots/${device.serial}`;
    });
    await expect(phone.setUpStrip({ protocol: "shelly" }, HOME_WIFI, controller.signal)).rejects.toMatchObject({
      reason: "cancelled",
    });
    expect(phone.connector.leaveHotspot).toHaveBeenCalledOnce();
    expect(device.wifi).toBeNull();
  });

  test("before the next set-up joins one", async () => {
    const { connector, setUpStrip } = await createPairingPhone(server);
    const targets = [server.addStrip(), server.addStrip()].map(({ protocol, serial }) => ({ protocol, serial }));
    await Promise.all(targets.map((target) => setUpStrip(target)));
    expect(connector.leaveHotspot.mock.invocationCallOrder[0]).toBeLessThan(
      connector.joinHotspot.mock.invocationCallOrder[1]!,
    );
  });
});

describe("the wait for the strip", () => {
  async function setUpSilentStrip() {
    const phone = await createPairingPhone(server);
    const device = server.addStrip();
    device.setFaults({ loseWifi: true });
    return { phone, device, pending: await phone.setUpStrip({ protocol: "qabas", serial: device.serial }) };
  }

  test("ends 90 s after the details were sent, however long leaving the hotspot takes", async () => {
    const phone = await createPairingPhone(server);
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => void vi.useRealTimers());
    const sentAt = Date.now();
    phone.connector.leaveHotspot.mockImplementation(async () => void vi.setSystemTime(sentAt + 8000));
    const pending = await phone.setUpStrip({ protocol: "qabas", serial: server.addStrip().serial });
    expect(pending.deadline).toBe(sentAt + 90_000);
  });

  test("reports a strip that has not connected by the deadline as not found", async () => {
    const { phone, pending } = await setUpSilentStrip();
    await expect(phone.waitForStrip({ ...pending, deadline: Date.now() })).rejects.toMatchObject({
      reason: "notFound",
    });
  });

  test("continues through network errors", async () => {
    const { phone, device, pending } = await setUpSilentStrip();
    await server.stop();
    const found = phone.waitForStrip(pending);
    await server.start();
    device.setFaults({ loseWifi: false });
    expect(await found).toMatchObject({ pairingId: pending.pairingId });
  });

  test("does not blame the strip when the server is unreachable at the deadline", async () => {
    const { phone, pending } = await setUpSilentStrip();
    await server.stop();
    onTestFinished(() => server.start());
    await expect(phone.waitForStrip({ ...pending, deadline: Date.now() })).rejects.toMatchObject({
      reason: "serverUnreachable",
    });
  });

  test("can be cancelled", async () => {
    const { phone, pending } = await setUpSilentStrip();
    const controller = new AbortController();
    const found = phone.waitForStrip(pending, controller.signal);
    controller.abort();
    await expect(found).rejects.toMatchObject({ reason: "cancelled" });
  });

  test("ends when the pairing expires", async () => {
    const { phone, pending } = await setUpSilentStrip();
    await server.clock.advance(15 * 60_000 + 1000);
    await expect(phone.waitForStrip({ ...pending, deadline: Infinity })).rejects.toMatchObject({ reason: "expired" });
  });
});
