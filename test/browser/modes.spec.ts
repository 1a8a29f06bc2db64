import type { Page } from "@playwright/test";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { getButton, getField } from "./support/account-flows.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";

function getChoice(page: Page, rowName: string, choice: "تشغيل" | "إطفاء" | "كما هو") {
  return getActiveScreen(page).getByRole("radiogroup", { name: rowName }).getByRole("radio", { name: choice });
}

test("acceptance check 7: a mode with an offline strip reads 2 of 3 applied and names it", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const [onlineStrip, offlineStrip] = await Promise.all([
    pairStrip(account, { name: "الصالة", relays: [true, true, true, false] }),
    pairStrip(account, { name: "المخزن", relays: [true] }),
  ]);
  const entries = [
    { stripId: onlineStrip.id, outletIndex: 0, state: "off" },
    { stripId: onlineStrip.id, outletIndex: 1, state: "off" },
    { stripId: offlineStrip.id, outletIndex: 0, state: "off" },
  ];
  await requireSuccess(account.post("/api/modes", { name: "Sleep", entries }));
  offlineStrip.device.setFaults({ loseWifi: true });
  await server.advanceWithReports(180_000, [onlineStrip]);
  await signIn();
  const screen = await openTab(page, "Modes");
  await screen.getByRole("button", { name: /تشغيل الوضع .Sleep/ }).click();

  const result = page.getByRole("dialog");
  await expect(result).toContainText("تم تطبيق 2 من 3");
  await expect(result.getByTestId("run-entry").first()).toContainText(/المخزن.*غير\sمتصل/);
  expect(onlineStrip.device.relays).toEqual([false, false, true, false]);
});

test("a mode is built by location, strip and outlet", async ({ page, account, signIn }) => {
  const { id: locationId } = await requireSuccess(account.post("/api/locations", { name: "المحل" }));
  const shelves = await pairStrip(account, { name: "الأرفف", locationId, outletCount: 2 });
  const sign = await pairStrip(account, { name: "اللافتة", locationId, outletCount: 1 });
  await pairStrip(account, { name: "البيت" });
  await requireSuccess(account.patch(`/api/strips/${shelves.id}/outlets/1`, { name: "الثلاجة", protected: true }));
  await signIn();
  const screen = await openTab(page, "Modes");
  await getButton(page, "وضع جديد").click();
  await getField(page, "اسم الوضع").fill("الإغلاق");
  await getButton(page, "حفظ").click();
  await expect(screen.getByRole("alert")).toContainText("اختر منفذًا واحدًا على الأقل");

  await getChoice(page, "المحل", "إطفاء").click();
  await expect(screen).toContainText("سيتخطى الوضع إطفاء منفذ محمي واحد");
  await getChoice(page, "الثلاجة", "كما هو").click();
  await getChoice(page, "اللافتة", "تشغيل").click();
  await getButton(page, "حفظ").click();

  await expect(screen.getByRole("button", { name: "تشغيل الوضع" })).toContainText(/تشغيل منفذ واحد.*إطفاء منفذ واحد/);
  const [mode] = (await account.get("/api/modes")).body;
  expect(mode.entries).toContainEqual({ stripId: shelves.id, outletIndex: 0, state: "off" });
  expect(mode.entries).toContainEqual({ stripId: sign.id, outletIndex: 0, state: "on" });
});

test("a mode is saved without a strip that was deleted while its editor was open", async ({
  page,
  account,
  signIn,
}) => {
  const strips = await Promise.all([pairStrip(account, { name: "الصالة" }), pairStrip(account, { name: "المخزن" })]);
  const entries = strips.map((strip) => ({ stripId: strip.id, outletIndex: 0, state: "off" }));
  await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
  await signIn();
  const screen = await openTab(page, "Modes");
  await screen.getByRole("button", { name: "تعديل الوضع" }).click();
  await getField(page, "اسم الوضع").fill("السفر");
  await requireSuccess(account.delete(`/api/strips/${strips[1].id}`));
  await expect(screen).not.toContainText("المخزن");
  await getButton(page, "حفظ").click();
  await expect(screen.getByRole("button", { name: "تشغيل الوضع" })).toContainText(/السفر.*إطفاء منفذ واحد/);
});

test("deleting a mode asks first", async ({ page, account, signIn }) => {
  const entries = [{ stripId: (await pairStrip(account)).id, outletIndex: 0, state: "off" }];
  await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
  await signIn();
  const screen = await openTab(page, "Modes");
  await screen.getByRole("button", { name: "تعديل الوضع" }).click();
  await getButton(page, "حذف الوضع").click();
  await expect(page.getByRole("alertdialog")).toContainText("النوم");
  expect((await account.get("/api/modes")).body).toHaveLength(1);
  await page.getByRole("alertdialog").getByRole("button", { name: "حذف" }).click();
  await expect(screen).toContainText("لا توجد أوضاع بعد");
});
