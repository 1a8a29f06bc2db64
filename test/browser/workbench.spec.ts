import { pairStrip } from "../support/index.ts";
import { expect, test } from "./support/fixtures.ts";

test("the workbench's buttons and fault switches act on the strip", async ({ page, account }) => {
  const { serial, device } = await pairStrip(account);
  await page.goto("/workbench");
  const card = page.getByRole("article", { name: serial });

  await card.getByRole("button", { name: "Outlet 2 button" }).click();
  await expect(card.getByRole("button", { name: "Outlet 2 button", pressed: true })).toBeVisible();
  expect(device.relays).toEqual([false, true, false, false]);

  await card.getByLabel("Drop acknowledgements").click();
  await card.getByRole("spinbutton", { name: "Lag" }).fill("1500");
  await page.keyboard.press("Enter");
  await expect.poll(() => device.faults).toMatchObject({ dropAcks: true, lagMs: 1500, refuseCommands: false });

  await card.getByRole("button", { name: "Cut power" }).click();
  await expect(card).toContainText("No power");
  await card.getByRole("button", { name: "Power on, last state" }).click();
  await expect(card.getByText("Connected", { exact: true })).toBeVisible();
  expect(device.relays).toEqual([false, true, false, false]);
});
