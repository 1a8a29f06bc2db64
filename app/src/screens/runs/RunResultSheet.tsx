import type { Run, RunEntry } from "@qabas/contract";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsLive } from "../../state/connection-store";
import { needsAttention } from "../../state/live/run-notices";
import { isFailedEntry } from "../../state/live/run-results";
import { closeRunResult, isStoredRun, isUndecided, useOpenRun, type RunRequest } from "../../state/runs-store";
import { useServerTimeMs } from "../../state/server-time";
import { formatTime } from "../../text/format";
import { announceMessage } from "../../ui/announce";
import { Button } from "../../ui/Button";
import { ButtonRow } from "../../ui/ButtonRow";
import { Notice } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { RetryButton } from "./RetryButton";
import { describeRequestFailure, describeRunProgress, describeRunTitle } from "./run-text";
import { RunEntryRow } from "./RunEntryRow";

/** An entry, or the heading above the entries with that result. */
type ResultRow = RunEntry | "protected" | "acked";

/** Failures first, then the entries still pending. Protected outlets stand apart, above the many that were applied. */
function buildResultRows(entries: RunEntry[]): ResultRow[] {
  const getEntries = (result: RunEntry["result"]): RunEntry[] => entries.filter((entry) => entry.result === result);
  const hasHeadings = entries.some((entry) => entry.result === "protected");
  const groups = (["protected", "acked"] as const).flatMap((result): ResultRow[] => {
    const group = getEntries(result);
    return hasHeadings && group.length > 0 ? [result, ...group] : group;
  });
  return [...entries.filter(isFailedEntry), ...getEntries("pending"), ...groups];
}

function getRowKey(row: ResultRow): string {
  return typeof row === "string" ? row : `${row.stripId}/${row.outletIndex}`;
}

export function RunResultSheet(): ReactElement | null {
  const run = useOpenRun();
  return run ? <OpenSheet run={run} /> : null;
}

function OpenSheet({ run }: { run: Run | RunRequest }): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const nowMs = useServerTimeMs();
  const isFinal = !isUndecided(run);
  const hasProblem = needsAttention(run);
  const isApplied = isFinal && !hasProblem;
  const progress = describeRunProgress(run);
  const requestFailure = isStoredRun(run) ? undefined : describeRequestFailure(run);

  useEffect(() => {
    if (isFinal) announceMessage(progress);
  }, [isFinal, progress]);

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    if (typeof row !== "string") return <RunEntryRow entry={row} />;
    return (
      <Text variant="smallLabel" color={colors.textSecondary} role="heading" aria-level={2}>
        {t(`runs.headings.${row}`)}
      </Text>
    );
  }

  return (
    <Sheet
      title={describeRunTitle(run)}
      subtitle={formatTime(run.createdAt, nowMs)}
      onClose={closeRunResult}
      list={{
        data: isStoredRun(run) ? buildResultRows(run.entries) : [],
        renderItem: renderRow,
        keyExtractor: getRowKey,
      }}
      footer={
        <ButtonRow>
          {isFinal && hasProblem && <RetryButton run={run} />}
          {/* «تم» also means "it was done". */}
          <Button
            label={t(isApplied ? "common.done" : "common.ok")}
            tone={isApplied ? "success" : "off"}
            onPress={closeRunResult}
          />
        </ButtonRow>
      }
    >
      <View style={styles.progress}>
        <Text variant="heading" color={isApplied ? colors.success : colors.accent} style={styles.progressText}>
          {progress}
        </Text>
        {!isFinal && isLive && <Spinner />}
      </View>
      {requestFailure !== undefined && <Notice kind={isFinal ? "error" : "warning"} message={requestFailure} />}
      {isStoredRun(run) && !isFinal && !isLive && <Notice kind="warning" message={t("runs.disconnected")} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progressText: { flexShrink: 1 },
});
