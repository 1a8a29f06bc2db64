import { idSchema, PUSH_CHANNEL_ID, pushTokenSchema } from "@qabas/contract";
import { applicationId } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { t } from "../../text/i18n";
import type { PushPermission, SystemNotifications } from "../push-service";

/** Android 13 reports the status `denied` before the first prompt, and `granted: true` while notifications are off. */
function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

/** Android shows neither its permission prompt nor a notification until the channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, { name: t("alerts.title"), importance });
}

/** An app in the foreground receives a push over the socket and through the relay, under one identifier. */
function showEachNotificationOnce(): void {
  const shownIdentifiers = new Set<string>();
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isNew = !shownIdentifiers.has(request.identifier);
      shownIdentifiers.add(request.identifier);
      return { shouldShowBanner: isNew, shouldShowList: true, shouldPlaySound: isNew, shouldSetBadge: false };
    },
  });
}

export function createSystemNotifications(): SystemNotifications {
  showEachNotificationOnce();

  return {
    async getPermission() {
      return toPushPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await createChannel();
      const { data, type } = await Notifications.getDevicePushTokenAsync();
      return pushTokenSchema.parse({ token: data, platform: type, appId: applicationId });
    },
    async showNotification({ id, title, body, stripId }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { stripId }, sound: true },
        trigger: { channelId: PUSH_CHANNEL_ID },
      });
    },
    onNotificationTap(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        handler(idSchema.safeParse(notification.request.content.data?.stripId).data ?? null);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
