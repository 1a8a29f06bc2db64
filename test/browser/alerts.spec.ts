import type { Page } from "@playwright/test";
import { MINUTE_MS, type AlertRule } from "@qabas/contract";
import { insertNotifications } from "../support/alerts.ts";
import { pairStrip } from "../support/index.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";
import { getStripCards, openStrip } from "./support/switching.ts";

interface ShownNotification {
  title: string;
  body: string;
  isClosed: boolean;
}

/** Records the notifications that the page raises through Chromium's real Notification API. */
async function recordNotifications(page: Page) {
  await page.addInitScript(`
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      isClosed = false;
      constructor(...parameters) { super(...parameters); shownNotifications.push(this); }
      close() { this.isClosed = true; super.close(); }
    };`);
  return () =>
    page.evaluate<ShownNotification[]>(
      "shownNotifications.map(({ title, body, isClosed }) => ({ title, body, isClosed }))",
    );
}

test.describe("with notifications allowed", () => {
  test.use({ permissions: ["notifications"] });

  test("acceptance check 10: 3 minutes without reports give one push, one history entry and an offline card", async ({
    page,
    server,
    account,
    signIn,
  }) => {
    const listNotifications = await recordNotifications(page);
    const strip = await pairStrip(account, { name: "المخزن" });
    await signIn();
    await expect(getStripCards(page)).toHaveCount(1);

    strip.device.setFaults({ stopReports: true });
    await server.clock.advance(3 * MINUTE_MS);
    await expect(getStripCards(page)).toContainText("غير متصل");
    await expect
      .poll(listNotifications)
      .toMatchObject([{ title: "مشترك غير متصل", body: expect.stringContaining("المخزن") }]);

    await server.clock.advance(10 * MINUTE_MS);
    const screen = await openTab(page, "Alerts");
    await expect(screen.getByTestId("notification")).toHaveText([/مشترك غير متصل.*المخزن/]);
    expect(await listNotifications()).toHaveLength(1);
  });

  test("a tap on a push opens its strip", async ({ page, server, account, signIn }) => {
    const listNotifications = await recordNotifications(page);
    const strip = await pairStrip(account, { name: "المخزن" });
    await signIn();
    await expect(getStripCards(page)).toHaveCount(1);
    strip.device.cutPower();
    await server.clock.advance(3 * MINUTE_MS);
    await expect.poll(listNotifications).toHaveLength(1);

    await page.evaluate("shownNotifications[0].dispatchEvent(new Event('click'))");
    const screen = getActiveScreen(page);
    await expect(screen.getByRole("heading", { name: "المخزن" })).toBeVisible();
    await screen.getByRole("button", { name: "رجوع" }).click();
    await expect(screen.getByTestId("notification")).toHaveCount(1);
  });

  test("signing out closes shown notifications and removes the push token", async ({
    page,
    server,
    account,
    signIn,
  }) => {
    const listNotifications = await recordNotifications(page);
    const listTokens = () =>
      server.query("SELECT 1 FROM sessions WHERE user_id = $1 AND push_token IS NOT NULL", [account.user.id]);
    await Promise.all([page.waitForResponse("**/push/test-notifications"), signIn()]);
    await expect.poll(listTokens).toHaveLength(1);
    server.localPush.emitTestNotification();
    await expect.poll(listNotifications).toMatchObject([{ title: "إشعار تجريبي", isClosed: false }]);

    const screen = await openTab(page, "Settings");
    await screen.getByRole("button", { name: "تسجيل الخروج" }).click();
    await page.getByRole("alertdialog").getByRole("button", { name: "تسجيل الخروج" }).click();
    await expect.poll(listNotifications).toMatchObject([{ isClosed: true }]);
    await expect.poll(listTokens).toEqual([]);
  });
});

test("with notifications denied, alerts reach the history and Settings says how to enable them", async ({
  context,
  page,
  server,
  account,
  signIn,
}) => {
  // Granting one permission denies all the others.
  await context.grantPermissions(["camera"]);
  const listNotifications = await recordNotifications(page);
  const strip = await pairStrip(account);
  await signIn();
  await expect(getStripCards(page)).toHaveCount(1);
  strip.device.cutPower();
  await server.clock.advance(3 * MINUTE_MS);

  const screen = await openTab(page, "Alerts");
  await expect(screen.getByTestId("notification")).toHaveCount(1);
  await openTab(page, "Settings");
  await expect(screen.getByText("الإشعارات محظورة")).toBeVisible();
  await expect(screen.getByText("لتفعيل الإشعارات: اضغط الأيقونة المجاورة لعنوان الصفحة")).toBeVisible();
  await expect(screen.getByText("لا تصل الإشعارات في المتصفح بعد إغلاق الصفحة")).toBeVisible();
  expect(await listNotifications()).toEqual([]);
});

test("a threshold typed in Arabic-Indic or Persian digits is saved and shown in Western ones", async ({
  page,
  account,
  signIn,
}) => {
  await pairStrip(account);
  await signIn();
  const screen = await openTab(page, "Alerts");
  const openRules = () => screen.getByRole("button", { name: "قواعد التنبيه" }).first().click();
  const threshold = screen.getByRole("textbox", { name: "حد الاستهلاك بالواط" });
  await openRules();
  await screen.getByRole("switch", { name: "الاستهلاك المرتفع" }).click();
  await threshold.fill("كثير");
  await screen.getByRole("button", { name: "حفظ" }).click();
  await expect(screen.getByRole("alert")).toContainText("اكتب رقمًا من 1 إلى 10000");

  for (const [typed, expected] of [
    ["١٥٠٠", "1500"],
    ["۲۵۰۰", "2500"],
  ] as const) {
    await threshold.fill(typed);
    await threshold.press("Enter");
    await openRules();
    await expect(threshold).toHaveValue(expected);
    expect((await account.get<AlertRule[]>("/api/alert-rules")).body.at(-1)?.thresholdW).toBe(Number(expected));
  }
});

test("a strip shows its own alerts, and offers only the rules that its hardware serves", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const strip = await pairStrip(account, { name: "الواجهة", supportsMetering: false });
  await insertNotifications(server, strip, 1);
  await insertNotifications(server, await pairStrip(account), 2);
  await signIn();
  await openStrip(page, "الواجهة");
  const screen = getActiveScreen(page);
  await screen.getByRole("button", { name: "التنبيهات" }).click();
  await expect(screen.getByTestId("notification")).toHaveCount(1);

  await screen.getByRole("button", { name: "قواعد التنبيه" }).click();
  await screen.getByRole("radiogroup", { name: "انقطاع الاتصال" }).getByRole("radio", { name: "متوقفة" }).click();
  await expect(screen.getByText("الاستهلاك المرتفع")).toHaveCount(0);
  await screen.getByRole("button", { name: "حفظ" }).click();
  await expect(page.getByTestId("toast")).toContainText("تم حفظ قواعد التنبيه");
  const { body: rules } = await account.get<AlertRule[]>("/api/alert-rules");
  expect(rules.filter((rule) => rule.stripId === strip.id)).toMatchObject([{ type: "offline", enabled: false }]);
});

test("opening an alert marks it read, and marking all read covers every page", async ({
  page,
  server,
  account,
  signIn,
}) => {
  await insertNotifications(server, await pairStrip(account, { name: "المخزن" }), 35);
  await signIn();
  const badge = page.getByTestId("unread-badge");
  await expect(badge).toHaveText("35");

  const screen = await openTab(page, "Alerts");
  await screen.getByRole("button", { name: "تنبيه 35" }).click();
  await expect(screen.getByRole("heading", { name: "المخزن" })).toBeVisible();
  await expect(badge).toHaveText("34");

  await screen.getByRole("button", { name: "رجوع" }).click();
  await screen.getByRole("button", { name: "تحديد الكل كمقروء" }).click();
  await expect(badge).toHaveCount(0);
  await expect(async () => {
    await screen.getByTestId("notification").last().scrollIntoViewIfNeeded();
    expect(await screen.getByText("تنبيه 1", { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(screen.getByText("جديد", { exact: true })).toHaveCount(0);
});
