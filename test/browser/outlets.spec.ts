import { LIMITS } from "@qabas/contract";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";
import { getOutletRow, getToggle, openStrip, pairNamedStrip } from "./support/switching.ts";

test("acceptance check 5: a renamed outlet shows on Strip Detail and in the mode editor", async ({
  page,
  account,
  signIn,
}) => {
  await pairStrip(account);
  await signIn();
  await openStrip(page);
  await page.getByRole("button", { name: "تعديل المنفذ منفذ 1" }).click();
  const sheet = page.getByRole("dialog");

  await sheet.getByLabel("اسم المنفذ").fill("  ");
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(sheet.getByRole("button", { name: "حفظ" }), "on a small phone").toBeInViewport();
  await sheet.getByRole("button", { name: "حفظ" }).click();
  await expect(sheet.getByRole("alert")).toContainText("مطلوب");

  await sheet.getByLabel("اسم المنفذ").fill("Router");
  await sheet.getByRole("button", { name: "حفظ" }).click();
  await expect(getOutletRow(page, "Router")).toBeVisible();

  const modes = await openTab(page, "Modes");
  await modes.getByRole("button", { name: "وضع جديد" }).first().click();
  await expect(getActiveScreen(page)).toContainText("Router");
});

test("a protected outlet turns off only after a confirmation", async ({ page, account, signIn }) => {
  const { device } = await pairNamedStrip(account, { relays: [true] }, [{ name: "الثلاجة", protected: true }]);
  await signIn();
  await openStrip(page);

  await getToggle(page, "الثلاجة").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "إلغاء" }).click();
  await getToggle(page, "الثلاجة").click();
  expect(device.commandLog).toEqual([]);

  await page.getByRole("alertdialog").getByRole("button", { name: "إطفاء" }).click();
  await expect(getToggle(page, "الثلاجة")).not.toBeChecked();
});

test("Favourites switches outlets of different strips in one tap each", async ({ page, account, signIn }) => {
  const first = await pairNamedStrip(account, { relays: [true] }, [{ name: "التلفاز", favourite: true }]);
  const second = await pairNamedStrip(account, {}, [{ name: "اللافتة", favourite: true }]);
  await signIn();
  await openTab(page, "Favourites");

  await getToggle(page, "التلفاز").click();
  await getToggle(page, "اللافتة").click();
  await expect(getToggle(page, "التلفاز")).not.toBeChecked();
  await expect(getToggle(page, "اللافتة")).toBeChecked();
  expect([first.device.relays[0], second.device.relays[0]]).toEqual([false, true]);
});

test("Activity says why each outlet changed, live and across pages", async ({ page, account, signIn }) => {
  const strip = await pairNamedStrip(account, { relays: [true] }, [{ name: "السخان" }]);
  const entries = [{ stripId: strip.id, outletIndex: 0, state: "off" }];
  const mode = await requireSuccess(account.post<{ id: string }>("/api/modes", { name: "النوم", entries }));
  await requireSuccess(account.post(`/api/modes/${mode.id}/run`, { runId: "sleep" }));
  for (let index = 0; index < LIMITS.pageSize; index++) {
    await requireSuccess(
      account.post("/api/commands", { cmdId: `tap-${index}`, serial: strip.serial, outlet: 1, on: true }),
    );
  }
  await signIn();
  await openStrip(page);
  await getActiveScreen(page).getByRole("button", { name: "السجل" }).click();
  const rows = getActiveScreen(page).getByTestId("activity-row");
  await expect(rows.first()).toContainText(/من التطبيق.*تم التأكيد خلال/);

  strip.device.pressButton(1);
  await expect(rows.first()).toContainText(/إطفاء المنفذ.*من المشترك نفسه/);

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.last().textContent()).toMatch(/إطفاء المنفذ.*السخان.*من الوضع.*النوم/);
  }).toPass({ intervals: [100] });
});
