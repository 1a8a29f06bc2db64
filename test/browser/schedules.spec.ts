import type { Page } from "@playwright/test";
import type { Schedule, Timer } from "@qabas/contract";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { DAILY_SCHEDULE } from "../support/schedules.ts";
import { expect, getActiveScreen, test } from "./support/fixtures.ts";

async function pressButton(page: Page, name: string) {
  await getActiveScreen(page).getByRole("button", { name, exact: true }).click();
}

async function openSchedules(page: Page) {
  await getActiveScreen(page).getByTestId("strip-card").click();
  await pressButton(page, "الجداول");
  return getActiveScreen(page);
}

async function typeTime(page: Page, hours: string, minutes: string) {
  await page.getByRole("textbox", { name: "الساعات" }).fill(hours);
  await page.getByRole("textbox", { name: "الدقائق" }).fill(minutes);
}

test("acceptance check 6: a clashing schedule is rejected with a message that names the other", async ({
  page,
  account,
  signIn,
}) => {
  const schedulesPath = `/api/strips/${(await pairStrip(account)).id}/schedules`;
  await account.post(schedulesPath, { ...DAILY_SCHEDULE, days: [0, 1, 2, 3, 4] });
  await signIn();
  const screen = await openSchedules(page);

  await pressButton(page, "إضافة جدول");
  await typeTime(page, "٧", "۰۰");
  await screen.getByRole("radio", { name: "إطفاء" }).click();
  for (const name of ["منفذ 1", "الاثنين", "الثلاثاء", "الأربعاء", "الخميس", "الجمعة", "السبت"]) {
    await screen.getByRole("checkbox", { name }).click();
  }
  await expect(screen.getByRole("checkbox", { checked: true })).toContainText(["منفذ 1", "الأحد"]);
  await pressButton(page, "حفظ");

  await expect(screen.getByRole("alert")).toContainText(
    /يتعارض مع جدول آخر: تشغيل.+منفذ 1.+07:00.+من الأحد إلى الخميس/,
  );
  expect((await account.get(schedulesPath)).body).toHaveLength(1);
});

test("a new schedule runs at the strip's local time and shows its result", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const strip = await pairStrip(account, { timeZone: "Asia/Dubai" });
  await signIn();
  const screen = await openSchedules(page);
  await expect(screen.getByText("الأوقات حسب ساعة المشترك")).toBeVisible();

  await pressButton(page, "إضافة جدول");
  await pressButton(page, "حفظ");
  await expect(screen.getByText("اختر منفذًا واحدًا على الأقل."), "beside the field and the save button").toHaveCount(2);
  const dubaiTime = new Date(server.clock.now() + (4 * 60 + 3) * 60_000);
  await typeTime(page, String(dubaiTime.getUTCHours()), String(dubaiTime.getUTCMinutes()));
  await screen.getByRole("checkbox", { name: "منفذ 2" }).click();
  await pressButton(page, "حفظ");
  await expect(screen.getByTestId("schedule-row")).toContainText(
    new RegExp(`التنفيذ التالي: .+${dubaiTime.toISOString().slice(11, 16)}`),
  );

  await server.advanceWithReports(3 * 60_000, [strip]);
  await expect(screen.getByTestId("schedule-row")).toContainText("تم التنفيذ");
  expect(strip.device.relays).toEqual([false, true, false, false]);
});

test("a clashing schedule can be enabled only after the other is deleted", async ({ page, account, signIn }) => {
  const schedulesPath = `/api/strips/${(await pairStrip(account)).id}/schedules`;
  await account.post(schedulesPath, DAILY_SCHEDULE);
  await account.post(schedulesPath, { ...DAILY_SCHEDULE, action: "off", enabled: false });
  await signIn();
  const screen = await openSchedules(page);
  const offScheduleSwitch = screen.getByRole("switch", { name: "إطفاء" });

  await offScheduleSwitch.click();
  await expect(page.getByTestId("toast")).toContainText("يتعارض مع جدول آخر: تشغيل");
  await expect(offScheduleSwitch).not.toBeChecked();
  await page.getByRole("button", { name: "إخفاء الرسالة" }).click();

  await screen.getByTestId("schedule-row").getByRole("button", { name: "تشغيل" }).click();
  await pressButton(page, "حذف الجدول");
  await page.getByRole("alertdialog").getByRole("button", { name: "حذف" }).click();
  await offScheduleSwitch.click();
  await expect(offScheduleSwitch).toBeChecked();
  expect(await requireSuccess(account.get<Schedule[]>(schedulesPath))).toMatchObject([
    { action: "off", enabled: true },
  ]);
});

test("a quick timer counts down in server time and switches its outlet", async ({ page, server, account, signIn }) => {
  await server.clock.advance(5 * 60_000);
  const strip = await pairStrip(account, { relays: [true] });
  await signIn();
  const screen = getActiveScreen(page);
  await screen.getByTestId("strip-card").click();
  const outletRow = page.getByTestId("outlet-row").first();
  await outletRow.getByRole("button", { name: "تعديل المنفذ" }).click();

  const sheet = page.getByRole("dialog");
  await sheet.getByRole("radio", { name: "مدة أخرى" }).click();
  await typeTime(page, "24", "01");
  await sheet.getByRole("button", { name: "بدء المؤقّت" }).click();
  await expect(sheet.getByText("اختر مدة من دقيقة واحدة إلى 24 ساعة.")).toBeVisible();
  await typeTime(page, "", "٢");
  await sheet.getByRole("button", { name: "بدء المؤقّت" }).click();
  await expect(sheet.getByRole("timer")).toContainText("01:");
  await expect(outletRow).toContainText("مجدول");

  await server.advanceWithReports(2 * 60_000, [strip]);
  await expect(sheet.getByTestId("timer-row")).toContainText("تم التنفيذ");
  await expect(outletRow).not.toContainText("مجدول");
  expect(strip.device.relays[0]).toBe(false);
});

test("a timer warns of a protected outlet, and can be cancelled", async ({ page, account, signIn }) => {
  const stripPath = `/api/strips/${(await pairStrip(account, { relays: [true, true] })).id}`;
  await account.patch(`${stripPath}/outlets/0`, { protected: true });
  await signIn();
  const screen = await openSchedules(page);

  await pressButton(page, "إضافة مؤقّت");
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByText(/منفذ 1.+محمي/)).toBeVisible();
  await sheet.getByRole("radio", { name: "منفذ 2" }).click();
  await sheet.getByRole("radio", { name: "ساعتين" }).click();
  await sheet.getByRole("button", { name: "بدء المؤقّت" }).click();
  await expect(screen.getByTestId("timer-row")).toContainText(/إطفاء.+منفذ 2.+1:59:/);

  await screen.getByRole("button", { name: "إلغاء المؤقّت" }).click();
  await expect(screen.getByText("لا توجد مؤقّتات")).toBeVisible();
  expect(await requireSuccess(account.get<Timer[]>(`${stripPath}/timers`))).toEqual([]);
});
