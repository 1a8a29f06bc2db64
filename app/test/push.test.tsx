import { pressControl, renderSignedInApp, runAndSettle } from "./support/render-app";
import { screen } from "@testing-library/react-native";
import * as ExpoNotifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { navigationRef } from "../src/navigation/routes";
import { createPushService } from "../src/services/push-service";
import { clearSession } from "../src/state/session-store";
import { t } from "../src/text/i18n";
import { emitGatewayEvent, services } from "./support/fake-services";
import { session, strip } from "./support/fixtures";

jest.mock("expo-application", () => ({ applicationId: "test.qabas" }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(ExpoNotifications);
const message = { id: "push", title: "عنوان", body: "نص", stripId: strip.id };

function setPermission(status: string, canAskAgain = false) {
  const permission = { status, granted: status === "granted", canAskAgain };
  notifications.getPermissionsAsync.mockResolvedValue(permission as ExpoNotifications.NotificationPermissionsStatus);
}

beforeEach(() => {
  setPermission("granted");
  notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: "device-token",
  } as ExpoNotifications.DevicePushToken);
  services.push = { ...createPushService(services.gateway), register: jest.fn() };
});

test("the device token is registered on connection", async () => {
  await renderSignedInApp();
  expect(services.push.register).toHaveBeenCalledWith({
    token: "device-token",
    platform: Platform.OS,
    appId: "test.qabas",
  });
});

test("a push raises a local notification under the push's id", async () => {
  await renderSignedInApp();
  await runAndSettle(() => emitGatewayEvent("push", message));
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: message.id, content: { title: message.title, body: message.body, data: { stripId: strip.id } } }],
  ]);
});

test("the permission is requested while Android 13 reports it as denied before any prompt", async () => {
  setPermission("denied", true);
  await renderSignedInApp();
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("after a refusal, Settings leads to the system's settings instead of prompting", async () => {
  setPermission("denied");
  await renderSignedInApp();
  await pressControl("tab", t("common.tabs.Settings"));
  await pressControl("button", t("alerts.permission.openSettings"));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("the tap that launched the app opens its strip, above the Alerts tab", async () => {
  const response = { notification: { request: { content: { data: { stripId: strip.id } } } } };
  notifications.getLastNotificationResponse.mockReturnValueOnce(
    response as unknown as ExpoNotifications.NotificationResponse,
  );
  await renderSignedInApp();
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: "StripDetail", params: { stripId: strip.id } });
  await pressControl("button", t("common.back"));
  expect(navigationRef.getCurrentRoute()?.name).toBe("Alerts");
});

test("delivered notifications are dismissed by signing out, and not by closing the app", async () => {
  await renderSignedInApp();
  screen.unmount();
  expect(notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  await renderSignedInApp();
  await runAndSettle(() => clearSession(session.token));
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
