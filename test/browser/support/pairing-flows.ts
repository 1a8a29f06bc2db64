import type { Page } from "@playwright/test";
import { getButton, getField } from "./account-flows.ts";
import { getActiveScreen } from "./navigation.ts";

export const OFFICE_WIFI = { ssid: "شبكة المكتب", password: "wifi-secret-4471" };

export async function openAddStrip(page: Page): Promise<void> {
  await getButton(page, "إضافة مشترك كهربائي").first().click();
}

export async function submitSerial(page: Page, serial: string): Promise<void> {
  await getField(page, "الرقم التسلسلي").fill(serial);
  await getButton(page, "التالي").click();
}

export async function submitWifi(page: Page, wifi = OFFICE_WIFI): Promise<void> {
  await getField(page, "اسم شبكة الواي فاي").fill(wifi.ssid);
  await getField(page, "كلمة مرور الشبكة").fill(wifi.password);
  await getButton(page, "توصيل المشترك").click();
}

export async function enterNewLocation(page: Page, name: string): Promise<void> {
  await getActiveScreen(page).getByRole("radio", { name: "موقع جديد" }).click();
  await getField(page, "اسم الموقع الجديد").fill(name);
}

export async function submitStripName(page: Page, name: string): Promise<void> {
  await getField(page, "اسم المشترك").fill(name);
  await getButton(page, "حفظ").click();
}
