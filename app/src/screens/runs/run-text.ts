import { isolateName, quoteName, type Run } from "@qabas/contract";
import { isFailedEntry } from "../../state/live/run-results";
import { isStoredRun, type RunRequest } from "../../state/runs-store";
import type { StripDetails } from "../../state/strips-store";
import { t } from "../../text/i18n";

const NAMED_OUTLET_COUNT = 3;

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

/** Names the first failed outlets. In a run over several strips each has its strip, since outlets often share a name. */
export function describeFailedOutlets({ entries }: Run, strips: StripDetails[]): string | undefined {
  const failures = entries.filter(isFailedEntry);
  const hasSeveralStrips = entries.some(({ stripId }) => stripId !== entries[0]?.stripId);
  const names = failures.slice(0, NAMED_OUTLET_COUNT).flatMap(({ stripId, outletIndex }) => {
    const strip = strips.find(({ id }) => id === stripId);
    const outlet = strip?.outlets[outletIndex];
    if (!outlet) return [];
    const name = quoteName(outlet.name);
    return hasSeveralStrips ? `${name} (${isolateName(strip.name)})` : name;
  });
  if (names.length === 0) return undefined;
  const key = failures.length > names.length ? "unappliedAndMore" : "unapplied";
  return t(`runs.notice.${key}`, { names: names.join(" و") });
}
