import { isolateName, WEEKDAYS, type Action, type Weekday } from "@qabas/contract";
import Power from "lucide-react-native/icons/power";
import PowerOff from "lucide-react-native/icons/power-off";
import type { StripDetails } from "../../state/strips-store";
import { t } from "../../text/i18n";
import type { Choice } from "../../ui/SegmentedChoice";

export const ACTION_ICONS = { on: Power, off: PowerOff };

export const ACTION_CHOICES: Choice<Action>[] = (["on", "off"] as const).map((action) => ({
  value: action,
  label: t(`common.action.${action}`),
  icon: ACTION_ICONS[action],
  tone: action,
}));

export const WEEKDAY_CHOICES: Choice<Weekday>[] = WEEKDAYS.map((day) => ({
  value: day,
  label: t(`schedules.weekdays.${day}`),
}));

export function getOutletChoices(strip: StripDetails): Choice<number>[] {
  return strip.outlets.map((outlet) => ({ value: outlet.index, label: isolateName(outlet.name) }));
}
