import type { Strip } from "@qabas/contract";
import Gauge from "lucide-react-native/icons/gauge";
import Globe from "lucide-react-native/icons/globe";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isServerEncrypted } from "../../state/connection";
import { useServerTimeMs } from "../../state/server-time";
import { formatTime } from "../../text/format";
import { Notice } from "../../ui/Notice";

/** The ways in which a strip differs from the usual. Most strips have none. */
export function StripNotes({ strip }: { strip: Strip }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs();
  const isInOtherZone = strip.utcOffsetMinutes !== -new Date(nowMs).getTimezoneOffset();
  const localTime = formatTime(nowMs, nowMs, strip.utcOffsetMinutes);
  return (
    <>
      {!strip.encrypted && isServerEncrypted() && (
        <Notice kind="warning" icon={LockOpen} message={t("strip.unencrypted")} />
      )}
      {isInOtherZone && (
        <Notice icon={Globe} message={t("strip.timeZone", { zone: strip.timeZone, time: localTime })} />
      )}
      {strip.supportsMetering && !strip.metersOutlets && <Notice icon={Gauge} message={t("strip.wholeStripMeter")} />}
    </>
  );
}
