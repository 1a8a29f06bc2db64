import { pressControl, renderSignedInApp, runAndSettle, typeText } from "./support/render-app";
import { screen } from "@testing-library/react-native";
import { Camera, CameraView, type PermissionResponse } from "expo-camera";
import { t } from "../src/text/i18n";
import { services } from "./support/fake-services";
import { NOW } from "./support/fixtures";

async function openAddStrip() {
  await renderSignedInApp();
  await pressControl("button", t("pairing.title"));
}

async function startScanner(permission: { granted: boolean }) {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(permission as PermissionResponse);
  await openAddStrip();
  await pressControl("button", t("pairing.identify.scan"));
}

test("a scanned serial leads to the Wi-Fi step", async () => {
  await startScanner({ granted: true });
  await runAndSettle(() => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data: "KS8-00500\n" }));
  expect(screen.getByText(/KS8-00500/)).toBeOnTheScreen();
  expect(screen.getByLabelText(t("pairing.wifi.ssid"))).toBeOnTheScreen();
});

test("a denied camera offers the system settings", async () => {
  await startScanner({ granted: false });
  expect(screen.getByRole("button", { name: t("pairing.actions.openSettings") })).toBeOnTheScreen();
});

describe("with a pairing service that cannot join a hotspot", () => {
  const { pairing } = services;
  const gateway = { url: "mqtts://127.0.0.1:8883", username: "s_1", password: "secret_1", topic: "strips/KS8-00500" };
  beforeEach(() => {
    services.pairing = {
      setUpStrip: null,
      createManualPairing: async () => ({ id: "pairing", expiresAt: NOW, gateway }),
      waitForStrip: () => new Promise(() => {}),
    };
  });
  afterEach(() => void (services.pairing = pairing));

  test("the gateway settings follow the serial, with no Wi-Fi step", async () => {
    await openAddStrip();
    await typeText(t("pairing.identify.serial"), "KS8-00500");
    await pressControl("button", t("common.next"));
    for (const value of Object.values(gateway)) expect(screen.getByText(value)).toBeOnTheScreen();
  });

  test("a Shelly strip's settings use its own field names", async () => {
    await openAddStrip();
    await pressControl("button", /Shelly/);
    expect(screen.getByLabelText("Server")).toHaveTextContent("127.0.0.1:8883", { exact: false });
  });
});
