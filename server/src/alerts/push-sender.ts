import { unescape } from "node:querystring";
import { PUSH_CHANNEL_ID, type PushMessage, type PushToken } from "@qabas/contract";

/** Gorush's default `max_notification`. */
export const MAXIMUM_DELIVERY_COUNT = 100;
const DEFAULT_PUSH_PATH = "/api/push";
const REQUEST_TIMEOUT_MS = 5000;

export interface PushDelivery extends PushToken {
  message: PushMessage;
}

/** Reaches phones on which the app is closed. */
export interface PushSender {
  /** Takes 1 to `MAXIMUM_DELIVERY_COUNT` deliveries, and rejects if they should be sent again. */
  sendPushes(deliveries: PushDelivery[]): Promise<void>;
}

/**
 * expo-notifications reads an app's own data from the `body` key. `collapse_id` and `tag` become the
 * notification's identifier, so that a repeat of a push replaces it.
 */
function toGorushNotification({ token, platform, appId, message }: PushDelivery): object {
  const { id, title, body, stripId } = message;
  const common = { tokens: [token], title, message: body, priority: "high", sound: "default" };
  if (platform === "ios") {
    return { ...common, platform: 1, topic: appId, collapse_id: id, data: { body: { stripId } } };
  }
  return {
    ...common,
    platform: 2,
    android: { notification: { channel_id: PUSH_CHANNEL_ID, tag: id } },
    data: { tag: id, body: { stripId } },
  };
}

/** Posts to a Gorush relay. A user name and password in `relayUrl` are sent as HTTP Basic authentication. */
export function createRelayPushSender(relayUrl: string): PushSender {
  const { origin, pathname, search, username, password } = new URL(relayUrl);
  const endpoint = origin + (pathname === "/" ? DEFAULT_PUSH_PATH : pathname) + search;
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString("base64");
  const headers = { "Content-Type": "application/json", ...(username && { Authorization: `Basic ${credentials}` }) };

  return {
    async sendPushes(deliveries) {
      const response = await fetch(endpoint, {
        method: "POST",
        headers,
        body: JSON.stringify({ notifications: deliveries.map(toGorushNotification) }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`the push relay answered with status ${response.status}`);
    },
  };
}
