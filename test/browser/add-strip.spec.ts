import { pairStrip, registerAccount } from "../support/index.ts";
import { getButton, getField } from "./support/account-flows.ts";
import { expect, getActiveScreen, test } from "./support/fixtures.ts";
import {
  enterNewLocation,
  OFFICE_WIFI,
  openAddStrip,
  submitSerial,
  submitStripName,
  submitWifi,
} from "./support/pairing-flows.ts";

test("another account's serial is refused, with a way back to the first step", async ({ page, server, signIn }) => {
  const { serial } = await pairStrip(await registerAccount(server));
  await signIn();
  await openAddStrip(page);
  await submitSerial(page, serial);
  await submitWifi(page);
  await expect(getActiveScreen(page).getByRole("alert")).toContainText("المشترك مسجّل في حساب آخر");
  await getButton(page, "البدء من جديد").click();
  await expect(getField(page, "الرقم التسلسلي")).toBeVisible();
});

test("a strip that is not found within 90 s can still be added when it connects late", async ({
  page,
  server,
  signIn,
}) => {
  const device = server.addStrip();
  device.setFaults({ loseWifi: true });
  await page.clock.install();
  await signIn();
  await openAddStrip(page);
  await submitSerial(page, device.serial);
  await submitWifi(page);
  const screen = getActiveScreen(page);
  await expect(screen.getByRole("timer")).toContainText(/1:\d\d/);

  await page.clock.fastForward(90_000);
  await expect(screen.getByRole("alert")).toContainText("لم نعثر على المشترك خلال 90 ثانية");
  device.setFaults({ loseWifi: false });
  await getButton(page, "مواصلة الانتظار").click();
  await expect(getField(page, "اسم المشترك")).toBeVisible();
});

test("cancelling and going back keep what was typed", async ({ page, server, signIn }) => {
  const device = server.addStrip();
  device.setFaults({ loseWifi: true });
  await signIn();
  await openAddStrip(page);
  await submitSerial(page, device.serial);
  await submitWifi(page);
  await getButton(page, "إلغاء").click();
  await expect(getField(page, "كلمة مرور الشبكة")).toHaveValue(OFFICE_WIFI.password);
  await getButton(page, "رجوع").click();
  await expect(getField(page, "الرقم التسلسلي")).toHaveValue(device.serial);
});

test("add another reuses the Wi-Fi details and the location, from memory alone", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const [firstDevice, secondDevice] = [server.addStrip(), server.addStrip()];
  const serverRequests: string[] = [];
  page.on("request", (request) => {
    if (!request.url().includes("/workbench/hotspots/")) serverRequests.push(request.url() + request.postData());
  });
  await signIn();
  await openAddStrip(page);
  await submitSerial(page, firstDevice.serial);
  await submitWifi(page);
  await enterNewLocation(page, "الطابق الأول");
  await getActiveScreen(page).getByRole("switch", { name: "إضافة مشترك آخر" }).click();
  await submitStripName(page, "مكتب 1");

  await submitSerial(page, secondDevice.serial);
  await getButton(page, "توصيل المشترك").click();
  await getActiveScreen(page).getByRole("switch", { name: "إضافة مشترك آخر", checked: true }).click();
  await submitStripName(page, "مكتب 2");
  await expect(getActiveScreen(page).getByRole("heading", { name: "مكتب 2" })).toBeVisible();

  expect(secondDevice.wifi).toEqual(OFFICE_WIFI);
  const [{ id: locationId }] = (await account.get("/api/locations")).body;
  expect((await account.get("/api/strips")).body).toMatchObject([{ locationId }, { locationId }]);
  const storage = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect([storage, ...serverRequests].join()).not.toContain(OFFICE_WIFI.password);
});

test("a strip is added with the gateway settings that the app shows, typed in 5 minutes", async ({
  page,
  server,
  signIn,
}) => {
  const device = server.addStrip({ protocol: "tasmota" });
  await page.clock.install();
  await signIn();
  await openAddStrip(page);
  await getButton(page, "مشترك من نوع Tasmota").click();
  await getButton(page, "المشترك متصل بالواي فاي من قبل؟").click();

  const screen = getActiveScreen(page);
  const readField = (name: string) =>
    screen.getByRole("group", { name, exact: true }).getByTestId("detail-value").innerText();
  const login = {
    url: `mqtt://${await readField("Host")}:${await readField("Port")}`,
    username: await readField("User"),
    password: await readField("Password"),
    topic: await readField("Topic"),
  };
  await page.clock.fastForward("05:00");
  await expect(screen.getByRole("timer")).toBeVisible();
  device.connect(login);
  await submitStripName(page, "المخزن");
  await expect(screen.getByTestId("outlet-row")).toHaveCount(4);
});

test("adding one's own strip again skips naming and opens it", async ({ page, account, signIn }) => {
  const strip = await pairStrip(account, { name: "الواجهة" });
  strip.device.isHotspotOpen = true;
  await signIn();
  await openAddStrip(page);
  await submitSerial(page, strip.serial);
  await submitWifi(page);
  await expect(getActiveScreen(page).getByRole("heading", { name: "الواجهة" })).toBeVisible();
});

const FAMILIES = [
  { protocol: "tasmota", label: "Tasmota", metersOutlets: false },
  { protocol: "shelly", label: "Shelly", metersOutlets: true },
] as const;

for (const { protocol, label, metersOutlets } of FAMILIES) {
  test(`a ${label} strip pairs, switches and meters`, async ({ page, server, signIn }) => {
    const device = server.addStrip({ protocol, loads: [10, 60], reportIntervalMs: 500 });
    await signIn();
    await openAddStrip(page);
    await getButton(page, `مشترك من نوع ${label}`).click();
    await getField(page, "اسم شبكة المشترك (اختياري)").press("Enter");
    await submitWifi(page);
    await submitStripName(page, "الورشة");

    const screen = getActiveScreen(page);
    const toggle = screen.getByRole("switch", { name: "منفذ 2" });
    await toggle.click();
    await expect(toggle).toBeChecked();
    expect(device.relays).toEqual([false, true, false, false]);
    await expect(screen).toContainText("60.0 W");
    await expect(screen.getByTestId("outlet-row").filter({ hasText: "60.0 W" })).toHaveCount(metersOutlets ? 1 : 0);
  });
}
