import type { PushMessage, PushToken } from "@qabas/contract";
import { notificationsApi } from "../api/notifications";
import type { GatewayService } from "./gateway-service";
import { createSystemNotifications } from "./push/system-notifications";

type Unsubscribe = () => void;

/** `undetermined` means that the system's prompt can still be shown; after `denied`, only its settings can help. */
export type PushPermission = "granted" | "undetermined" | "denied" | "unsupported";

/** The notification features of the operating system or the browser. */
export interface SystemNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** `null` where the platform has no push token. Rejects if the platform cannot issue one now. */
  getToken(): Promise<PushToken | null>;
  showNotification(message: PushMessage): Promise<void>;
  /** Includes the tap that launched the app. */
  onNotificationTap(handler: (stripId: string | null) => void): Unsubscribe;
  dismissNotifications(): Promise<void>;
}

export interface PushService extends SystemNotifications {
  /** Stores the token with the current session, so that a push relay can reach the closed app. */
  register(token: PushToken): Promise<void>;
  /** Pushes that reach the running app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export function createPushService(gateway: GatewayService): PushService {
  return {
    ...createSystemNotifications(),
    register: notificationsApi.registerPushToken,
    onMessage: (handler) => gateway.on("push", handler),
  };
}
