import { TIMINGS } from "@qabas/contract";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { expect, getActiveScreen, test } from "./support/fixtures.ts";
import {
  confirmAllOff,
  createLocationId,
  getOutletRow,
  getStripCards,
  getToggle,
  openStrip,
  pairNamedStrip,
  pressLocationAllOff,
  setVisibility,
} from "./support/switching.ts";

const ALL_ON = [true, true, true, true];

test("home: Sleep never cuts the router, after a power cut too", async ({ page, account, signIn }) => {
  const { id, outlets, device } = await pairStrip(account, { relays: ALL_ON });
  const entries = outlets.map(({ index }) => ({ stripId: id, outletIndex: index, state: "off" }));
  await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
  await signIn();
  await openStrip(page);

  const sheet = page.getByRole("dialog");
  await page.getByRole("button", { name: "تعديل المنفذ منفذ 1" }).click();
  await sheet.getByLabel("اسم المنفذ").fill("الراوتر");
  await sheet.getByRole("radio", { name: "راوتر" }).click();
  await expect(sheet.getByRole("switch", { name: "محمي" })).toBeChecked();
  await sheet.getByRole("button", { name: "حفظ" }).click();
  await expect(getOutletRow(page, "الراوتر")).toContainText("محمي");

  device.cutPower();
  device.restorePower("lastState");
  await getActiveScreen(page).getByRole("button", { name: "رجوع" }).click();
  await page.getByRole("button", { name: "تشغيل الوضع النوم" }).click();

  await expect(sheet).toContainText("تم تطبيق 3 من 3");
  await expect(sheet.getByTestId("run-entry").first()).toContainText(/الراوتر.*محمي/);
  expect(device.relays).toEqual([true, false, false, false]);
});

test("office: among forty strips, find one outlet and turn off one floor", async ({ page, account, signIn }) => {
  const floorIds: string[] = [];
  for (const name of ["الطابق الأول", "الطابق الثاني", "الطابق الثالث"])
    floorIds.push(await createLocationId(account, name));
  const strips = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      pairStrip(account, { name: `مكتب ${index + 1}`, locationId: floorIds[index % 3], relays: ALL_ON }),
    ),
  );
  const printerStrip = strips[38]!;
  await requireSuccess(account.patch(`/api/strips/${printerStrip.id}/outlets/2`, { name: "طابعة الإدارة 2" }));
  await signIn();

  await page.getByRole("searchbox").fill("طابعه الاداره ٢");
  await getToggle(page, "طابعة الإدارة 2").click();
  await expect(getToggle(page, "طابعة الإدارة 2")).not.toBeChecked();
  expect(printerStrip.device.relays).toEqual([true, true, false, true]);

  await page.getByRole("button", { name: "مسح البحث" }).click();
  await page.getByRole("button", { name: "الطابق الأول", expanded: true }).click();
  const dialog = await pressLocationAllOff(page, "الطابق الثاني");
  await expect(dialog).toContainText("سيُطفأ 52 منفذًا");
  await confirmAllOff(dialog);

  await expect(page.getByRole("dialog")).toContainText("تم تطبيق 52 من 52");
  const offLocationIds = strips.filter(({ device }) => !device.relays.includes(true)).map((strip) => strip.locationId);
  expect(offLocationIds).toEqual(Array(13).fill(floorIds[1]));
});

test("shops: close up, lose signal, and still learn which outlet stayed on", async ({
  page,
  context,
  server,
  account,
  signIn,
}) => {
  const shops = [];
  for (const [name, timeZone] of [
    ["فرع دبي", "Asia/Dubai"],
    ["فرع جدة", "Asia/Riyadh"],
    ["فرع الرياض", "Asia/Riyadh"],
  ] as const) {
    const options = { name: "الصالة", locationId: await createLocationId(account, name), timeZone, relays: ALL_ON };
    shops.push(await pairNamedStrip(account, options, [{ name: "الثلاجة", protected: true }]));
  }
  const { locationId, timeZone, device } = shops[0]!;
  const kitchenOptions = { name: "المطبخ", locationId, timeZone, outletCount: 1, relays: [true] };
  const kitchen = await pairNamedStrip(account, kitchenOptions, [{ name: "السخان" }]);
  kitchen.device.setFaults({ dropAcks: true });
  await signIn();

  // The request reaches the server, and the signal is lost before its answer.
  await page.route("**/all-off", async (route) => {
    await context.setOffline(true);
    await expect(page.getByTestId("connection-banner")).toBeVisible();
    await route.fetch();
    await route.abort();
  });
  await confirmAllOff(await pressLocationAllOff(page, "فرع دبي"));
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText("النتيجة غير معروفة بعد");

  await setVisibility(page, "hidden");
  await page.goto("about:blank");
  await expect.poll(() => device.relays).toEqual([true, false, false, false]);
  await expect.poll(async () => (await account.get("/api/runs")).body).toMatchObject([{ applied: 3 }]);
  await server.clock.advance(TIMINGS.commandTimeoutMs);
  await context.setOffline(false);
  await page.goto("/");

  await expect(page.getByTestId("run-summary")).toContainText(/تم تطبيق 3 من 4.*لم يتأكد.*السخان.*المطبخ/);
  await page.getByTestId("run-summary").click();
  await expect(sheet.getByTestId("run-entry").first()).toContainText(/السخان.*انتهت المهلة.*المطبخ.*آخر حالة: يعمل/);

  kitchen.device.setFaults({ dropAcks: false });
  await sheet.getByRole("button", { name: "أعد المحاولة للباقي" }).click();
  await expect(sheet).toContainText("تم تطبيق 4 من 4");
  expect(kitchen.device.relays).toEqual([false]);
  expect(shops.slice(1).map((shop) => shop.device.relays)).toEqual([ALL_ON, ALL_ON]);
});

test("an All off that never reached the server is reported as not carried out", async ({ page, account, signIn }) => {
  const { device } = await pairStrip(account, { relays: ALL_ON });
  await page.clock.install();
  await signIn();
  await openStrip(page);
  await page.route("**/all-off", (route) => route.abort(), { times: 1 });

  await getActiveScreen(page).getByRole("button", { name: "إطفاء الكل" }).click();
  await expect(page.getByRole("dialog")).toContainText("النتيجة غير معروفة بعد");
  await page.clock.fastForward(TIMINGS.commandTimeoutMs);

  await expect(page.getByRole("dialog")).toContainText("لم يصل الطلب إلى الخادم");
  expect(device.commandLog).toEqual([]);
});

test("a report after an acked All off is shown as it is", async ({ page, account, signIn }) => {
  const { device } = await pairStrip(account, { relays: ALL_ON });
  await signIn();
  await openStrip(page);
  await getActiveScreen(page).getByRole("button", { name: "إطفاء الكل" }).click();
  await expect(page.getByRole("dialog")).toContainText("تم تطبيق 4 من 4");

  for (const outletIndex of [0, 1, 2]) device.pressButton(outletIndex);
  await page.getByRole("dialog").getByRole("button", { name: "تم", exact: true }).click();
  await expect(getActiveScreen(page).getByRole("switch", { checked: true })).toHaveCount(3);
});

test("the offline filter finds a silent strip, whose controls are disabled", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const onlineStrips = await Promise.all(Array.from({ length: 5 }, () => pairStrip(account)));
  (await pairStrip(account, { name: "المخزن" })).device.cutPower();
  await server.advanceWithReports(3 * 60_000, onlineStrips);
  await signIn();

  await page.getByRole("checkbox", { name: "غير المتصلة" }).click();
  await expect(getStripCards(page)).toHaveText([/المخزن.*غير متصل منذ/]);
  await openStrip(page);
  await expect(getActiveScreen(page).getByRole("switch", { disabled: true })).toHaveCount(4);
  await expect(getActiveScreen(page).getByRole("button", { name: "إطفاء الكل" })).toBeDisabled();
});
