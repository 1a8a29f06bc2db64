import type { GatewayService } from "@qabas/app/src/services/gateway-service";
import { createPushService, type PushService } from "@qabas/app/src/services/push-service";
import type { PushMessage, PushToken } from "@qabas/contract";
import { TEST_NOTIFICATIONS_PATH } from "../push/test-notifications-path.ts";

const POLL_INTERVAL_MS = 2000;

/** Calls `handler` for each test notification that the workbench emits after the first poll. */
function watchTestNotifications(workbenchUrl: string, handler: (message: PushMessage) => void): () => void {
  let knownIds: string[] | undefined;

  async function pollWorkbench(): Promise<void> {
    const response = await fetch(workbenchUrl + TEST_NOTIFICATIONS_PATH);
    const messages = (await response.json()) as PushMessage[];
    for (const message of messages) if (knownIds?.includes(message.id) === false) handler(message);
    knownIds = messages.map((message) => message.id);
  }

  // A failed poll means that the dev server is unreachable, which the app already shows.
  const startPoll = (): void => void pollWorkbench().catch(() => undefined);
  startPoll();
  const timer = setInterval(startPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The production service, plus a token that needs no APNs or FCM and the workbench's test notifications. */
export function createLocalPushService(gateway: GatewayService, workbenchUrl: string): PushService {
  const service = createPushService(gateway);
  const token: PushToken = {
    token: `local-${Math.random().toString(36).slice(2)}`,
    platform: "android",
    appId: "local",
  };

  return {
    ...service,
    getToken: async () => token,
    onMessage(handler) {
      const stopFunctions = [service.onMessage(handler), watchTestNotifications(workbenchUrl, handler)];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
