import { randomUUID } from "node:crypto";
import type { Command, Pairing, Strip } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { pairStrip, registerAccount, requireSuccess, type PairStripOptions } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";

const server = await startSuiteServer();

async function setUpStrip(options: PairStripOptions) {
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { outletCount: 2, relays: [true, false], loads: [40, 60], ...options });
  const getStrip = () => requireSuccess(account.get<Strip>(`/api/strips/${strip.id}`));
  const getStates = async () => (await getStrip()).outlets.map(({ state }) => state);

  /** Resolves to the command's outcome. */
  async function runCommand(outlet: number | null, on: boolean) {
    const cmdId = randomUUID();
    await requireSuccess(account.post("/api/commands", { cmdId, serial: strip.serial, outlet, on }));
    const getStatus = async () => (await requireSuccess(account.get<Command>(`/api/commands/${cmdId}`))).status;
    await expect.poll(getStatus).not.toBe("pending");
    return getStatus();
  }

  return { strip, getStrip, getStates, runCommand };
}

describe.each([
  { protocol: "tasmota", metersOutlets: false, outletWatts: [null, null] },
  { protocol: "shelly", metersOutlets: true, outletWatts: [40, 60] },
] as const)("a simulated $protocol strip on the whole server", ({ protocol, metersOutlets, outletWatts }) => {
  test("pairs under its MAC address, with its state", async () => {
    const { strip, getStates } = await setUpStrip({ protocol });
    expect(strip).toMatchObject({ serial: strip.device.serial, outletCount: 2, supportsMetering: true, metersOutlets });
    expect(await getStates()).toEqual(["on", "off"]);
  });

  test.each([
    { outlet: 1, on: true, state: "on" },
    { outlet: null, on: false, state: "off" },
  ])("switches outlet $outlet $state", async ({ outlet, on, state }) => {
    const { strip, getStates, runCommand } = await setUpStrip({ protocol });
    expect(await runCommand(outlet, on)).toBe("acked");
    expect(strip.device.relays).toEqual([on, on]);
    expect(await getStates()).toEqual([state, state]);
  });

  test.each([1, null])("fails a refused command for outlet %s", async (outlet) => {
    const { strip, runCommand } = await setUpStrip({ protocol });
    strip.device.setFaults({ refuseCommands: true });
    expect(await runCommand(outlet, true)).toBe("failed");
  });

  test("reports and meters an outlet that was switched by hand", async () => {
    const { strip, getStrip, getStates } = await setUpStrip({ protocol });
    strip.device.pressButton(1);
    await expect.poll(getStates).toEqual(["on", "on"]);
    await server.clock.advance(3000);
    await expect.poll(getStrip).toMatchObject({ watts: 100, outlets: outletWatts.map((watts) => ({ watts })) });
  });
});

test("a Shelly's set-up hotspot is closed once it has reached the gateway", async () => {
  const account = await registerAccount(server);
  const pairing = await requireSuccess(account.post<Pairing>("/api/pairings", { protocol: "shelly" }));
  const device = server.addStrip({ protocol: "shelly" }).connect(pairing.gateway);
  device.isHotspotOpen = true;
  await expect.poll(() => device.isHotspotOpen).toBe(false);
});
