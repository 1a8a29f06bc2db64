import { expect, type Locator, type Page } from "@playwright/test";
import { getActiveScreen, openTab } from "./navigation.ts";

export function getField(page: Page, label: string): Locator {
  return getActiveScreen(page).getByLabel(label, { exact: true });
}

export function getButton(page: Page, name: string): Locator {
  return getActiveScreen(page).getByRole("button", { name, exact: true });
}

export async function expectSignInScreen(page: Page): Promise<void> {
  await expect(getButton(page, "تسجيل الدخول")).toBeVisible();
}

export async function expectHomeTab(page: Page): Promise<void> {
  await expect(page.getByRole("tab", { name: "الرئيسية", selected: true })).toBeVisible();
}

export async function submitSignIn(page: Page, credentials: { email: string; password: string }): Promise<void> {
  await getField(page, "البريد الإلكتروني").fill(credentials.email);
  await getField(page, "كلمة المرور").fill(credentials.password);
  await getButton(page, "تسجيل الدخول").click();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await getButton(page, "تسجيل الخروج").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "تسجيل الخروج" }).click();
  await expectSignInScreen(page);
}
