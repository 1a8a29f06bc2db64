import type { Notification, NotificationFilter } from "@qabas/contract";
import { notificationsApi } from "../api/notifications";
import { describeError } from "../text/error-text";
import { showToast } from "../ui/toast";
import { createPagedResourceStore } from "./paged-resource-store";
import { createResourceStore, reloadResources } from "./resource-store";

const historyStore = createPagedResourceStore<Notification, NotificationFilter>({
  loadPage: notificationsApi.listNotifications,
  reloadOn: ["notifications"],
});

const unreadCountStore = createResourceStore({ load: notificationsApi.countUnread, reloadOn: ["notifications"] });

export const useNotifications = historyStore.usePages;

export function useUnreadCount(filter: NotificationFilter = {}): number {
  return unreadCountStore.useResource(filter).data?.count ?? 0;
}

async function applyReadMark(request: Promise<unknown>): Promise<void> {
  try {
    await request;
    reloadResources("notifications");
  } catch (error) {
    showToast({ kind: "error", message: describeError(error) });
  }
}

export function markNotificationRead({ id, read }: Notification): void {
  if (!read) void applyReadMark(notificationsApi.markRead(id));
}

/** Notifications that arrived after `newestShown` stay unread. */
export function markAllNotificationsRead(filter: NotificationFilter, newestShown: Notification): void {
  void applyReadMark(notificationsApi.markAllRead({ ...filter, throughId: newestShown.id }));
}
