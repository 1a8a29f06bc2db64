import { TIMINGS } from "@qabas/contract";
import { pairStrip } from "../support/index.ts";
import { expect, getActiveScreen, openTab, test } from "./support/fixtures.ts";
import { proxySocket, SNAPSHOT_PACKET } from "./support/socket-proxy.ts";
import {
  getOutletRow,
  getSpinner,
  getToggle,
  openStrip,
  pairNamedStrip,
  returnToForeground,
} from "./support/switching.ts";

test("acceptance check 1: a new account sees the empty state with an Add Strip button", async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByText("لا توجد مشتركات كهربائية بعد")).toBeVisible();
  await expect(page.getByRole("button", { name: "إضافة مشترك كهربائي" })).toBeVisible();
});

test("acceptance check 3: a toggle spins, turns on at the ack, and is still on when reopened", async ({
  page,
  account,
  signIn,
}) => {
  const { device } = await pairStrip(account);
  await signIn();
  await openStrip(page);

  device.setFaults({ dropAcks: true });
  await getToggle(page, "منفذ 2").click();
  await expect(getSpinner(page, "منفذ 2")).toBeVisible();
  await expect(getToggle(page, "منفذ 2")).not.toBeChecked();
  device.setFaults({ dropAcks: false });

  await expect(getToggle(page, "منفذ 2")).toBeChecked({ timeout: TIMINGS.commandTimeoutMs });
  expect(device.relays).toEqual([false, true, false, false]);
  await expect(page.locator("#announcements")).toContainText("تم تشغيل المنفذ");
  await getActiveScreen(page).getByRole("button", { name: "رجوع" }).click();
  await openStrip(page);
  await expect(getToggle(page, "منفذ 2")).toBeChecked();
});

test("acceptance check 4: without an ack the outlet reverts after 10 s, with a timeout toast", async ({
  page,
  account,
  signIn,
}) => {
  const { device } = await pairStrip(account);
  device.setFaults({ dropAcks: true });
  await signIn();
  await openStrip(page);

  const pressedAtMs = Date.now();
  await getToggle(page, "منفذ 1").click();
  await expect(getSpinner(page, "منفذ 1")).toBeVisible();

  await expect(page.getByTestId("toast")).toContainText("انتهت المهلة", { timeout: 2 * TIMINGS.commandTimeoutMs });
  expect(Date.now() - pressedAtMs).toBeGreaterThan(0.9 * TIMINGS.commandTimeoutMs);
  await expect(getSpinner(page, "منفذ 1")).toBeHidden();
  await expect(getToggle(page, "منفذ 1")).not.toBeChecked();
});

test("a strip that switches but loses every ack times out, and then shows its reported state", async ({
  page,
  server,
  account,
  signIn,
}) => {
  const { device } = await pairStrip(account, { loads: [60] });
  device.setFaults({ loseAcks: true });
  await signIn();
  await openStrip(page);

  await getToggle(page, "منفذ 1").click();
  // The strip's total proves that the report has arrived.
  await expect(getActiveScreen(page)).toContainText("60.0");
  await expect(getSpinner(page, "منفذ 1")).toBeVisible();
  await expect(getToggle(page, "منفذ 1")).not.toBeChecked();

  await server.clock.advance(TIMINGS.commandTimeoutMs);
  await expect(page.getByTestId("toast")).toContainText("انتهت المهلة");
  await expect(getToggle(page, "منفذ 1")).toBeChecked();
});

test("a refused command fails at once, and Retry sends a new one", async ({ page, account, signIn }) => {
  const { device } = await pairStrip(account);
  device.setFaults({ refuseCommands: true });
  await signIn();
  await openStrip(page);

  await getToggle(page, "منفذ 1").click();
  await expect(page.getByTestId("toast")).toContainText("رفض المشترك تشغيل المنفذ");
  await expect(getToggle(page, "منفذ 1")).not.toBeChecked();

  device.setFaults({ refuseCommands: false });
  await page.getByTestId("toast").getByRole("button", { name: "أعد المحاولة" }).click();
  await expect(getToggle(page, "منفذ 1")).toBeChecked();
  expect(new Set(device.commandLog.map((command) => command.cmdId)).size).toBe(2);
});

test("a snapshot taken before an ack does not undo it", async ({ page, account, signIn }) => {
  const strip = await pairStrip(account);
  const socket = await proxySocket(page);
  await signIn();
  await openStrip(page);

  socket.holdPackets(SNAPSHOT_PACKET);
  await account.patch(`/api/strips/${strip.id}`, { name: "الاسم الجديد" });
  await expect.poll(socket.getHeldCount).toBe(1);
  await getToggle(page, "منفذ 1").click();
  await expect(getToggle(page, "منفذ 1")).toBeChecked();

  socket.releasePackets();
  await expect(page.getByRole("heading", { name: "الاسم الجديد" })).toBeVisible();
  expect(await getToggle(page, "منفذ 1").isChecked()).toBe(true);
});

test("a second phone shows the spinner, then off and 0.0 W", async ({ page, secondPhone, account, signIn }) => {
  // The second phone is already open, so it must also subscribe to the new strip.
  const { device } = await pairStrip(account, { relays: [true], loads: [60] });
  await signIn();
  await Promise.all([openStrip(page), openStrip(secondPhone)]);

  device.setFaults({ dropAcks: true });
  await getToggle(page, "منفذ 1").click();
  await expect(getSpinner(secondPhone, "منفذ 1")).toBeVisible();
  await expect(getToggle(secondPhone, "منفذ 1")).toBeChecked();
  device.setFaults({ dropAcks: false });

  await expect(getToggle(secondPhone, "منفذ 1")).not.toBeChecked();
  await expect(getOutletRow(secondPhone, "منفذ 1")).toContainText(/\b0\.0\sW/);
});

test("a command whose answer and events are lost is unknown, until its outcome can be read", async ({
  page,
  account,
  signIn,
}) => {
  const { device } = await pairStrip(account);
  const socket = await proxySocket(page);
  await page.clock.install();
  await signIn();
  await openStrip(page);
  await page.route("**/api/commands/*", (route) => route.abort());
  await page.route("**/api/commands", async (route) => {
    await socket.cutConnection();
    await route.fetch();
    await route.abort();
  });

  await getToggle(page, "منفذ 1").click();
  await expect.poll(() => device.relays[0]).toBe(true);
  await expect(getSpinner(page, "منفذ 1")).toBeVisible();
  await page.clock.fastForward(TIMINGS.commandTimeoutMs);
  await expect(page.getByTestId("toast")).toContainText("انقطع الاتصال قبل تأكيد");
  await expect(getSpinner(page, "منفذ 1")).toBeHidden();

  await page.unroute("**/api/commands/*");
  socket.restoreConnection();
  await returnToForeground(page);
  await expect(page.getByTestId("toast")).toContainText("تم تشغيل المنفذ");
  await expect(getToggle(page, "منفذ 1")).toBeChecked();
});

test("an ack missed during a short disconnect ends the spinner without waiting for the deadline", async ({
  page,
  account,
  signIn,
}) => {
  await pairStrip(account);
  const socket = await proxySocket(page);
  await signIn();
  await openStrip(page);

  socket.holdPackets(/^42\["ack"/);
  await getToggle(page, "منفذ 1").click();
  await expect.poll(socket.getHeldCount).toBe(1);
  await returnToForeground(page);

  await expect(getToggle(page, "منفذ 1")).toBeChecked({ timeout: 0.8 * TIMINGS.commandTimeoutMs });
});

test("a request that arrives after its deadline switches nothing", async ({ page, server, account, signIn }) => {
  const { device } = await pairStrip(account);
  await signIn();
  await openStrip(page);
  await page.route("**/api/commands", async (route) => {
    await server.clock.advance(TIMINGS.commandTimeoutMs);
    await route.continue();
  });

  await getToggle(page, "منفذ 1").click();
  await expect(page.getByTestId("toast")).toContainText("وصل الطلب متأخرًا");
  expect(device.commandLog).toEqual([]);
});

test("a Latin name and a reading keep their order in right-to-left text", async ({ page, account, signIn }) => {
  const { device } = await pairNamedStrip(account, { relays: [true], loads: [12.4] }, [{ name: "TV 2" }]);
  device.setFaults({ refuseCommands: true });
  await signIn();
  await openStrip(page);
  await getToggle(page, "TV 2").click();

  // Runs in the page: the parts of an element's text, as drawn from left to right.
  function sortByPosition(element: Element, parts: string[]) {
    const getLeft = (part: string) => {
      const range = document.createRange();
      const start = element.textContent.indexOf(part);
      range.setStart(element.firstChild!, start);
      range.setEnd(element.firstChild!, start + part.length);
      return range.getBoundingClientRect().left;
    };
    return parts.sort((first, second) => getLeft(first) - getLeft(second));
  }
  const toast = page.getByTestId("toast").getByText("رفض");
  expect(await toast.evaluate(sortByPosition, ["رفض", "TV", "2"])).toEqual(["TV", "2", "رفض"]);
  const subtitle = getActiveScreen(page).getByText("متصل");
  expect(await subtitle.evaluate(sortByPosition, ["متصل", "12.4", "W"])).toEqual(["12.4", "W", "متصل"]);
});

test("a favourite shows its spinner before the frame after the tap", async ({ page, account, signIn }) => {
  const { device } = await pairNamedStrip(account, {}, [{ name: "المصباح", favourite: true }]);
  device.setFaults({ dropAcks: true });
  await signIn();
  await openTab(page, "Favourites");
  await expect(getToggle(page, "المصباح")).toBeEnabled();

  const hasSpinner = await getToggle(page, "المصباح").evaluate(async (tile: HTMLElement) => {
    tile.click();
    await new Promise(requestAnimationFrame);
    return tile.querySelector("[role=progressbar]") !== null;
  });
  expect(hasSpinner).toBe(true);
});
