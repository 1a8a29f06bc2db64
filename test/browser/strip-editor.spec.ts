import type { Page } from "@playwright/test";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { DAILY_SCHEDULE } from "../support/schedules.ts";
import { getButton, getField } from "./support/account-flows.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";
import { enterNewLocation, OFFICE_WIFI, submitStripName, submitWifi } from "./support/pairing-flows.ts";
import { openStrip } from "./support/switching.ts";

async function openStripEditor(page: Page, stripName: string) {
  await openStrip(page, stripName);
  await getButton(page, "تعديل المشترك").click();
}

test("acceptance check 12: deleting a strip removes its schedules and its outlets from modes", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const [strip, otherStrip] = await Promise.all([
    pairStrip(account, { name: "المطبخ" }),
    pairStrip(account, { name: "الصالة" }),
  ]);
  await requireSuccess(account.post(`/api/strips/${strip.id}/schedules`, DAILY_SCHEDULE));
  const keptEntry = { stripId: otherStrip.id, outletIndex: 0, state: "off" };
  await requireSuccess(
    account.post("/api/modes", { name: "النوم", entries: [{ ...keptEntry, stripId: strip.id }, keptEntry] }),
  );
  await signIn();
  await openStripEditor(page, "المطبخ");
  await getButton(page, "حذف المشترك").click();
  const dialog = page.getByRole("alertdialog");
  await expect(dialog).toContainText("جداوله");
  await dialog.getByRole("button", { name: "حذف" }).click();

  const screen = getActiveScreen(page);
  await expect(screen.getByTestId("strip-card")).toHaveText([/الصالة/]);
  expect(await server.query("SELECT id FROM schedules WHERE strip_id = $1", [strip.id])).toEqual([]);
  await openTab(page, "Modes");
  await expect(screen.getByRole("button", { name: "تشغيل الوضع" })).toContainText("إطفاء منفذ واحد");
  await screen.getByRole("button", { name: "تعديل الوضع" }).click();
  await expect(screen).toContainText("الصالة");
  await expect(screen).not.toContainText("المطبخ");
});

test("the name, the location and a searched time zone are saved", async ({ page, account, signIn }) => {
  const strip = await pairStrip(account, { name: "المطبخ" });
  await signIn();
  await openStripEditor(page, "المطبخ");
  await enterNewLocation(page, "فرع القاهرة");
  await getActiveScreen(page).getByRole("button", { name: "المنطقة الزمنية" }).click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("searchbox").fill("اسكندريه");
  await expect(sheet.getByRole("radio")).toHaveText([/توقيت مصر/]);
  await sheet.getByRole("radio").click();
  await submitStripName(page, "الثلاجات");

  await expect(getActiveScreen(page).getByRole("heading", { name: "الثلاجات" })).toBeVisible();
  await expect(getActiveScreen(page)).toContainText("فرع القاهرة");
  expect((await account.get(`/api/strips/${strip.id}`)).body.timeZone).toBe("Africa/Cairo");
});

test("changing the Wi-Fi keeps the strip's names and schedules", async ({ page, account, signIn }) => {
  const strip = await pairStrip(account, { name: "المطبخ", protocol: "shelly" });
  const stripPath = `/api/strips/${strip.id}`;
  await requireSuccess(account.patch(`${stripPath}/outlets/0`, { name: "الثلاجة", protected: true }));
  await requireSuccess(account.post(`${stripPath}/schedules`, DAILY_SCHEDULE));
  await signIn();
  await openStripEditor(page, "المطبخ");
  strip.device.isHotspotOpen = true;
  await getActiveScreen(page).getByRole("button", { name: "تغيير شبكة الواي فاي" }).click();
  await getButton(page, "التالي").click();
  await submitWifi(page);

  await expect(page.getByTestId("toast")).toContainText("بقيت كل إعداداته");
  await expect(getField(page, "اسم المشترك")).toHaveValue("المطبخ");
  expect(strip.device.wifi).toEqual(OFFICE_WIFI);
  expect((await account.get(stripPath)).body.outlets[0]).toMatchObject({ name: "الثلاجة", protected: true });
  expect((await account.get(`${stripPath}/schedules`)).body).toHaveLength(1);
});
