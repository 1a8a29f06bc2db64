import { randomUUID } from "node:crypto";
import type { PushMessage } from "@qabas/contract";
import type { PushDelivery, PushSender } from "@qabas/server";
import { Router } from "express";
import { TEST_NOTIFICATIONS_PATH } from "./test-notifications-path.ts";

const RETAINED_COUNT = 100;

/** Stands in for a push relay. */
export interface LocalPush {
  /** Records deliveries instead of sending them. */
  sender: PushSender;
  /** Serves the test notifications to the local PushService. Mount it at the workbench's URL. */
  router: Router;
  /** Newest first. */
  listDeliveries(): PushDelivery[];
  /** Raises a notification in every open dev app. It adds nothing to an account's history. */
  emitTestNotification(): void;
}

export function createLocalPush(): LocalPush {
  let deliveries: PushDelivery[] = [];
  let testNotifications: PushMessage[] = [];

  return {
    sender: {
      async sendPushes(newDeliveries) {
        deliveries = [...deliveries, ...newDeliveries].slice(-RETAINED_COUNT);
      },
    },
    router: Router().get(TEST_NOTIFICATIONS_PATH, (_request, response) => {
      // Metro serves the dev app from another origin.
      response.set({ "Access-Control-Allow-Origin": "*", "Cache-Control": "no-store" }).json(testNotifications);
    }),
    listDeliveries: () => deliveries.toReversed(),
    emitTestNotification() {
      const message = {
        id: randomUUID(),
        title: "إشعار تجريبي",
        body: "الإشعارات تعمل على هذا الجهاز.",
        stripId: null,
      };
      testNotifications = [...testNotifications, message].slice(-RETAINED_COUNT);
    },
  };
}
