import { randomUUID } from "node:crypto";
import type { AlertRule, Notification, Page, PushToken } from "@qabas/contract";
import { registerAccount, requireSuccess, waitUntil, type TestServer } from "./index.ts";

export function removeIsolates(text: string) {
  return text.replace(/[\u2066-\u2069]/g, "");
}

export function createPushToken(platform: PushToken["platform"] = "android"): PushToken {
  return { token: randomUUID(), platform, appId: "test.qabas" };
}

/** Makes an account with a registered push token, and the calls that alert tests share. */
export async function setUpAlertAccount(server: TestServer) {
  const account = await registerAccount(server);
  const pushToken = createPushToken();
  await requireSuccess(account.put("/api/push-token", pushToken));

  /** The whole history, newest first, without the isolates in its texts. */
  async function listAlerts(cursor?: string): Promise<Notification[]> {
    const page = await requireSuccess(
      account.get<Page<Notification>>(`/api/notifications${cursor ? `?cursor=${cursor}` : ""}`),
    );
    const items = page.items.map((item) => ({
      ...item,
      title: removeIsolates(item.title),
      body: removeIsolates(item.body),
    }));
    return page.nextCursor ? [...items, ...(await listAlerts(page.nextCursor))] : items;
  }

  return {
    account,
    pushToken,
    listAlerts,
    /** Runs the jobs until the history has at least `count` rows. */
    waitForAlerts: (count: number) =>
      waitUntil(`the history has ${count} rows`, async () => {
        await server.clock.advance(0);
        const alerts = await listAlerts();
        return alerts.length >= count ? alerts : null;
      }),
    /** What the local push sender received for this account's token, newest first. */
    listPushes: () =>
      server.localPush
        .listDeliveries()
        .filter(({ token }) => token === pushToken.token)
        .map(({ message }) => message),
    saveRules: (rules: object[], stripId?: string) =>
      requireSuccess(
        account.put<AlertRule[]>(stripId ? `/api/strips/${stripId}/alert-rules` : "/api/alert-rules", { rules }),
      ),
  };
}

/** Stores `count` unread rows for the strip, titled with their numbers from oldest to newest. */
export function insertNotifications(server: TestServer, strip: { id: string; userId: string }, count: number) {
  return server.query(
    `INSERT INTO notifications (id, user_id, strip_id, rule_type, severity, title, body, created_at, read)
     SELECT gen_random_uuid(), $1, $2, 'offline', 'warning', 'تنبيه ' || number, 'انقطع الاتصال.', $3, false
     FROM generate_series(1, $4) AS number`,
    [strip.userId, strip.id, new Date(server.clock.now()), count],
  );
}
