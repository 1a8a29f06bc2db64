import { isolateName, type RunEntry } from "@qabas/contract";
import Check from "lucide-react-native/icons/check";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import Shield from "lucide-react-native/icons/shield";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsLive } from "../../state/connection-store";
import { isFailedEntry } from "../../state/live/run-results";
import { useLocationName } from "../../state/locations-store";
import { useStrip, useStripDetails } from "../../state/strips-store";
import { joinDetails } from "../../text/format";
import { Badge } from "../../ui/Badge";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";

const RESULT_ICONS = {
  pending: { icon: Hourglass, iconColor: colors.textSecondary },
  acked: { icon: Check, iconColor: colors.success },
  failed: { icon: CircleX, iconColor: colors.error },
  timeout: { icon: ClockAlert, iconColor: colors.error },
  offline: { icon: WifiOff, iconColor: colors.error },
  protected: { icon: Shield, iconColor: colors.link },
};

export const RunEntryRow = memo(function RunEntryRow({ entry }: { entry: RunEntry }): ReactElement {
  const { t } = useTranslation();
  const strip = useStripDetails(entry.stripId);
  const locationName = useLocationName(strip?.locationId);
  const outlet = strip?.outlets[entry.outletIndex];
  if (!strip || !outlet)
    return <ListRow testID="run-entry" title={t("runs.deletedStrip")} {...RESULT_ICONS[entry.result]} />;

  const stripName = isolateName(strip.name);
  const result = t(`runs.results.${entry.result}`, { strip: stripName, action: t(`runs.action.${entry.state}`) });
  const isFailed = isFailedEntry(entry);
  return (
    <ListRow
      testID="run-entry"
      title={isolateName(outlet.name)}
      // The reason for a failure names the strip itself.
      subtitle={joinDetails(locationName && isolateName(locationName), !isFailed && joinDetails(stripName, result))}
      {...RESULT_ICONS[entry.result]}
    >
      {isFailed && (
        <Text variant="caption" color={colors.error}>
          {result}
        </Text>
      )}
      {(isFailed || entry.result === "protected") && <LastState entry={entry} />}
    </ListRow>
  );
});

/** A timeout only means "not confirmed", so the last reported state says whether the outlet stayed on. */
function LastState({ entry }: { entry: RunEntry }): ReactElement | null {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const state = useStrip(entry.stripId)?.outlets[entry.outletIndex]?.state ?? "unknown";
  if (!isLive || state === "unknown") return null;
  return (
    <View style={styles.lastState}>
      <Badge label={t(`runs.lastState.${state}`)} tone={state} />
    </View>
  );
}

const styles = StyleSheet.create({ lastState: { paddingTop: spacing.xs } });
