import { ScheduleClashError } from "../../state/schedules-store";
import type { StripDetails } from "../../state/strips-store";
import { describeError } from "../../text/error-text";
import { t } from "../../text/i18n";
import { describeSchedule } from "../../text/schedule-text";

export function describeSaveFailure(error: unknown, strip: StripDetails): string {
  if (!(error instanceof ScheduleClashError)) return describeError(error);
  return t("schedules.clash", { schedule: describeSchedule(error.otherSchedule, strip.outlets) });
}
