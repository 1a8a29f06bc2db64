import Globe from "lucide-react-native/icons/globe";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeTimeZone, formatUtcOffset } from "../../editors/strip/time-zone-choices";
import { differsFromPhoneZone, useServerTimeMs } from "../../state/server-time";
import type { StripDetails } from "../../state/strips-store";
import { useTimeZones } from "../../state/time-zones-store";
import { formatClockTime } from "../../text/schedule-text";
import { Notice } from "../../ui/Notice";

/** Shown while the strip's clocks read differently from the phone's. */
export function TimeZoneNotice({ strip }: { strip: StripDetails }): ReactElement | null {
  const nowMs = useServerTimeMs();
  return differsFromPhoneZone(strip.utcOffsetMinutes, nowMs) ? <OtherZoneNotice strip={strip} nowMs={nowMs} /> : null;
}

// A component of its own, so that the list of zones is loaded only when it is needed.
function OtherZoneNotice({ strip, nowMs }: { strip: StripDetails; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const option = useTimeZones().data?.find(({ name }) => name === strip.timeZone);
  const zone = option ? describeTimeZone(option).title : formatUtcOffset(strip.utcOffsetMinutes);
  const time = formatClockTime(nowMs, strip.utcOffsetMinutes);
  return <Notice icon={Globe} message={t("schedules.timeZone", { zone, time })} />;
}
