import { type Run } from "@qabas/contract";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { needsAttention } from "../../state/live/run-notices";
import { isStoredRun, isUndecided, openRunResult, type RunRequest } from "../../state/runs-store";
import { useServerTimeMs } from "../../state/server-time";
import { useStripList } from "../../state/strips-store";
import { formatTime, joinDetails } from "../../text/format";
import { t } from "../../text/i18n";
import type { IconComponent } from "../../ui/icons";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { describeFailedOutlets, describeRunProgress, describeRunTitle } from "./run-text";

function getRunIcon(run: Run | RunRequest): { icon: IconComponent; iconColor: string } {
  if (needsAttention(run)) return { icon: TriangleAlert, iconColor: colors.error };
  return isUndecided(run)
    ? { icon: Hourglass, iconColor: colors.accent }
    : { icon: CircleCheck, iconColor: colors.success };
}

/** One run in a line or two, naming the outlets that failed. A press opens its whole result. */
export function RunSummaryRow({ run, trailing }: { run: Run | RunRequest; trailing?: ReactNode }): ReactElement {
  const nowMs = useServerTimeMs();
  const strips = useStripList() ?? [];
  const failedOutlets = isStoredRun(run) ? describeFailedOutlets(run, strips) : undefined;
  return (
    <ListRow
      testID="run-summary"
      title={describeRunTitle(run)}
      subtitle={joinDetails(
        isStoredRun(run) && !run.done ? t("runs.awaitingResult") : describeRunProgress(run),
        formatTime(run.createdAt, nowMs),
      )}
      trailing={trailing}
      onPress={() => openRunResult(run.id)}
      {...getRunIcon(run)}
    >
      {failedOutlets !== undefined && (
        <Text variant="caption" color={colors.error}>
          {failedOutlets}
        </Text>
      )}
    </ListRow>
  );
}
