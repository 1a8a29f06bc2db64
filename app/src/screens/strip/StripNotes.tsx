import Gauge from "lucide-react-native/icons/gauge";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isServerEncrypted } from "../../state/connection";
import type { StripDetails } from "../../state/strips-store";
import { Notice } from "../../ui/Notice";
import { TimeZoneNotice } from "../schedules/TimeZoneNotice";

/** The ways in which a strip differs from the usual. Most strips have none. */
export function StripNotes({ strip }: { strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!strip.encrypted && isServerEncrypted() && (
        <Notice kind="warning" icon={LockOpen} message={t("strip.unencrypted")} />
      )}
      <TimeZoneNotice strip={strip} />
      {strip.supportsMetering && !strip.metersOutlets && <Notice icon={Gauge} message={t("strip.wholeStripMeter")} />}
    </>
  );
}
