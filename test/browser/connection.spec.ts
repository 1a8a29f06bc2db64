import { MINUTE_MS } from "@qabas/contract";
import { pairStrip, requireSuccess } from "../support/index.ts";
import { expectSignInScreen } from "./support/account-flows.ts";
import { expect, getActiveScreen, test } from "./support/fixtures.ts";
import { proxySocket, SNAPSHOT_PACKET } from "./support/socket-proxy.ts";
import { getStripCards, getToggle, openStrip, restartApp, setVisibility } from "./support/switching.ts";

test("acceptance check 11: a start in airplane mode shows the banner, ages and disabled toggles", async ({
  page,
  context,
  account,
  signIn,
}) => {
  const { device } = await pairStrip(account, { relays: [true] });
  await signIn();
  await expect(getStripCards(page)).toContainText("متصل");

  // A phone has the app's own files without a network. Chromium does not count a page served this way as local.
  await context.grantPermissions(["local-network-access"]);
  await context.route(
    ({ pathname }) => pathname === "/" || /\.(js|ttf|ico|png)$/.test(pathname),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await expect(page.getByTestId("connection-banner")).toContainText("لا يوجد اتصال بالإنترنت");
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS + 10_000);
  await restartApp(page);

  await expect(page.getByTestId("connection-banner")).toContainText("لا يوجد اتصال بالإنترنت");
  await expect(getStripCards(page)).toContainText("يعمل 1 من 4");
  await expect(getStripCards(page)).toContainText("قبل 5 دقائق");
  await openStrip(page);
  await expect(getActiveScreen(page).getByRole("switch", { disabled: true })).toHaveCount(4);

  await getToggle(page, "منفذ 1").click({ force: true });
  await context.setOffline(false);
  await getToggle(page, "منفذ 2").click();
  await expect(getToggle(page, "منفذ 2")).toBeChecked();
  expect(device.relays, "the press made offline was not queued").toEqual([true, true, false, false]);
});

test("changes made while the socket is down, and after it returns, both appear", async ({ page, account, signIn }) => {
  const { device } = await pairStrip(account);
  const socket = await proxySocket(page);
  await signIn();
  await openStrip(page);

  await socket.cutConnection();
  await expect(page.getByTestId("connection-banner")).toContainText("تعذّر الاتصال بالخادم");
  device.pressButton(0);
  socket.restoreConnection();
  await expect(getToggle(page, "منفذ 1")).toBeChecked();

  device.pressButton(1);
  await expect(getToggle(page, "منفذ 2")).toBeChecked();
});

test("after 10 minutes in the background, ages show and toggles wait for the snapshot", async ({
  page,
  account,
  signIn,
}) => {
  await pairStrip(account);
  const socket = await proxySocket(page);
  await signIn();
  await openStrip(page);

  await setVisibility(page, "hidden");
  socket.holdPackets(SNAPSHOT_PACKET);
  await page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS + 10_000);
  await setVisibility(page, "visible");
  await expect(getActiveScreen(page)).toContainText("آخر تحديث قبل 10 دقائق");
  await expect.poll(socket.getHeldCount).toBe(1);
  await expect(getToggle(page, "منفذ 1")).toBeDisabled();

  socket.releasePackets();
  await expect(getToggle(page, "منفذ 1")).toBeEnabled();
});

test("a strip deleted while the phone is offline leaves its Home, modes and cache", async ({
  page,
  context,
  account,
  signIn,
}) => {
  await pairStrip(account, { name: "الباقي" });
  const deleted = await pairStrip(account, { name: "المحذوف" });
  const entries = [{ stripId: deleted.id, outletIndex: 0, state: "off" }];
  await requireSuccess(account.post("/api/modes", { name: "النوم", entries }));
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn();
  await expect(page.getByRole("button", { name: "تشغيل الوضع النوم" })).toBeVisible();
  await setVisibility(page, "hidden");
  expect(await readStorage()).toContain(deleted.id);

  await context.setOffline(true);
  await expect(page.getByTestId("connection-banner")).toBeVisible();
  await requireSuccess(account.delete(`/api/strips/${deleted.id}`));
  await context.setOffline(false);

  await expect(getStripCards(page)).toHaveText([/الباقي/]);
  await expect(page.getByRole("button", { name: "تشغيل الوضع النوم" })).toBeHidden();
  await setVisibility(page, "hidden");
  expect(await readStorage()).not.toContain(deleted.id);
});

test("a cache of the wrong shape is discarded", async ({ page, account, signIn }) => {
  await pairStrip(account);
  await signIn();
  await expect(getStripCards(page)).toBeVisible();

  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith("qabas.cache.")) localStorage.setItem(key, "{}");
  });
  await restartApp(page);
  await expect(getStripCards(page)).toContainText("متصل");
});

test("toggles work while the reachability probe fails", async ({ page, account, signIn }) => {
  await pairStrip(account);
  await page.route("**/health", (route) => (route.request().method() === "HEAD" ? route.abort() : route.continue()));
  await Promise.all([page.waitForEvent("requestfailed", (request) => request.method() === "HEAD"), signIn()]);
  await openStrip(page);

  await getToggle(page, "منفذ 1").click();
  await expect(getToggle(page, "منفذ 1")).toBeChecked();
  await expect(page.getByTestId("connection-banner")).toBeHidden();
});

for (const skewMinutes of [5, -5]) {
  test(`a phone clock ${skewMinutes} minutes off affects neither commands nor ages`, async ({
    page,
    context,
    server,
    account,
    signIn,
  }) => {
    await pairStrip(account);
    await page.clock.setSystemTime(server.clock.now() + skewMinutes * MINUTE_MS);
    await signIn();
    await openStrip(page);

    await getToggle(page, "منفذ 1").click();
    await expect(getToggle(page, "منفذ 1")).toBeChecked();
    await context.setOffline(true);
    await expect(getActiveScreen(page)).toContainText("آخر تحديث قبل لحظات");
  });
}

test("a session that the server ends leads to Sign in, and leaves no cache", async ({ page, account, signIn }) => {
  const strip = await pairStrip(account);
  await signIn();
  await expect(getStripCards(page)).toBeVisible();
  await setVisibility(page, "hidden");

  await requireSuccess(account.post("/api/auth/logout"));
  await expectSignInScreen(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(strip.id);
});

test("a command answered with 401 leads to Sign in", async ({ page, account, signIn }) => {
  const { device } = await pairStrip(account);
  await signIn();
  await openStrip(page);
  await page.route("**/api/commands", (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer expired" } }),
  );

  await getToggle(page, "منفذ 1").click();
  await expectSignInScreen(page);
  await expect(page.getByTestId("toast")).toBeHidden();
  expect(device.commandLog).toEqual([]);
});
