import {
  openScreen,
  pressControl,
  receiveStrip,
  renderSignedInApp,
  renderSignedOutApp,
  runAndSettle,
  typeText,
} from "./support/render-app";
import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Platform } from "react-native";
import { navigationRef, type SharedParamList, type TabName } from "../src/navigation/routes";
import { t } from "../src/text/i18n";
import { requests, responses } from "./support/fake-api";
import { emitGatewayEvent, services } from "./support/fake-services";
import { location, mode, notification, NOW, schedule, session, strip, timeZone } from "./support/fixtures";

const stripId = strip.id;

function expectText(text: string) {
  expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
}

describe("signed out", () => {
  beforeEach(renderSignedOutApp);

  test("signing in leads to Home", async () => {
    await typeText("البريد الإلكتروني", session.user.email);
    await typeText("كلمة المرور", "a long password");
    await pressControl("button", "تسجيل الدخول");
    expectText(strip.name);
  });

  test("Register opens", async () => {
    await pressControl("button", "إنشاء حساب");
    expectText(t("account.register.subtitle"));
  });

  test("PasswordReset opens", async () => {
    await pressControl("button", /نسيت/);
    expectText(t("account.reset.title"));
  });
});

describe("tabs", () => {
  const expectedTexts: Record<TabName, string> = {
    Home: strip.name,
    Favourites: "المصباح",
    Modes: t("modes.new"),
    Alerts: notification.title,
    Settings: session.user.email,
  };

  test.each(Object.entries(expectedTexts))("%s shows its content", async (name, expectedText) => {
    await renderSignedInApp();
    await pressControl("tab", new RegExp(t(`common.tabs.${name as TabName}`)));
    expectText(expectedText);
  });

  test.each(["Favourites", "Modes"] as const)(
    "%s shows its content in the single column of large text",
    async (name) => {
      const window = Dimensions.get("window");
      await renderSignedInApp();
      await runAndSettle(() => Dimensions.set({ window: { ...window, width: 360, fontScale: 1.5 } }));
      await pressControl("tab", t(`common.tabs.${name}`));
      expectText(expectedTexts[name]);
      await runAndSettle(() => Dimensions.set({ window }));
    },
  );
});

describe("screens", () => {
  // The type makes a new route fail to compile until it is listed here.
  const cases: { [Name in keyof SharedParamList]: [params: SharedParamList[Name], expectedText: string] } = {
    StripDetail: [{ stripId }, "المروحة"],
    Activity: [{ stripId }, "المروحة"],
    RunHistory: [undefined, "تم تطبيق 1 من 1"],
    AddStrip: [undefined, t("pairing.identify.scan")],
    StripEditor: [{ stripId }, strip.serial],
    ModeEditor: [{ modeId: mode.id }, "المروحة"],
    Locations: [undefined, "مشترك واحد"],
    Schedules: [{ stripId }, schedule.time],
    ScheduleEditor: [{ stripId, scheduleId: schedule.id }, "المروحة"],
    Consumption: [{ stripId }, "0.12"],
    StripAlerts: [{ stripId }, notification.title],
    AlertRules: [undefined, t("common.save")],
    DisplayName: [undefined, t("account.displayName.title")],
    ChangePassword: [undefined, t("account.changePassword.title")],
    DeleteAccount: [undefined, t("account.deletion.title")],
  };

  test.each(Object.entries(cases))("%s shows its content", async (name, [params, expectedText]) => {
    await openScreen(name, params);
    expectText(expectedText);
  });
});

describe("sheets", () => {
  test("the outlet editor opens with the outlet's name", async () => {
    await openScreen("StripDetail", { stripId });
    await pressControl("button", /المصباح/);
    expect(screen.getByLabelText("اسم المنفذ")).toHaveDisplayValue("المصباح");
  });

  test("running a mode opens its result", async () => {
    await renderSignedInApp();
    await pressControl("button", t("home.runMode", { name: mode.name }));
    expectText("تم تطبيق 1 من 1");
  });

  test("the timer sheet opens", async () => {
    await openScreen("Schedules", { stripId });
    await pressControl("button", /مؤقّت/);
    expectText("المروحة");
  });

  test("the time zone sheet opens", async () => {
    await openScreen("StripEditor", { stripId });
    await pressControl("button", new RegExp(timeZone.arabicName));
    expect(screen.getByLabelText(t("stripEditor.timeZoneSearch"))).toBeOnTheScreen();
  });

  test("a dialog opens above the location sheet, and hides it from screen readers", async () => {
    await openScreen("Locations");
    await pressControl("button", new RegExp(location.name));
    await pressControl("button", t("locations.delete"));
    expectText(t("locations.deleteMessage", { count: 1 }));
    expect(screen.queryByLabelText(t("locations.name"))).toBeNull();
  });
});

test("large text scales a line's height with its font size, up to each part's limit", async () => {
  const window = Dimensions.get("window");
  await renderSignedInApp();
  await runAndSettle(() => Dimensions.set({ window: { ...window, fontScale: 3 } }));
  expect(screen.getByText(t("strip.online"))).toHaveStyle({ fontSize: 26, lineHeight: 40 });
  expect(screen.getByText(t("common.tabs.Modes"))).toHaveStyle({ fontSize: 15, lineHeight: 25 });
  await runAndSettle(() => Dimensions.set({ window }));
});

test("Favourites counts an offline strip's outlet as unknown, not as off", async () => {
  await renderSignedInApp();
  await pressControl("tab", t("common.tabs.Favourites"));
  await receiveStrip({ online: false, outlets: strip.outlets.map((outlet) => ({ ...outlet, state: "unknown" })) });
  expect(screen.getByText("حالة منفذ واحد غير معروفة")).toBeOnTheScreen();
});

test("Strip Detail warns only of an unencrypted strip", async () => {
  await openScreen("StripDetail", { stripId });
  expect(screen.queryByText(t("strip.unencrypted"))).toBeNull();
  await receiveStrip({ encrypted: false });
  expectText(t("strip.unencrypted"));
});

test("a schedule's row names the protected outlet that it skips", async () => {
  jest.spyOn(responses, `GET /strips/${stripId}/schedules`).mockReturnValueOnce([{ ...schedule, action: "off" }]);
  await openScreen("Schedules", { stripId });
  await receiveStrip({ outlets: strip.outlets.map((outlet) => ({ ...outlet, protected: true })) });
  expect(screen.getByTestId("schedule-row")).toHaveTextContent(/المصباح.*محمي، فلن يُطفأ/);
});

test("Modes shows an error when it has no cache and the server is unreachable", async () => {
  const connect = jest.spyOn(services.gateway, "connect");
  connect.mockImplementation((_token, handlers) => handlers.onClose("unavailable"));
  await renderSignedInApp();
  await pressControl("tab", t("common.tabs.Modes"));
  expectText(t("errors.network"));
  connect.mockRestore();
});

test("a toggle shows a spinner, and moves only on the acknowledgement", async () => {
  await openScreen("StripDetail", { stripId });
  const getToggle = () => screen.getByRole("switch", { name: "المصباح" });

  await pressControl("switch", "المصباح");
  const command = requests.find(({ route }) => route === "POST /commands")!.body;
  expect(command).toMatchObject({ serial: strip.serial, outlet: 0, on: true });
  expect(within(getToggle()).getByLabelText(t("common.working"))).toBeOnTheScreen();
  expect(getToggle()).not.toBeChecked();

  const outlets = [{ state: "on", watts: 9 } as const, { state: "off", watts: 0 } as const];
  const state = { stripId, revision: 2, online: true, lastSeenAt: NOW, watts: 9, outlets };
  await runAndSettle(() => emitGatewayEvent("ack", { cmdId: String(command.cmdId), ok: true }, state));
  expect(within(getToggle()).queryByLabelText(t("common.working"))).toBeNull();
  expect(getToggle()).toBeChecked();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining("المصباح"));
});

test("Add Strip hands the Wi-Fi details to the pairing service, then asks for a name", async () => {
  await openScreen("AddStrip");
  await typeText(t("pairing.identify.serial"), "ks8-00500");
  await pressControl("button", t("common.next"));
  await typeText(t("pairing.wifi.ssid"), "شبكة البيت");
  await pressControl("button", t("pairing.wifi.send"));

  expect(services.pairing.setUpStrip).toHaveBeenCalledWith(
    expect.objectContaining({ serial: "KS8-00500" }),
    { ssid: "شبكة البيت", password: "" },
    expect.anything(),
  );
  expect(screen.getByLabelText(t("stripEditor.name"))).toBeOnTheScreen();
});

test("leaving an editor with typed text asks first", async () => {
  await openScreen("StripEditor", { stripId });
  await typeText(t("stripEditor.name"), "المكتب");
  await pressControl("button", t("common.back"));
  expect(navigationRef.getCurrentRoute()?.name).toBe("StripEditor");

  await pressControl("button", t("common.discard.confirm"));
  expect(navigationRef.getCurrentRoute()?.name).toBe("Home");
});

if (Platform.OS === "android") {
  test("the back button closes a sheet before it leaves the screen", async () => {
    const pressBack = () => runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await openScreen("StripDetail", { stripId });
    await pressControl("button", /المصباح/);

    await pressBack();
    expect(screen.queryByLabelText("اسم المنفذ")).toBeNull();
    expect(navigationRef.getCurrentRoute()?.name).toBe("StripDetail");

    await pressBack();
    expect(navigationRef.getCurrentRoute()?.name).toBe("Home");
  });
}
