import type { Run } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsLive } from "../../state/connection-store";
import { canRetryRun, retryRun, runMode, runStripAllOff } from "../../state/run-actions";
import { isStoredRun, type RunRequest } from "../../state/runs-store";
import { useServerTimeMs } from "../../state/server-time";
import { useStripList } from "../../state/strips-store";
import { Button } from "../../ui/Button";
import { confirmLocationAllOff } from "../home/location-all-off";

/** Retries what a recent run left unconfirmed. For an older run, it starts the whole mode or All off again. */
export function RetryButton({ run }: { run: Run | RunRequest }): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const strips = useStripList() ?? [];
  const isRetryable = canRetryRun(run, useServerTimeMs(1000));

  function repeatRun(): void {
    const subject = { id: run.subjectId, name: run.name };
    if (run.kind === "mode") return runMode(subject);
    if (run.kind === "stripAllOff") return runStripAllOff(subject);
    const locationStrips = strips.filter(({ locationId }) => locationId === subject.id);
    void confirmLocationAllOff(subject, locationStrips);
  }

  if (!isRetryable) return <Button label={t("runs.repeat")} isDisabled={!isLive} onPress={repeatRun} />;
  const label = t(isStoredRun(run) ? "runs.retryRest" : "common.retry");
  return <Button label={label} isDisabled={!isLive} onPress={() => retryRun(run)} />;
}
