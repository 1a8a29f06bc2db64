import type { Notification, NotificationFilter, Page, PushToken, ReadAllInput } from "@qabas/contract";
import { api } from "./client";

export const notificationsApi = {
  listNotifications: (filter: NotificationFilter, cursor?: string): Promise<Page<Notification>> =>
    api.get("/notifications", { ...filter, cursor }),
  countUnread: (filter: NotificationFilter): Promise<{ count: number }> =>
    api.get("/notifications/unread-count", filter),
  markRead: (id: string): Promise<Notification> => api.patch(`/notifications/${id}`, { read: true }),
  markAllRead: (input: ReadAllInput): Promise<void> => api.post("/notifications/read-all", input),
  registerPushToken: (token: PushToken): Promise<void> => api.put("/push-token", token),
};
