import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServerTimeMs } from "../../state/server-time";
import { formatCountdown } from "../../text/schedule-text";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";

export function RemainingTime({ serverDeadlineMs }: { serverDeadlineMs: number }): ReactElement {
  const { t } = useTranslation();
  const countdown = formatCountdown(serverDeadlineMs - useServerTimeMs(1000));
  return (
    <Text role="timer" variant="caption" color={colors.textSecondary}>
      {t("common.remaining", { countdown })}
    </Text>
  );
}
