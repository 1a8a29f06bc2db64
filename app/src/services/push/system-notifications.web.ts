import type { PushPermission, SystemNotifications } from "../push-service";

async function getPermission(): Promise<PushPermission> {
  // Safari on iOS has no Notification API outside an installed web app.
  if (!("Notification" in window)) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** expo-notifications can neither show a notification nor issue a token in a browser. */
export function createSystemNotifications(): SystemNotifications {
  const shownNotifications = new Set<Notification>();
  const tapHandlers = new Set<(stripId: string | null) => void>();

  return {
    getPermission,
    async requestPermission() {
      await Notification.requestPermission();
      return getPermission();
    },
    getToken: async () => null,
    async showNotification({ id, title, body, stripId }) {
      const notification = new Notification(title, { body, tag: id, lang: "ar", dir: "rtl" });
      shownNotifications.add(notification);
      notification.onclose = () => shownNotifications.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        for (const handler of tapHandlers) handler(stripId);
      };
    },
    onNotificationTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
    async dismissNotifications() {
      for (const notification of shownNotifications) notification.close();
    },
  };
}
