import { type Run } from "@qabas/contract";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { needsAttention } from "../../state/live/run-notices";
import { isFailedEntry } from "../../state/live/run-results";
import { isStoredRun, isUndecided, openRunResult, type RunRequest } from "../../state/runs-store";
import { useServerTimeMs } from "../../state/server-time";
import { useStripList, type StripDetails } from "../../state/strips-store";
import { formatTime, joinDetails } from "../../text/format";
import { t } from "../../text/i18n";
import { listOutletNames } from "../../text/schedule-text";
import type { IconComponent } from "../../ui/icons";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { describeRunProgress, describeRunTitle } from "./run-text";

const NAMED_OUTLET_COUNT = 3;

function getRunIcon(run: Run | RunRequest): { icon: IconComponent; iconColor: string } {
  if (needsAttention(run)) return { icon: TriangleAlert, iconColor: colors.error };
  return isUndecided(run)
    ? { icon: Hourglass, iconColor: colors.accent }
    : { icon: CircleCheck, iconColor: colors.success };
}

function describeFailedOutlets(run: Run, strips: StripDetails[]): string | undefined {
  const failures = run.entries.filter(isFailedEntry);
  const outlets = failures
    .slice(0, NAMED_OUTLET_COUNT)
    .flatMap(({ stripId, outletIndex }) => strips.find(({ id }) => id === stripId)?.outlets[outletIndex] ?? []);
  if (outlets.length === 0) return undefined;
  const key = failures.length > outlets.length ? "unappliedAndMore" : "unapplied";
  return t(`runs.notice.${key}`, { names: listOutletNames(outlets) });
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
