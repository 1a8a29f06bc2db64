import { MINUTE_MS, type AlertRule, type Notification, type Page } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { insertNotifications, setUpAlertAccount } from "../../support/alerts.ts";
import { connectPhone, pairStrip, registerAccount } from "../../support/index.ts";
import { startSuiteServer } from "../../support/suite.ts";

const server = await startSuiteServer();

describe("alert rules", () => {
  test("start with the offline and schedule rules on", async () => {
    const account = await registerAccount(server);
    expect((await account.get("/api/alert-rules")).body).toMatchObject([
      { userId: account.user.id, stripId: null, type: "offline", enabled: true },
      { type: "schedule", enabled: true },
      { type: "outletChange", enabled: false },
      { type: "overConsumption", enabled: false, thresholdW: null },
    ]);
  });

  test("store a threshold typed in Arabic-Indic digits as a number", async () => {
    const { saveRules } = await setUpAlertAccount(server);
    const rules = await saveRules([{ type: "overConsumption", enabled: true, thresholdW: "١٥٠٠" }]);
    expect(rules.at(-1)).toMatchObject({ type: "overConsumption", enabled: true, thresholdW: 1500 });
  });

  test("name the field of a missing threshold", async () => {
    const account = await registerAccount(server);
    const response = await account.put("/api/alert-rules", { rules: [{ type: "overConsumption", enabled: true }] });
    expect(response).toMatchObject({ status: 400, body: { error: { field: "rules.0.thresholdW" } } });
  });

  test("refuse a consumption rule for a strip without metering", async () => {
    const account = await registerAccount(server);
    const strip = await pairStrip(account, { supportsMetering: false });
    const rules = [{ type: "overConsumption", enabled: true, thresholdW: 100 }];
    const response = await account.put(`/api/strips/${strip.id}/alert-rules`, { rules });
    expect(response).toMatchObject({ status: 409, body: { error: { code: "not_supported" } } });
  });

  test("remove a strip's own rule when a save omits it", async () => {
    const { account, saveRules } = await setUpAlertAccount(server);
    const strip = await pairStrip(account);
    await saveRules([{ type: "offline", enabled: false }], strip.id);
    const rules = await saveRules([], strip.id);
    expect(rules.filter((rule) => rule.stripId === strip.id)).toEqual([]);
  });

  test("go with their strip", async () => {
    const { account, saveRules } = await setUpAlertAccount(server);
    const strip = await pairStrip(account);
    expect(await saveRules([{ type: "offline", enabled: false }], strip.id)).toHaveLength(5);
    await account.delete(`/api/strips/${strip.id}`);
    expect((await account.get<AlertRule[]>("/api/alert-rules")).body).toHaveLength(4);
  });

  test("tell the account's phones about a save", async () => {
    const { account, saveRules } = await setUpAlertAccount(server);
    const phone = await connectPhone(account);
    await saveRules([{ type: "offline", enabled: false }]);
    expect((await phone.waitForEvent("changed")).payload).toEqual({ resource: "alertRules" });
  });
});

describe("the alert history", () => {
  async function setUpHistory(count: number) {
    const alertAccount = await setUpAlertAccount(server);
    const { account } = alertAccount;
    const strip = await pairStrip(account);
    await insertNotifications(server, strip, count);
    return {
      ...alertAccount,
      strip,
      getPage: async (query = "") => (await account.get<Page<Notification>>(`/api/notifications?${query}`)).body,
      countUnread: async () => (await account.get<{ count: number }>("/api/notifications/unread-count")).body.count,
    };
  }

  test("pages newest first, without repeats when rows arrive between pages", async () => {
    const { strip, getPage } = await setUpHistory(35);
    const firstPage = await getPage();
    await insertNotifications(server, strip, 2);
    const secondPage = await getPage(`cursor=${firstPage.nextCursor}`);
    const titles = [...firstPage.items, ...secondPage.items].map((item) => item.title);
    expect(titles).toEqual(Array.from({ length: 35 }, (_, index) => `تنبيه ${35 - index}`));
    expect(secondPage.nextCursor).toBeNull();
  });

  test("refuses a malformed cursor", async () => {
    const account = await registerAccount(server);
    const response = await account.get("/api/notifications?cursor=99999999999999999999");
    expect(response).toMatchObject({ status: 400, body: { error: { field: "cursor" } } });
  });

  test("marks one row read", async () => {
    const { account, listAlerts } = await setUpHistory(2);
    await account.patch(`/api/notifications/${(await listAlerts())[1]!.id}`, { read: true });
    expect(await listAlerts()).toMatchObject([{ read: false }, { read: true }]);
  });

  test("leaves unread a row that arrived after the ones marked read", async () => {
    const { account, strip, listAlerts, countUnread } = await setUpHistory(3);
    const [newestSeen] = await listAlerts();
    await insertNotifications(server, strip, 1);
    await account.post("/api/notifications/read-all", { throughId: newestSeen!.id });
    expect(await countUnread()).toBe(1);
  });

  test("lists and marks the rows of one strip", async () => {
    const { account, getPage, countUnread } = await setUpHistory(3);
    const otherStrip = await pairStrip(account);
    await insertNotifications(server, otherStrip, 2);
    const { items } = await getPage(`stripId=${otherStrip.id}`);
    expect(items).toHaveLength(2);
    await account.post("/api/notifications/read-all", { throughId: items[0]!.id, stripId: otherStrip.id });
    expect(await countUnread()).toBe(3);
  });

  test("is closed to another account", async () => {
    const { strip, listAlerts } = await setUpHistory(1);
    const { id } = (await listAlerts())[0]!;
    const otherAccount = await registerAccount(server);
    expect((await otherAccount.get(`/api/notifications?stripId=${strip.id}`)).body).toMatchObject({ items: [] });
    expect((await otherAccount.patch(`/api/notifications/${id}`, { read: true })).status).toBe(404);
    expect((await otherAccount.post("/api/notifications/read-all", { throughId: id })).status).toBe(404);
  });

  test("outlasts a deleted strip", async () => {
    const { account, strip, listAlerts } = await setUpHistory(1);
    await account.delete(`/api/strips/${strip.id}`);
    expect(await listAlerts()).toMatchObject([{ stripId: null }]);
  });

  test("keeps a row for 90 days", async () => {
    const dayMs = 24 * 60 * MINUTE_MS;
    const { saveRules, listAlerts } = await setUpHistory(1);
    await saveRules([{ type: "offline", enabled: false }]);
    await server.clock.advance(89 * dayMs);
    expect(await listAlerts()).toHaveLength(1);
    await server.clock.advance(2 * dayMs);
    expect(await listAlerts()).toEqual([]);
  });
});
