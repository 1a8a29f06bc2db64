import type { Page } from "@playwright/test";
import { pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import {
  expectHomeTab,
  expectSignInScreen,
  getButton,
  getField,
  signOut,
  submitSignIn,
} from "./support/account-flows.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";

const EXPIRY_NOTE = "انتهت جلستك";

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test("a new display name appears on both phones", async ({ page, signIn, secondPhone }) => {
  await signIn();
  const secondSettings = await openTab(secondPhone, "Settings");
  const settings = await openTab(page, "Settings");

  await getButton(page, "تعديل الاسم").click();
  await getField(page, "الاسم").fill("مكتب الطابق 2");
  await getButton(page, "حفظ").click();

  await expect(settings).toContainText("مكتب الطابق 2");
  await expect(secondSettings).toContainText("مكتب الطابق 2");
});

test("a password change needs the current password, and sends the other phone to Sign in with a note", async ({
  page,
  account,
  signIn,
  secondPhone,
}) => {
  await signIn();
  await openTab(page, "Settings");
  await getButton(page, "تغيير كلمة المرور").click();

  await getField(page, "كلمة المرور الحالية").fill("wrong-password");
  await getField(page, "كلمة المرور الجديدة").fill("new-password");
  await getButton(page, "حفظ").click();
  await expect(getActiveScreen(page).getByRole("alert")).toHaveText("كلمة المرور غير صحيحة.");

  await getField(page, "كلمة المرور الحالية").fill(account.password);
  await getButton(page, "حفظ").click();
  await expect(getActiveScreen(secondPhone)).toContainText(EXPIRY_NOTE);
  await expect(getButton(page, "تسجيل الخروج")).toBeVisible();
});

test("after a sign-out the next owner finds no cache, name or push token of the first", async ({
  page,
  server,
  signIn,
}) => {
  const firstOwner = await registerAccount(server, { displayName: "المالك الأول" });
  const strip = await pairStrip(firstOwner, { name: "ثلاجات الفرع" });
  const pushToken = { token: `push-${firstOwner.user.id}`, platform: "android", appId: "app.qabas.mobile" };
  await requireSuccess(firstOwner.put("/api/push-token", pushToken));
  const firstOwnerData = new RegExp(
    [firstOwner.user.id, firstOwner.user.displayName, firstOwner.email, firstOwner.token, strip.name].join("|"),
  );
  await signIn(firstOwner);
  await expect.poll(() => readStorage(page)).toContain(strip.name);

  await signOut(page);
  await submitSignIn(page, await registerAccount(server));

  await expect(getActiveScreen(page)).toContainText("لا توجد مشتركات كهربائية بعد");
  await openTab(page, "Settings");
  await expect(page.locator("body")).not.toContainText(firstOwnerData);
  await expect.poll(() => readStorage(page)).not.toMatch(firstOwnerData);
  expect(await server.query("SELECT push_token FROM sessions WHERE user_id = $1", [firstOwner.user.id])).toEqual([]);
});

test("a sign-out without a network reaches the server later, even across a restart", async ({
  page,
  account,
  signIn,
}) => {
  await signIn();
  await page.route("**/api/**", (route) => route.abort("internetdisconnected"));
  await signOut(page);
  await Promise.all([
    page.waitForEvent("requestfailed", (request) => request.url().endsWith("/logout")),
    page.reload(),
  ]);
  await expectSignInScreen(page);
  expect((await account.get("/api/account")).status).toBe(200);

  await page.unrouteAll();

  await expect.poll(async () => (await account.get("/api/account")).status).toBe(401);
});

test("a start with the server unreachable stays signed in", async ({ page, account, signIn }) => {
  await page.route("**/api/**", (route) => route.abort("internetdisconnected"));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await signIn();

  await expectHomeTab(page);
  await expect(await openTab(page, "Settings")).toContainText(account.email);
});

test("deleting the account says what goes, asks first, and ends at Sign in", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const readUsers = () => server.query("SELECT id FROM users WHERE id = $1", [account.user.id]);
  async function submitDeletion(password: string, answer: "حذف" | "إلغاء") {
    await getField(page, "كلمة المرور").fill(password);
    await getButton(page, "حذف الحساب نهائيًا").click();
    await page.getByRole("alertdialog").getByRole("button", { name: answer }).click();
  }
  await signIn();
  const screen = await openTab(page, "Settings");
  await getButton(page, "حذف الحساب").click();
  await expect(screen).toContainText("الأوضاع والجداول والمؤقّتات");

  await submitDeletion(account.password, "إلغاء");
  await submitDeletion("wrong-password", "حذف");
  await expect(screen.getByRole("alert")).toHaveText("كلمة المرور غير صحيحة.");
  expect(await readUsers()).toHaveLength(1);

  await submitDeletion(account.password, "حذف");
  await expect(getActiveScreen(page)).toContainText("تم حذف حسابك");
  await expectSignInScreen(page);
  await expect(screen).not.toContainText(EXPIRY_NOTE);
  expect(await readUsers()).toEqual([]);
});
