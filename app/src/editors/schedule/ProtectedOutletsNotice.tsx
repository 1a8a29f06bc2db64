import type { ScheduleInput } from "@qabas/contract";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StripDetails } from "../../state/strips-store";
import { listOutletNames } from "../../text/schedule-text";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";

interface ProtectedOutletsNoticeProps extends Pick<ScheduleInput, "action" | "outletIndexes"> {
  strip: StripDetails;
  /** A plain line, for use inside a row. */
  isCompact?: boolean;
}

/** Names the outlets that a schedule or timer will skip. */
export function ProtectedOutletsNotice({
  strip,
  action,
  outletIndexes,
  isCompact,
}: ProtectedOutletsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const outlets = strip.outlets.filter((outlet) => outlet.protected && outletIndexes.includes(outlet.index));
  if (action === "on" || outlets.length === 0) return null;
  const message = t("schedules.protectedOutlets", { count: outlets.length, names: listOutletNames(outlets) });
  if (isCompact) {
    return (
      <Text variant="caption" color={colors.accent}>
        {message}
      </Text>
    );
  }
  return <Notice kind="warning" icon={Shield} message={message} />;
}
