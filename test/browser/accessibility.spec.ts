import { AxeBuilder } from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";
import type { Location } from "@qabas/contract";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { getButton, getField } from "./support/account-flows.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";
import { openAddStrip, submitSerial, submitWifi } from "./support/pairing-flows.ts";

async function expectNoSeriousViolation(page: Page, description: string) {
  // Legacy mode runs in the page itself, instead of opening a second one for each scan.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(problems, `serious violations on ${description}`).toEqual([]);
}

/** Waits until `title` is the open screen or sheet and has loaded, then runs axe. */
async function expectAccessible(page: Page, title: string | RegExp) {
  await expect(page.getByRole("heading", { name: title, level: 1 })).toBeInViewport();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expectNoSeriousViolation(page, String(title));
}

/** For the steps of one screen, which share its title. `element` belongs to this step alone. */
async function expectAccessibleStep(page: Page, element: Locator) {
  await expect(element).toBeVisible();
  await expectNoSeriousViolation(page, `the step with ${element}`);
}

async function pressButton(page: Page, name: string | RegExp) {
  await getActiveScreen(page).getByRole("button", { name }).first().click();
}

async function visitScreen(page: Page, buttonName: string | RegExp, title = buttonName) {
  await pressButton(page, buttonName);
  await expectAccessible(page, title);
  await pressButton(page, "رجوع");
}

async function visitSheet(page: Page, buttonName: string, title = buttonName) {
  await pressButton(page, buttonName);
  await expectAccessible(page, title);
  await page.keyboard.press("Escape");
}

test("axe finds nothing serious on the sign-in screens", async ({ page }) => {
  await page.goto("/");
  await expectAccessible(page, "قبس");
  await visitScreen(page, "إنشاء حساب", /حساب/);
  await pressButton(page, "نسيت");
  await expectAccessible(page, "كلمة المرور");
  await getField(page, "البريد الإلكتروني").fill("unregistered@qabas.test");
  await pressButton(page, "إرسال الرمز");
  await expectAccessibleStep(page, getField(page, "الرمز"));
});

test("axe finds nothing serious on the steps of Add Strip", async ({ page, server, signIn }) => {
  const device = server.addStrip();
  device.setFaults({ loseWifi: true });
  await page.clock.install();
  await signIn();
  await openAddStrip(page);
  await expectAccessible(page, "إضافة مشترك كهربائي");
  await pressButton(page, "Tasmota");
  await expectAccessibleStep(page, page.getByRole("heading", { name: "جهّز المشترك" }));
  await pressButton(page, "من قبل");
  await expectAccessibleStep(page, getButton(page, "نسخ أمر الإعداد"));
  await pressButton(page, "رجوع");

  await submitSerial(page, device.serial);
  await expectAccessibleStep(page, getField(page, "اسم شبكة الواي فاي"));
  await submitWifi(page);
  await expectAccessibleStep(page, page.getByRole("timer"));
  await page.clock.fastForward(90_000);
  await expectAccessibleStep(page, getButton(page, "مواصلة الانتظار"));
  device.setFaults({ loseWifi: false });
  await pressButton(page, "مواصلة الانتظار");
  await expectAccessibleStep(page, getField(page, "اسم المشترك"));
});

test.describe("signed in", () => {
  test.slow();

  test.beforeEach(async ({ account, signIn }) => {
    const location = await requireSuccess(account.post<Location>("/api/locations", { name: "البيت" }));
    const { id } = await pairStrip(account, {
      name: "ركن التلفاز",
      locationId: location.id,
      relays: [true, false, false, false],
    });
    const schedule = { outletIndexes: [1], action: "on", time: "07:00", days: [0], enabled: true };
    await requireSuccess(account.patch(`/api/strips/${id}/outlets/0`, { name: "المصباح", favourite: true }));
    await requireSuccess(account.post(`/api/strips/${id}/schedules`, schedule));
    await requireSuccess(
      account.post("/api/modes", { name: "النوم", entries: [{ stripId: id, outletIndex: 1, state: "off" }] }),
    );
    await signIn();
  });

  test("axe finds nothing serious on Home and a strip's screens", async ({ page }) => {
    await expectAccessible(page, "الرئيسية");
    await pressButton(page, "ركن التلفاز");
    await expectAccessible(page, "ركن التلفاز");
    await visitSheet(page, "المصباح", "تعديل المنفذ");
    await pressButton(page, "تعديل المشترك");
    await expectAccessible(page, "تعديل المشترك");
    await visitSheet(page, "المنطقة الزمنية");
    await pressButton(page, "رجوع");
    for (const name of ["الاستهلاك", "التنبيهات", "السجل"]) await visitScreen(page, name);
    await pressButton(page, "الجداول");
    await expectAccessible(page, "الجداول");
    await visitScreen(page, "07:00", "الجدول");
    await visitSheet(page, "مؤقّت");
  });

  test("axe finds nothing serious on the other tabs and their screens", async ({ page }) => {
    for (const title of ["المفضلة", "التنبيهات", "الأوضاع"] as const) {
      await openTab(page, title);
      await expectAccessible(page, title);
    }
    await visitScreen(page, "تعديل الوضع");
    await visitSheet(page, "تشغيل الوضع", "النوم");
    await visitScreen(page, /النتائج/);

    await openTab(page, "Settings");
    await expectAccessible(page, "الإعدادات");
    for (const name of ["الاسم", "قواعد التنبيه", "تغيير كلمة المرور", "حذف الحساب"]) await visitScreen(page, name);
    await pressButton(page, "المواقع");
    await expectAccessible(page, "المواقع");
    await pressButton(page, "البيت");
    await expectAccessible(page, "تعديل الموقع");
    await page.getByRole("button", { name: "حذف الموقع" }).click();
    await expectAccessible(page, "حذف الموقع");
  });
});
