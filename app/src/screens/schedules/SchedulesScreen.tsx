import { isolateName } from "@qabas/contract";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Plus from "lucide-react-native/icons/plus";
import TimerIcon from "lucide-react-native/icons/timer";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TimerSheet } from "../../editors/TimerSheet";
import { useAppNavigation, useRouteParams } from "../../navigation/routes";
import { useSchedules } from "../../state/schedules-store";
import { useStripDetails, type StripDetails } from "../../state/strips-store";
import { useTimers } from "../../state/timers-store";
import { describeError } from "../../text/error-text";
import { ErrorState } from "../../ui/ErrorState";
import { IconKey } from "../../ui/IconKey";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { SectionHeading } from "../../ui/SectionHeading";
import { Shimmer } from "../../ui/Shimmer";
import { MissingStripScreen } from "../strip/MissingStripScreen";
import { ScheduleRow } from "./ScheduleRow";
import { StripOfflineNotice } from "./StripOfflineNotice";
import { TimerRow } from "./TimerRow";
import { TimeZoneNotice } from "./TimeZoneNotice";

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const strip = useStripDetails(useRouteParams<"Schedules">().stripId);
  if (!strip) return <MissingStripScreen />;
  return (
    <Screen title={t("schedules.title")} subtitle={isolateName(strip.name)}>
      <ScheduleLists strip={strip} />
    </Screen>
  );
}

function ScheduleLists({ strip }: { strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const schedules = useSchedules(strip.id);
  const timers = useTimers(strip.id);
  const [isTimerSheetOpen, setIsTimerSheetOpen] = useState(false);
  const openEditor = (scheduleId?: string): void =>
    navigation.navigate("ScheduleEditor", { stripId: strip.id, scheduleId });

  if (!schedules.data || !timers.data) {
    const error = schedules.error ?? timers.error;
    if (!error) return <Shimmer height={92} />;
    return (
      <ErrorState message={describeError(error)} onRetry={() => Promise.all([schedules.reload(), timers.reload()])} />
    );
  }

  return (
    <>
      <StripOfflineNotice stripId={strip.id} />
      <TimeZoneNotice strip={strip} />
      <SectionHeading
        title={t("schedules.heading")}
        trailing={<IconKey label={t("schedules.add")} icon={Plus} tone="success" onPress={() => openEditor()} />}
      />
      {schedules.data.length === 0 && (
        <ListRow icon={CalendarClock} title={t("schedules.empty.title")} subtitle={t("schedules.empty.message")} />
      )}
      {schedules.data.map((schedule) => (
        <ScheduleRow key={schedule.id} schedule={schedule} strip={strip} onPress={() => openEditor(schedule.id)} />
      ))}

      <SectionHeading
        title={t("schedules.timer.heading")}
        trailing={
          <IconKey
            label={t("schedules.timer.add")}
            icon={Plus}
            tone="success"
            onPress={() => setIsTimerSheetOpen(true)}
          />
        }
      />
      {timers.data.length === 0 && (
        <ListRow
          icon={TimerIcon}
          title={t("schedules.timer.empty.title")}
          subtitle={t("schedules.timer.empty.message")}
        />
      )}
      {timers.data.map((timer) => (
        <TimerRow key={timer.id} timer={timer} strip={strip} />
      ))}
      {isTimerSheetOpen && <TimerSheet strip={strip} timers={timers.data} onClose={() => setIsTimerSheetOpen(false)} />}
    </>
  );
}
