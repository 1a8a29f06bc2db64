import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StripOfflineNotice } from "../screens/schedules/StripOfflineNotice";
import { TimerRow } from "../screens/schedules/TimerRow";
import { useStripDetails } from "../state/strips-store";
import { useTimers } from "../state/timers-store";
import { SectionHeading } from "../ui/SectionHeading";
import { spacing } from "../ui/theme";
import { TimerForm } from "./schedule/TimerForm";

/** One outlet's timer, and the form that starts or replaces it. */
export function QuickTimer({ stripId, outletIndex }: { stripId: string; outletIndex: number }): ReactElement | null {
  const { t } = useTranslation();
  const strip = useStripDetails(stripId);
  const timer = useTimers(stripId).data?.find((candidate) => candidate.outletIndex === outletIndex);
  if (!strip) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t("schedules.timer.title")} />
      {timer && <TimerRow timer={timer} strip={strip} />}
      <StripOfflineNotice stripId={stripId} />
      <TimerForm strip={strip} outletIndex={outletIndex} hasActiveTimer={timer?.status === "active"} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
