import { isolateName, type Run } from "@qabas/contract";
import { isStoredRun, type RunRequest } from "../../state/runs-store";
import { t } from "../../text/i18n";

export function describeRunTitle({ kind, name }: Run | RunRequest): string {
  return kind === "mode" ? isolateName(name) : t("runs.allOffTitle", { name: isolateName(name) });
}

/** «تم تطبيق 2 من 3», or what is known of a request that has no stored run. */
export function describeRunProgress(run: Run | RunRequest): string {
  if (isStoredRun(run)) {
    const { applied, total, entries } = run;
    return total === 0 && entries.length > 0 ? t("runs.allProtected") : t("runs.applied", { applied, total });
  }
  const { status } = run;
  return t(`runs.request.${status === "sending" || status === "unanswered" ? status : "notStarted"}`);
}

export function describeRequestFailure({ status }: RunRequest): string | undefined {
  if (status === "sending") return undefined;
  return status === "unanswered" || status === "undelivered"
    ? t(`runs.request.${status}Detail`)
    : t(`errors.${status}`);
}
