import type { Page } from "@playwright/test";
import type { Location, Strip } from "@qabas/contract";
import { pairStrip, requireSuccess, type TestAccount } from "../support/index.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";

async function createLocations(account: TestAccount, ...names: string[]) {
  const locations = [];
  for (const name of names) locations.push(await requireSuccess(account.post<Location>("/api/locations", { name })));
  return locations;
}

async function getStoredNames(account: TestAccount) {
  return (await requireSuccess(account.get<Location[]>("/api/locations"))).map(({ name }) => name);
}

async function openLocations(page: Page) {
  const settings = await openTab(page, "Settings");
  await settings.getByRole("button", { name: "المواقع" }).click();
  return getActiveScreen(page);
}

async function openEditSheet(page: Page, name: string) {
  await (await openLocations(page)).getByRole("button", { name }).click();
  return page.getByRole("dialog");
}

function getRow(page: Page, name: string) {
  return getActiveScreen(page).getByRole("listitem").filter({ hasText: name });
}

async function getRowTop(page: Page, name: string) {
  return (await getRow(page, name).boundingBox())!.y;
}

async function dragRow(page: Page, name: string, targetName: string) {
  await getRow(page, name).getByTestId("drag-handle").hover();
  const target = (await getRow(page, targetName).getByTestId("drag-handle").boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await page.mouse.up();
}

test("creates the first location from the empty state", async ({ page, account, signIn }) => {
  await signIn();
  const sheet = await openEditSheet(page, "إضافة موقع");
  await sheet.getByLabel("اسم الموقع").fill("  المطبخ ");
  await sheet.getByRole("button", { name: "حفظ" }).click();

  await expect(getRow(page, "المطبخ")).toContainText("لا توجد مشتركات");
  expect(await getStoredNames(account)).toEqual(["المطبخ"]);
});

test("renames a location once its name is valid", async ({ page, account, signIn }) => {
  await createLocations(account, "المحل");
  await signIn();
  const sheet = await openEditSheet(page, "المحل");
  const nameField = sheet.getByLabel("اسم الموقع");

  await nameField.fill(" ");
  await nameField.press("Enter");
  await expect(sheet.getByRole("alert")).toHaveText("هذا الحقل مطلوب.");
  await nameField.fill("م".repeat(41));
  await expect(sheet.getByRole("alert")).toHaveText("الحد الأقصى 40 حرفًا.");
  await nameField.fill("فرع جدة");
  await nameField.press("Enter");

  await expect(getRow(page, "فرع جدة")).toBeVisible();
  expect(await getStoredNames(account)).toEqual(["فرع جدة"]);
});

test("a failed save says why, and can be repeated unchanged", async ({ page, account, signIn }) => {
  await signIn();
  const sheet = await openEditSheet(page, "إضافة موقع");
  await sheet.getByLabel("اسم الموقع").fill("المخزن");
  await page.route("**/api/locations", (route) => route.abort());
  await sheet.getByRole("button", { name: "حفظ" }).click();
  await expect(sheet.getByRole("alert")).toContainText("اتصال");

  await page.unrouteAll();
  await sheet.getByRole("button", { name: "حفظ" }).click();
  await expect(getRow(page, "المخزن")).toBeVisible();
  expect(await getStoredNames(account)).toEqual(["المخزن"]);
});

test("a save that fails after its sheet has closed is still reported", async ({ page, signIn }) => {
  await signIn();
  const sheet = await openEditSheet(page, "إضافة موقع");
  await sheet.getByLabel("اسم الموقع").fill("المخزن");
  await page.route("**/api/locations", async (route) => {
    await sheet.getByRole("button", { name: "إغلاق" }).click();
    await route.abort();
  });
  await sheet.getByRole("button", { name: "حفظ" }).click();

  await expect(page.getByTestId("toast")).toContainText("لم تُحفظ تغييراتك");
});

test("a sheet asks before it discards typed text", async ({ page, signIn }) => {
  await signIn();
  const sheet = await openEditSheet(page, "إضافة موقع");
  await sheet.getByLabel("اسم الموقع").fill("المخزن");

  await page.keyboard.press("Escape");
  await page.getByRole("alertdialog").getByRole("button", { name: "متابعة التعديل" }).click();
  await expect(sheet.getByLabel("اسم الموقع")).toHaveValue("المخزن");

  await sheet.getByRole("button", { name: "إغلاق" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "تجاهل" }).click();
  await expect(getActiveScreen(page).getByText("لا توجد مواقع بعد")).toBeVisible();
});

test("deleting a location keeps its strips, without a location", async ({ page, account, signIn }) => {
  const [shop] = await createLocations(account, "المحل");
  const strip = await pairStrip(account, { locationId: shop!.id });
  await signIn();
  const sheet = await openEditSheet(page, "المحل");
  await sheet.getByRole("button", { name: "حذف الموقع" }).click();
  const dialog = page.getByRole("alertdialog");
  await expect(dialog).toContainText("ينتقل المشترك الذي فيه إلى «بدون موقع»");
  await dialog.getByRole("button", { name: "حذف" }).click();

  await expect(getActiveScreen(page).getByText("لا توجد مواقع بعد")).toBeVisible();
  expect((await account.get<Strip>(`/api/strips/${strip.id}`)).body.locationId).toBeNull();
});

test("dragging a row saves the new order", async ({ page, account, signIn }) => {
  await createLocations(account, "البيت", "المكتب", "المحل");
  await signIn();
  await openLocations(page);
  await dragRow(page, "البيت", "المحل");

  await expect(getActiveScreen(page).getByRole("listitem")).toContainText(["المكتب", "المحل", "البيت"]);
  await expect.poll(() => getStoredNames(account)).toEqual(["المكتب", "المحل", "البيت"]);
});

test("a drag that cannot be saved is undone, with the reason", async ({ page, account, signIn }) => {
  await createLocations(account, "البيت", "المحل");
  await signIn();
  await openLocations(page);
  await page.route("**/api/locations/order", (route) => route.abort());
  await dragRow(page, "البيت", "المحل");

  await expect(page.getByTestId("toast")).toContainText("لم يُحفظ الترتيب");
  await expect
    .poll(async () => (await getRowTop(page, "المحل")) - (await getRowTop(page, "البيت")))
    .toBeGreaterThan(70);
});

test("buttons reorder without dragging, and announce the position", async ({ page, account, signIn }) => {
  await createLocations(account, "البيت", "المحل");
  await signIn();
  const sheet = await openEditSheet(page, "المحل");
  await expect(sheet.getByRole("button", { name: "نقل إلى أسفل" })).toBeDisabled();
  await sheet.getByRole("button", { name: "نقل إلى أعلى" }).click();

  await expect(page.locator("#announcements")).toContainText("1 من 2");
  expect(await getStoredNames(account)).toEqual(["المحل", "البيت"]);
});
