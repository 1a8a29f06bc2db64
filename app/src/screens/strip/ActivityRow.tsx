import type { ActivityItem } from "@qabas/contract";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Layers from "lucide-react-native/icons/layers";
import Pointer from "lucide-react-native/icons/pointer";
import Smartphone from "lucide-react-native/icons/smartphone";
import Timer from "lucide-react-native/icons/timer";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import ZapOff from "lucide-react-native/icons/zap-off";
import type { ReactElement } from "react";
import type { StripDetails } from "../../state/strips-store";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { describeActivity } from "./activity-text";

const CAUSE_ICONS = {
  manual: Smartphone,
  mode: Layers,
  schedule: CalendarClock,
  timer: Timer,
  changedAtStrip: Pointer,
  changedWhileAway: ZapOff,
  wentOffline: WifiOff,
  cameOnline: Wifi,
};

const STATUS_COLORS = {
  pending: colors.textSecondary,
  acked: colors.success,
  failed: colors.error,
  timeout: colors.error,
};

interface ActivityRowProps {
  item: ActivityItem;
  strip: StripDetails;
  time: string;
}

export function ActivityRow({ item, strip, time }: ActivityRowProps): ReactElement {
  const { title, cause, outcome } = describeActivity(item, strip);
  return (
    <ListRow
      testID="activity-row"
      title={title}
      subtitle={cause}
      icon={CAUSE_ICONS[item.kind === "command" ? item.command.source : item.kind]}
      iconColor={item.kind === "wentOffline" ? colors.error : colors.textSecondary}
      trailing={
        <Text variant="caption" color={colors.textSecondary}>
          {time}
        </Text>
      }
    >
      {item.kind === "command" && (
        <Text variant="caption" color={STATUS_COLORS[item.command.status]}>
          {outcome}
        </Text>
      )}
    </ListRow>
  );
}
