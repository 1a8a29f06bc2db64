import { isolateLeftToRight } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServerTimeMs } from "../../state/server-time";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";

/** Counts down to `serverDeadlineMs` in minutes and seconds. */
export function RemainingTime({ serverDeadlineMs }: { serverDeadlineMs: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.max(Math.round((serverDeadlineMs - useServerTimeMs(1000)) / 1000), 0);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return (
    <Text role="timer" variant="caption" color={colors.quiet}>
      {t("pairing.progress.remaining", { time: isolateLeftToRight(time) })}
    </Text>
  );
}
