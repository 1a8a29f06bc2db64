import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRunHistory } from "../../state/run-sync";
import { describeError } from "../../text/error-text";
import { EmptyState } from "../../ui/EmptyState";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { SyncPlaceholder } from "../../ui/SyncPlaceholder";
import { RunSummaryRow } from "./RunSummaryRow";

export function RunHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("runs.history.title")} subtitle={t("runs.history.subtitle")}>
      <RunHistory />
    </Screen>
  );
}

function RunHistory(): ReactElement {
  const { t } = useTranslation();
  const { data: runs, error, reload } = useRunHistory();
  if (!runs) return <SyncPlaceholder error={error} onRetry={reload} />;
  if (runs.length === 0) {
    return (
      <EmptyState icon={RotateCcwClock} title={t("runs.history.emptyTitle")} message={t("runs.history.emptyMessage")} />
    );
  }
  return (
    <>
      {error !== null && <Notice kind="warning" message={describeError(error)} />}
      {runs.map((run) => (
        <RunSummaryRow key={run.id} run={run} />
      ))}
    </>
  );
}
