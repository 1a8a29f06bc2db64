import type { ServerEvents } from "@qabas/contract";
import type { AppServices } from "../../src/services/services";
import { NOW, strip } from "./fixtures";

const subscriptions = new Set<{ name: keyof ServerEvents; listener: ServerEvents[keyof ServerEvents] }>();

export function emitGatewayEvent<Name extends keyof ServerEvents>(
  name: Name,
  ...values: Parameters<ServerEvents[Name]>
) {
  for (const subscription of subscriptions) {
    if (subscription.name === name) Reflect.apply(subscription.listener, undefined, values);
  }
}

export const services: AppServices = {
  apiUrl: "https://127.0.0.1",
  gateway: {
    connect: (_token, handlers) => void setTimeout(handlers.onOpen),
    disconnect: jest.fn(),
    subscribe: async () => ({ serverTime: NOW, strips: [strip] }),
    on(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  },
  pairing: {
    setUpStrip: jest.fn(async () => ({ pairingId: "pairing", deadline: Date.now() + 90_000 })),
    createManualPairing: jest.fn(),
    waitForStrip: async ({ pairingId }) => ({ pairingId }),
  },
  push: {
    getPermission: async () => "denied",
    requestPermission: async () => "denied",
    getToken: async () => null,
    register: async () => {},
    showNotification: async () => {},
    dismissNotifications: async () => {},
    onMessage: () => jest.fn(),
    onNotificationTap: () => jest.fn(),
  },
  platformSignIn: { listProviders: async () => ["apple", "google"], requestCredential: async () => null },
};
