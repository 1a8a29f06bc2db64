import type { Locator, Page } from "@playwright/test";
import { DAY_MS, HOUR_MS } from "@qabas/contract";
import { insertEnergySamples } from "@qabas/dev/seed/energy-history.ts";
import { pairStrip, type TestAccount, type TestServer } from "../support/index.ts";
import { expect, getActiveScreen, test } from "./support/fixtures.ts";

const RIYADH_OFFSET_MS = 3 * HOUR_MS;

/** Moves the clock to noon, and pairs a strip whose only samples are those given for that day. `null` is a gap. */
async function pairStripWithSamples(
  server: TestServer,
  account: TestAccount,
  getEnergyWh: (hour: number, outletIndex: number | null) => number | null,
) {
  const midnight = Math.ceil(server.clock.now() / DAY_MS) * DAY_MS - RIYADH_OFFSET_MS;
  await server.clock.setTime(midnight + 12 * HOUR_MS);
  const strip = await pairStrip(account);
  strip.device.cutPower();
  await server.clock.advance(0);
  await server.query("DELETE FROM energy_samples WHERE strip_id = $1", [strip.id]);
  const samples = [null, 0].flatMap((outletIndex) =>
    [...Array(24).keys()].flatMap((hour) => {
      const energyWh = getEnergyWh(hour, outletIndex);
      return energyWh === null
        ? []
        : { outletIndex, periodStart: new Date(midnight + hour * HOUR_MS), energyWh, peakW: 1.5 * energyWh };
    }),
  );
  await insertEnergySamples(server.databaseUrl, strip.id, samples);
}

async function openConsumption(page: Page) {
  const screen = getActiveScreen(page);
  await screen.getByTestId("strip-card").click();
  await screen.getByRole("button", { name: "الاستهلاك" }).click();
  return screen;
}

async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test("acceptance check 8: 24 samples of 100 Wh total 2.4 kWh and average 100 W", async ({
  page,
  server,
  account,
  signIn,
}) => {
  await pairStripWithSamples(server, account, () => 100);
  await signIn();
  const screen = await openConsumption(page);
  await expect(screen.getByRole("tab", { name: "اليوم" })).toHaveAttribute("aria-selected", "true");
  await expect(screen.getByTestId("energy-total")).toContainText("2.40 kWh");
  await expect(screen.getByTestId("energy-average")).toContainText("100.0 W");
  await expect(screen.getByTestId("energy-peak")).toContainText("150.0 W");
});

test("acceptance check 9: a strip without metering says so and draws no chart", async ({ page, account, signIn }) => {
  await pairStrip(account, { supportsMetering: false });
  await signIn();
  const screen = await openConsumption(page);
  await expect(screen.getByText("غير مدعوم في هذا المشترك")).toBeVisible();
  await expect(screen.getByRole("img", { name: "رسم بياني" })).toHaveCount(0);
});

test("the chart puts a peak at 18:00 over its label, and draws a gap as a gap", async ({
  page,
  server,
  account,
  signIn,
}) => {
  await pairStripWithSamples(server, account, (hour) => (hour === 18 ? 800 : [3, 4, 5].includes(hour) ? null : 50));
  await signIn();
  const chart = (await openConsumption(page)).getByRole("img", { name: "رسم بياني" });
  await expect(chart.locator("circle")).toHaveCount(21);

  const points = await Promise.all((await chart.locator("circle").all()).map(getCenter));
  const peak = points.reduce((highest, point) => (point.y < highest.y ? point : highest));
  expect(Math.abs(peak.x - (await getCenter(chart.getByText("18:00"))).x)).toBeLessThan(2);
  expect(Math.abs(peak.y - (await getCenter(chart.getByText("800"))).y)).toBeLessThan(3);

  const lineColor = await chart.locator("circle").first().getAttribute("fill");
  const lineBoxes = await Promise.all(
    (await chart.locator(`path[stroke="${lineColor}"]`).all()).map((line) => line.boundingBox()),
  );
  const isLineDrawnAfter = (index: number) => {
    const x = (points[index]!.x + points[index + 1]!.x) / 2;
    return lineBoxes.some((box) => box && box.x < x && x < box.x + box.width);
  };
  expect([1, 2, 3].map(isLineDrawnAfter)).toEqual([true, false, true]);
});

test("an outlet's month shows that outlet's samples alone", async ({ page, server, account, signIn }) => {
  await pairStripWithSamples(server, account, (_hour, outletIndex) => (outletIndex === null ? 100 : 25));
  await signIn();
  const screen = await openConsumption(page);
  await screen.getByRole("tab", { name: "الشهر" }).click();
  await screen.getByRole("radio", { name: "منفذ 1" }).click();
  await expect(screen.getByText("أعلى يوم")).toContainText("0.60 kWh");
  await expect(screen.getByRole("img", { name: "الاستهلاك في كل يوم" })).toBeInViewport();
});
