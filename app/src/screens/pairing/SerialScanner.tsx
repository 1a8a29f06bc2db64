import { serialSchema } from "@qabas/contract";
import { useIsFocused } from "@react-navigation/native";
import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from "expo-camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import ScanQrCode from "lucide-react-native/icons/scan-qr-code";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { ButtonRow } from "../../ui/ButtonRow";
import { useScaledHeight } from "../../ui/metrics";
import { Notice } from "../../ui/Notice";
import { RaisedKey } from "../../ui/RaisedKey";
import { Text } from "../../ui/Text";
import { TextButton } from "../../ui/TextButton";
import { colors, radii, spacing, tones, typography } from "../../ui/theme";
import { prepareQrDecoder } from "./qr-decoder";

const SCAN_KEY_HEIGHT = 168;
const PREVIEW_HEIGHT = 240;
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

type ScannerState = "idle" | "scanning" | "unknownCode" | "cameraDenied" | "cameraFailed";

export function SerialScanner({ onScan }: { onScan: (serial: string) => void }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const keyHeight = useScaledHeight(SCAN_KEY_HEIGHT, typography.heading.lineHeight + 2 * typography.caption.lineHeight);
  const [state, setState] = useState<ScannerState>("idle");

  async function startCamera(): Promise<void> {
    try {
      const [permission] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrDecoder()]);
      setState(permission.granted ? "scanning" : "cameraDenied");
    } catch {
      setState("cameraFailed");
    }
  }

  function readCode({ data }: BarcodeScanningResult): void {
    const serial = serialSchema.safeParse(data);
    if (serial.success) onScan(serial.data);
    else setState("unknownCode");
  }

  if (state === "cameraDenied" || state === "cameraFailed") {
    return (
      <View>
        <Notice kind="error" icon={CameraOff} message={t(`pairing.identify.${state}`)} />
        <ButtonRow>
          <TextButton label={t("common.retry")} onPress={startCamera} />
          {state === "cameraDenied" && Platform.OS !== "web" && (
            <TextButton label={t("pairing.actions.openSettings")} onPress={() => Linking.openSettings()} />
          )}
        </ButtonRow>
      </View>
    );
  }

  if (state === "idle" || !isFocused) {
    return (
      <RaisedKey
        label={t("pairing.identify.scan")}
        tone="primary"
        height={keyHeight}
        contentStyle={styles.scanKey}
        onPress={startCamera}
      >
        <ScanQrCode color={tones.primary.text} size={56} strokeWidth={1.6} />
        <Text variant="heading" color={tones.primary.text}>
          {t("pairing.identify.scan")}
        </Text>
        <Text variant="caption" color={tones.primary.text} isCentered>
          {t("pairing.identify.scanHint")}
        </Text>
      </RaisedKey>
    );
  }

  return (
    <>
      <View accessible role="img" aria-label={t("pairing.identify.preview")} style={styles.preview}>
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={readCode}
          onMountError={() => setState("cameraFailed")}
        />
        <View style={styles.viewfinder} />
      </View>
      {state === "unknownCode" ? (
        <Notice kind="error" message={t("pairing.identify.unknownCode")} />
      ) : (
        <Text color={colors.textSecondary} isCentered>
          {t("pairing.identify.aim")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanKey: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: colors.inputBackground,
  },
  viewfinder: { height: "72%", aspectRatio: 1, borderWidth: 3, borderColor: colors.accent, borderRadius: radii.lg },
});
