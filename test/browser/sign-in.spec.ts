import { randomUUID } from "node:crypto";
import { registerAccount } from "../support/index.ts";
import { waitForResetCode } from "../support/reset-code.ts";
import { expectHomeTab, getButton, getField, submitSignIn } from "./support/account-flows.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";

test("sign-in names a wrong password and a missing network inline, and keeps what was typed", async ({
  page,
  context,
  account,
}) => {
  await page.goto("/");
  const failure = getActiveScreen(page).getByRole("alert");

  await submitSignIn(page, { email: account.email, password: "wrong-password" });
  await expect(failure).toHaveText("البريد الإلكتروني أو كلمة المرور غير صحيحة.");

  await context.setOffline(true);
  await submitSignIn(page, { email: ` ${account.email.toUpperCase()}`, password: account.password });
  await expect(failure).toContainText("تحقّق من اتصالك بالإنترنت");

  await context.setOffline(false);
  await getField(page, "البريد الإلكتروني").press("Enter");
  await expect(getField(page, "كلمة المرور")).toBeFocused();
  await page.keyboard.press("Enter");
  await expectHomeTab(page);
});

test("registration shows each refusal beside its field, and stays signed in after a restart", async ({
  page,
  account,
}) => {
  await page.goto("/");
  await getButton(page, "إنشاء حساب").click();
  const failures = getActiveScreen(page).getByRole("alert");

  await getField(page, "الاسم (اختياري)").fill("محل الألبان");
  await getField(page, "البريد الإلكتروني").fill("shop@");
  await getField(page, "كلمة المرور").fill("short");
  await getButton(page, "إنشاء الحساب").click();
  await expect(failures).toHaveText(["اكتب بريدًا إلكترونيًا صحيحًا.", "اكتب 8 أحرف على الأقل."]);

  await getField(page, "البريد الإلكتروني").fill(account.email);
  await getField(page, "كلمة المرور").fill("long-password");
  await getButton(page, "إنشاء الحساب").click();
  await expect(failures).toContainText(["مسجّل من قبل"]);

  await getField(page, "البريد الإلكتروني").fill(`${randomUUID()}@qabas.test`);
  await getButton(page, "إنشاء الحساب").click();
  await expectHomeTab(page);

  await page.reload();
  await expect(await openTab(page, "Settings")).toContainText("محل الألبان");
});

test("a forgotten password is replaced with the latest mailed code", async ({ page, server, account }) => {
  const { email } = account;
  await page.goto("/");
  await getField(page, "البريد الإلكتروني").fill(email);
  await getButton(page, "نسيت كلمة المرور؟").click();
  await getButton(page, "إرسال الرمز").click();
  const firstCode = await waitForResetCode(server, email);
  await getButton(page, "إرسال رمز جديد").click();
  await expect(page.getByTestId("toast")).toContainText("استخدم آخر رمز");

  await getField(page, "الرمز").fill(firstCode);
  await getField(page, "كلمة المرور الجديدة").fill("new-password");
  await getButton(page, "تعيين كلمة المرور").click();
  await expect(getActiveScreen(page).getByRole("alert")).toContainText("الرمز غير صحيح");

  await getField(page, "الرمز").fill(await waitForResetCode(server, email, 1));
  await getButton(page, "تعيين كلمة المرور").click();
  await expectHomeTab(page);
  expect((await account.post("/api/auth/login", { email, password: "new-password" })).status).toBe(200);
});

test("platform sign-in creates an account that is deleted without a password", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "المتابعة بحساب جوجل").click();
  await expect(await openTab(page, "Settings")).toContainText("google@qabas.test");
  await expect(getButton(page, "تعيين كلمة مرور")).toBeVisible();

  await getButton(page, "حذف الحساب").click();
  await getButton(page, "حذف الحساب نهائيًا").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "حذف" }).click();
  await expect(getActiveScreen(page)).toContainText("تم حذف حسابك");
});

test("platform sign-in explains that its address belongs to a password account", async ({ page, server }) => {
  const account = await registerAccount(server, { email: "apple@qabas.test" });
  await page.goto("/");
  await getButton(page, "المتابعة بحساب آبل").click();

  await expect(getActiveScreen(page).getByRole("alert")).toContainText("سجّل الدخول بالطريقة التي أنشأته بها");
  await account.delete("/api/account", { password: account.password });
});

test("sign-in offers only what the server has", async ({ page }) => {
  await page.route("**/api/capabilities", (route) =>
    route.fulfill({ json: { passwordReset: false, appleSignIn: false, googleSignIn: true } }),
  );
  await page.goto("/");

  await expect(getButton(page, "المتابعة بحساب جوجل")).toBeVisible();
  await expect(getButton(page, "المتابعة بحساب آبل")).toBeHidden();
  await expect(getButton(page, "نسيت كلمة المرور؟")).toBeHidden();
});
