import { isolateLeftToRight, type Schedule } from "@qabas/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "../../editors/components/SwitchRow";
import { ACTION_ICONS } from "../../editors/schedule/choices";
import { ProtectedOutletsNotice } from "../../editors/schedule/ProtectedOutletsNotice";
import { describeSaveFailure } from "../../editors/schedule/save-failure";
import { useIsLive } from "../../state/connection-store";
import { editSchedule } from "../../state/schedules-store";
import { useServerTimeMs } from "../../state/server-time";
import type { StripDetails } from "../../state/strips-store";
import { joinDetails } from "../../text/format";
import { describeDays, describeSchedule, describeSwitching, formatRunTime } from "../../text/schedule-text";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { FiringResultLine } from "./FiringResultLine";

interface ScheduleRowProps {
  schedule: Schedule;
  strip: StripDetails;
  onPress: () => void;
}

export function ScheduleRow({ schedule, strip, onPress }: ScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const nowMs = useServerTimeMs();
  const [isSaving, setIsSaving] = useState(false);
  const { action, enabled, nextRunAt, lastRunAt, lastFiringResult } = schedule;
  const formatRun = (time: string, utcOffsetMinutes: number | null): string =>
    formatRunTime(time, nowMs, utcOffsetMinutes ?? strip.utcOffsetMinutes);

  async function saveEnabled(isEnabled: boolean): Promise<void> {
    setIsSaving(true);
    try {
      await editSchedule(schedule, { enabled: isEnabled });
    } catch (error) {
      showToast({ kind: "error", message: describeSaveFailure(error, strip) });
    }
    setIsSaving(false);
  }

  return (
    <ListRow
      testID="schedule-row"
      title={joinDetails(isolateLeftToRight(schedule.time), describeSwitching(schedule, strip.outlets))}
      titleColor={enabled ? colors.text : colors.textSecondary}
      icon={ACTION_ICONS[action]}
      iconColor={enabled && action === "on" ? colors.accent : colors.textSecondary}
      onPress={onPress}
      trailing={
        <Switch
          label={t("schedules.enableLabel", { schedule: describeSchedule(schedule, strip.outlets) })}
          value={enabled}
          isDisabled={isSaving || !isLive}
          onChange={saveEnabled}
        />
      }
    >
      <Text color={enabled ? colors.text : colors.textSecondary}>{describeDays(schedule.days)}</Text>
      <Text variant="caption" color={colors.textSecondary}>
        {nextRunAt
          ? t("schedules.nextRun", { time: formatRun(nextRunAt, schedule.nextRunUtcOffsetMinutes) })
          : t("schedules.disabled")}
      </Text>
      <ProtectedOutletsNotice isCompact strip={strip} action={action} outletIndexes={schedule.outletIndexes} />
      {lastRunAt && lastFiringResult && (
        <FiringResultLine result={lastFiringResult} time={formatRun(lastRunAt, schedule.lastRunUtcOffsetMinutes)} />
      )}
    </ListRow>
  );
}
