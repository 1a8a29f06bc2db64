import type { PushMessage } from "@qabas/contract";
import { AppState, Platform } from "react-native";
import { create } from "zustand";
import { openAlertTarget } from "../navigation/open-alert-target";
import type { PushPermission } from "../services/push-service";
import { getServices } from "../services/services";
import { showToast } from "../ui/toast";
import { useConnectionStore } from "./connection-store";
import { useSessionStore } from "./session-store";
import { useStripsStore } from "./strips-store";

interface PushState {
  /** `undefined` until the system has answered. */
  permission: PushPermission | undefined;
  /** Whether the server holds this phone's push token for the current session. */
  isTokenRegistered: boolean;
}

export const usePushStore = create<PushState>(() => ({ permission: undefined, isTokenRegistered: false }));

export async function refreshPushPermission(): Promise<PushPermission> {
  const permission = await getServices().push.getPermission();
  usePushStore.setState({ permission });
  return permission;
}

/** Shows the system's prompt, unless the user has already decided. */
export async function requestPushPermission(): Promise<void> {
  if ((await refreshPushPermission()) !== "undetermined") return;
  usePushStore.setState({ permission: await getServices().push.requestPermission() });
}

/** Runs whatever the permission, because it also takes the token away from this phone's previous session. */
async function registerToken(): Promise<void> {
  const { push } = getServices();
  try {
    const token = await push.getToken();
    if (!token) return;
    await push.register(token);
    usePushStore.setState({ isTokenRegistered: true });
  } catch {
    // No network, or a build without APNs or FCM. Settings shows the state, and the next connection tries again.
  }
}

async function showMessage(message: PushMessage): Promise<void> {
  if ((await refreshPushPermission()) !== "granted") return;
  try {
    await getServices().push.showNotification(message);
  } catch {
    // Browsers on Android grant the permission, but let only a service worker show a notification.
    showToast({ message: `${message.title}\n${message.body}` });
  }
}

/** Asks once there is a strip to alert about. Browsers prompt only after a tap, which the Alerts tab offers. */
function requestPermissionAtFirstStrip(): () => void {
  return useStripsStore.subscribe(({ detailsById }, previous) => {
    if (Platform.OS !== "web" && detailsById?.size && !previous.detailsById?.size) void requestPushPermission();
  });
}

/** Shows the account's pushes until the returned function is called. */
export function startPush(): () => void {
  const { push } = getServices();
  void refreshPushPermission();
  // The user may have changed the permission in the system's settings.
  const appStateSubscription = AppState.addEventListener("change", (status) => {
    if (status === "active") void refreshPushPermission();
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    push.onMessage((message) => void showMessage(message)),
    push.onNotificationTap(openAlertTarget),
    requestPermissionAtFirstStrip(),
    // On every connection, since the platform may have replaced the token.
    useConnectionStore.subscribe(({ phase }, previous) => {
      if (phase === "live" && previous.phase !== "live") void registerToken();
    }),
  ];

  return () => {
    for (const stop of stopFunctions) stop();
    usePushStore.setState({ isTokenRegistered: false });
    // Android also unmounts the app when it destroys its activity, and unread notifications must outlast that.
    if (useSessionStore.getState().status === "signedOut") void push.dismissNotifications();
  };
}
