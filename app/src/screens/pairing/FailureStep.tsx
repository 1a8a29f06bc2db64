import { isolateLeftToRight } from "@qabas/contract";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import type { PairingFailureReason } from "../../services/pairing/pairing-error";
import type { WifiDetails } from "../../services/pairing/wifi-details";
import { toPairingError, type PairingFlow, type PairingStep, type StepNamed } from "../../state/pairing-flow";
import { describeError } from "../../text/error-text";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { useAlertAnnouncement } from "../../ui/use-alert-announcement";

type RecoveryAction = "retry" | "editWifi" | "keepWaiting" | "startOver" | "openSettings" | "enterManually";

/** The most useful action comes first. */
const RECOVERY_ACTIONS: Record<PairingFailureReason, RecoveryAction[]> = {
  cancelled: ["retry"],
  locationDenied: ["openSettings", "retry", "enterManually"],
  locationOff: ["retry", "enterManually"],
  wifiOff: ["retry"],
  hotspotNotJoined: ["retry", "enterManually", "startOver"],
  severalHotspots: [],
  stripNotResponding: ["retry", "enterManually"],
  wrongStrip: ["retry", "startOver"],
  unsupportedDevice: ["startOver"],
  stripLocked: ["retry", "enterManually"],
  settingsRefused: ["retry", "enterManually"],
  tlsUnsupported: ["startOver"],
  wifiNotJoined: ["editWifi", "retry"],
  serialClaimed: ["startOver", "retry"],
  notFound: ["editWifi", "keepWaiting"],
  serverUnreachable: ["keepWaiting"],
  expired: ["retry"],
};

interface FailureStepProps {
  flow: PairingFlow;
  failure: StepNamed<"failed">;
  wifi: WifiDetails;
  firstStep: PairingStep;
}

export function FailureStep({ flow, failure, wifi, firstStep }: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  const { target, pairingId, isManual } = failure;
  const error = toPairingError(failure.error);
  const title = error ? t(`pairing.failures.${error.reason}.title`) : t("pairing.failureTitle");
  const message = error ? t(`pairing.failures.${error.reason}.message`) : describeError(failure.error);
  const actions: RecoveryAction[] = error ? RECOVERY_ACTIONS[error.reason] : ["retry"];
  useAlertAnnouncement(`${title}. ${message}`);

  const handlers: Record<RecoveryAction, () => void> = {
    retry: () => (isManual ? flow.pairManually(target) : flow.pairOverHotspot(target, wifi)),
    editWifi: () => flow.showStep({ name: "wifi", target }),
    keepWaiting: () => pairingId && flow.extendWait(target, pairingId),
    startOver: () => flow.showStep(firstStep),
    openSettings: () => Linking.openSettings(),
    enterManually: () => flow.pairManually(target),
  };
  return (
    <>
      <View role="alert" style={styles.summary}>
        <CircleAlert
          color={error?.reason === "severalHotspots" ? colors.accent : colors.error}
          size={48}
          strokeWidth={1.6}
        />
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </View>
      {error?.hotspotNames.map((hotspotName) => (
        <ListRow
          key={hotspotName}
          title={isolateLeftToRight(hotspotName)}
          icon={Wifi}
          onPress={() => flow.pairOverHotspot({ ...target, hotspotName }, wifi)}
        />
      ))}
      {actions.map((action, index) => (
        <Button
          key={action}
          label={t(`pairing.actions.${action}`)}
          tone={index === 0 ? "primary" : "surface"}
          onPress={handlers[action]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
});
