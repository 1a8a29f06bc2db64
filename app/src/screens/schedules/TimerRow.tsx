import type { Timer } from "@qabas/contract";
import TimerIcon from "lucide-react-native/icons/timer";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/api-error";
import { ProtectedOutletsNotice } from "../../editors/schedule/ProtectedOutletsNotice";
import { useIsLive } from "../../state/connection-store";
import { getServerTimeMs, useServerTimeMs } from "../../state/server-time";
import type { StripDetails } from "../../state/strips-store";
import { cancelTimer } from "../../state/timers-store";
import { describeError } from "../../text/error-text";
import { describeSwitching, formatCountdown, formatRunTime } from "../../text/schedule-text";
import { announceMessage } from "../../ui/announce";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { FiringResultLine } from "./FiringResultLine";

export function TimerRow({ timer, strip }: { timer: Timer; strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const [isCancelling, setIsCancelling] = useState(false);
  const isActive = timer.status === "active";
  const target = { action: timer.action, outletIndexes: [timer.outletIndex] };
  const switching = describeSwitching(target, strip.outlets);
  const runTime = formatRunTime(timer.runAt, getServerTimeMs(), strip.utcOffsetMinutes);

  async function requestCancellation(): Promise<void> {
    setIsCancelling(true);
    try {
      await cancelTimer(timer);
      announceMessage(t("schedules.timer.cancelled"));
    } catch (error) {
      const message = hasErrorCode(error, "expired") ? t("schedules.timer.alreadyFired") : describeError(error);
      showToast({ kind: "error", message });
    }
    setIsCancelling(false);
  }

  return (
    <ListRow
      testID="timer-row"
      title={switching}
      subtitle={timer.result ? undefined : runTime}
      icon={TimerIcon}
      iconColor={isActive ? colors.accent : colors.textSecondary}
      trailing={
        isActive && (
          <Button
            isCompact
            label={t("common.cancel")}
            accessibilityLabel={t("schedules.timer.cancel", { switching })}
            tone="off"
            isDisabled={isCancelling || !isLive}
            onPress={requestCancellation}
          />
        )
      }
    >
      {timer.result ? (
        <FiringResultLine result={timer.result} time={runTime} />
      ) : (
        <Countdown key={timer.id} runAt={timer.runAt} />
      )}
      {isActive && <ProtectedOutletsNotice isCompact strip={strip} {...target} />}
    </ListRow>
  );
}

function Countdown({ runAt }: { runAt: string }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = Date.parse(runAt) - useServerTimeMs(1000);
  const dueText = t(useIsLive() ? "common.working" : "schedules.timer.resultUnknown");
  return (
    <Text role="timer" variant="smallLabel" color={colors.accent}>
      {remainingMs > 0 ? t("common.remaining", { countdown: formatCountdown(remainingMs) }) : dueText}
    </Text>
  );
}
