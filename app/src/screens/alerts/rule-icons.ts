import type { AlertRuleType } from "@qabas/contract";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Gauge from "lucide-react-native/icons/gauge";
import Power from "lucide-react-native/icons/power";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { IconComponent } from "../../ui/icons";

export const ruleIcons: Record<AlertRuleType, IconComponent> = {
  offline: WifiOff,
  schedule: CalendarClock,
  outletChange: Power,
  overConsumption: Gauge,
};
