import type { ScheduleInput } from "@qabas/contract";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StripDetails } from "../../state/strips-store";
import { listOutletNames } from "../../text/schedule-text";
import { Notice } from "../../ui/Notice";

interface ProtectedOutletsNoticeProps extends Pick<ScheduleInput, "action" | "outletIndexes"> {
  strip: StripDetails;
}

/** Names the outlets that a schedule or timer will skip. */
export function ProtectedOutletsNotice({
  strip,
  action,
  outletIndexes,
}: ProtectedOutletsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const outlets = strip.outlets.filter((outlet) => outlet.protected && outletIndexes.includes(outlet.index));
  if (action === "on" || outlets.length === 0) return null;
  const message = t("schedules.protectedOutlets", { count: outlets.length, names: listOutletNames(outlets) });
  return <Notice kind="warning" icon={Shield} message={message} />;
}
