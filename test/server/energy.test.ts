import { MINUTE_MS, type EnergyReport } from "@qabas/contract";
import { insertEnergySamples, seedEnergyHistory } from "@qabas/dev/seed/energy-history.ts";
import { describe, expect, test } from "vitest";
import {
  pairStrip,
  registerAccount,
  requireSuccess,
  waitUntil,
  type PairedStrip,
  type PairStripOptions,
} from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";

const server = await startSuiteServer({ environment: { CLUSTER: "true", LOG_LEVEL: "silent" } });

/** Outlets 0 and 1 draw 750 W and 250 W. The clock reads Wednesday 12:00 in the strip's zone. */
async function setUpStrip(options?: PairStripOptions) {
  await server.clock.setTime("2027-01-13T09:00Z");
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { relays: [true, true], loads: [750, 250], ...options });
  // A report that arrived before the claim is not recorded.
  strip.device.sendReport();
  if (strip.supportsMetering) await waitForReading(strip);
  const energyPath = `/api/strips/${strip.id}/energy`;
  return {
    account,
    strip,
    energyPath,
    readEnergy: (query = "range=day") => requireSuccess(account.get<EnergyReport>(`${energyPath}?${query}`)),
    insertSamples: (energyByHour: Record<string, number>, outletIndex: number | null = null) =>
      insertEnergySamples(
        server.databaseUrl,
        strip.id,
        Object.entries(energyByHour).map(([hour, energyWh]) => ({
          outletIndex,
          periodStart: new Date(hour),
          energyWh,
          peakW: energyWh,
        })),
      ),
  };
}

/** The clock also runs in real time, so a total lies between the jumps made and all the time since 09:00. */
function expectEnergyAt1000Watts(report: EnergyReport, expectedWh: number, unmeteredMs = 0) {
  expect(report.energyWh).toBeGreaterThanOrEqual(expectedWh);
  expect(report.energyWh).toBeLessThanOrEqual(
    (server.clock.now() - Date.parse("2027-01-13T09:00Z") - unmeteredMs) / 3600,
  );
}

/** Waits until a reading from the last 30 s has been flushed. */
async function waitForReading(strip: PairedStrip) {
  const parameters = [strip.id, new Date(server.clock.now() - 30_000)];
  await waitUntil("the strip's new reading is stored", async () => {
    await server.clock.advance(0);
    const sql = "SELECT 1 FROM energy_checkpoints WHERE strip_id = $1 AND read_at > $2";
    return (await server.query(sql, parameters)).length > 0;
  });
}

describe("recording", () => {
  test("keeps the strip's samples apart from each outlet's", async () => {
    const { strip, readEnergy } = await setUpStrip();
    await server.advanceWithReports(6 * MINUTE_MS, [strip], 90_000);
    const report = await readEnergy();
    expectEnergyAt1000Watts(report, 100);
    expect(report.points).toMatchObject([
      { periodStart: "2027-01-13T09:00:00.000Z", periodMinutes: 7, avgW: 1000, peakW: 1000 },
    ]);
    expect(await readEnergy("range=day&outlet=1")).toMatchObject({
      avgW: 250,
      energyWh: expect.closeTo(report.energyWh / 4),
    });
    expect(await readEnergy("range=day&outlet=2")).toMatchObject({ points: [{ energyWh: 0, periodMinutes: 7 }] });
  });

  test("draws three hours away as a gap", async () => {
    const { strip, readEnergy } = await setUpStrip();
    await server.advanceWithReports(15 * MINUTE_MS, [strip], 100_000);
    await server.advanceWithReports(180 * MINUTE_MS, [strip], 180 * MINUTE_MS);
    await server.advanceWithReports(15 * MINUTE_MS, [strip], 100_000);
    const report = await readEnergy();
    expectEnergyAt1000Watts(report, 500, 180 * MINUTE_MS);
    expect(report.points.map((point) => point.periodStart)).toEqual([
      "2027-01-13T09:00:00.000Z",
      "2027-01-13T12:00:00.000Z",
    ]);
  });

  test("adds 50 Wh after a strip and server restart to the 50 Wh before it", async () => {
    const { strip, readEnergy } = await setUpStrip();
    await server.advanceWithReports(3 * MINUTE_MS, [strip], 90_000);
    strip.device.cutPower();
    await server.restart();
    await server.clock.advance(10 * MINUTE_MS);
    strip.device.restorePower();
    await waitForReading(strip);
    await server.advanceWithReports(3 * MINUTE_MS, [strip], 90_000);
    expectEnergyAt1000Watts(await readEnergy(), 100, 10 * MINUTE_MS);
  });

  test("holds the last reading across a short server restart", async () => {
    const { strip, readEnergy } = await setUpStrip();
    await server.stop();
    await server.clock.advance(90_000);
    await server.start();
    await waitForReading(strip);
    expectEnergyAt1000Watts(await readEnergy(), 25);
  });

  test("counts no time twice when a strip moves to another process and back", async () => {
    const secondServer = await server.startSecondServer();
    const { strip, readEnergy } = await setUpStrip();
    for (const { gatewayUrl } of [secondServer, server]) {
      strip.device.connect({ ...strip.device.login!, url: gatewayUrl });
      await server.advanceWithReports(72_000, [strip], 24_000);
    }
    await secondServer.stop();
    expectEnergyAt1000Watts(await readEnergy(), 40);
  });

  test("loses nothing when flushes fail", async () => {
    const { strip, readEnergy } = await setUpStrip();
    await server.query("ALTER TABLE energy_samples ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID");
    await server.advanceWithReports(6 * MINUTE_MS, [strip], 90_000);
    const reportDuringFault = await readEnergy();
    await server.query("ALTER TABLE energy_samples DROP CONSTRAINT refuse_writes");
    await server.clock.advance(0);
    expect(reportDuringFault.energyWh).toBeLessThan(25);
    expectEnergyAt1000Watts(await readEnergy(), 100);
  });

  test("stores the other strips' readings when one strip was deleted before the flush", async () => {
    const { account, strip, readEnergy } = await setUpStrip();
    await account.delete(`/api/strips/${(await pairStrip(account)).id}`);
    await server.advanceWithReports(90_000, [strip], 90_000);
    expectEnergyAt1000Watts(await readEnergy(), 25);
  });

  test("keeps samples for 13 months", async () => {
    const { strip, insertSamples } = await setUpStrip();
    await insertSamples({ "2025-12-13T07:00Z": 1, "2025-12-13T11:00Z": 2 });
    await server.clock.advance(0);
    const sql = "SELECT energy_wh FROM energy_samples WHERE strip_id = $1 AND period_start < '2026-01-01'";
    expect(await server.query(sql, [strip.id])).toEqual([{ energy_wh: 2 }]);
  });
});

describe("the energy route", () => {
  test("sums whole calendar ranges in the strip's time zone", async () => {
    const { insertSamples, readEnergy } = await setUpStrip({ relays: [] });
    await insertSamples({
      "2026-12-31T20:00Z": 1,
      "2026-12-31T21:00Z": 2,
      "2027-01-09T20:00Z": 4,
      "2027-01-09T21:00Z": 8,
    });
    await insertSamples({ "2027-01-12T20:00Z": 16, "2027-01-12T21:00Z": 32 });
    await insertSamples({ "2027-01-12T21:00Z": 64 }, 0);
    const reports = await Promise.all(["day", "week", "month"].map((range) => readEnergy(`range=${range}&outlet=`)));
    expect(reports.map((report) => report.energyWh)).toEqual([32, 32 + 16 + 8, 32 + 16 + 8 + 4 + 2]);
    expect(reports.map((report) => report.periods.length)).toEqual([24, 7, 31]);
  });

  test("answers not_supported for a strip without metering", async () => {
    const { account, energyPath } = await setUpStrip({ supportsMetering: false });
    expect(await account.get(`${energyPath}?range=day`)).toMatchObject({
      status: 409,
      body: { error: { code: "not_supported" } },
    });
  });

  test("answers not_supported for an outlet when only the whole strip is metered", async () => {
    const { readEnergy } = await setUpStrip({ protocol: "tasmota" });
    expect((await readEnergy()).periods).toHaveLength(24);
    await expect(readEnergy("range=day&outlet=0")).rejects.toThrow("not_supported");
  });

  test("refuses a bad range or outlet", async () => {
    const { readEnergy } = await setUpStrip();
    for (const query of ["range=year", "range=day&outlet=4", "range=day&outlet=-1", "range=day&outlet=0&outlet=1"]) {
      await expect(readEnergy(query)).rejects.toThrow("400");
    }
  });

  test("hides a strip from another account", async () => {
    const { energyPath } = await setUpStrip();
    expect((await (await registerAccount(server)).get(`${energyPath}?range=day`)).status).toBe(404);
  });
});

test("seeding the demo history again changes nothing", async () => {
  const { strip } = await setUpStrip({ relays: [] });
  const sql = "SELECT round(sum(energy_wh)) AS total FROM energy_samples WHERE strip_id = $1";
  await seedEnergyHistory(server.databaseUrl, strip, [10, 20, 30, 40]);
  const [seeded] = await server.query(sql, [strip.id]);
  await seedEnergyHistory(server.databaseUrl, strip, [0, 0, 0, 0]);
  expect(seeded?.total).toBeGreaterThan(0);
  expect(await server.query(sql, [strip.id])).toEqual([seeded]);
});
