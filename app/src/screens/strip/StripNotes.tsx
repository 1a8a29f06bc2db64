import type { Strip } from "@qabas/contract";
import Gauge from "lucide-react-native/icons/gauge";
import Globe from "lucide-react-native/icons/globe";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatUtcOffset } from "../../editors/strip/time-zone-choices";
import { isServerEncrypted } from "../../state/connection";
import { differsFromPhoneZone, useServerTimeMs } from "../../state/server-time";
import { TIME_ZONE_CITIES } from "../../text/ar/time-zone-cities";
import { formatTime } from "../../text/format";
import { Notice } from "../../ui/Notice";

/** The ways in which a strip differs from the usual. Most strips have none. */
export function StripNotes({ strip }: { strip: Strip }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs();
  const isInOtherZone = differsFromPhoneZone(strip.utcOffsetMinutes, nowMs);
  const zone = TIME_ZONE_CITIES[strip.timeZone] ?? formatUtcOffset(strip.utcOffsetMinutes);
  const localTime = formatTime(nowMs, nowMs, strip.utcOffsetMinutes);
  return (
    <>
      {!strip.encrypted && isServerEncrypted() && (
        <Notice kind="warning" icon={LockOpen} message={t("strip.unencrypted")} />
      )}
      {isInOtherZone && <Notice icon={Globe} message={t("strip.timeZone", { zone, time: localTime })} />}
      {strip.supportsMetering && !strip.metersOutlets && <Notice icon={Gauge} message={t("strip.wholeStripMeter")} />}
    </>
  );
}
