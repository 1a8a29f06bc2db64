import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StripDetails } from "../../state/strips-store";
import { Notice } from "../../ui/Notice";
import { TimeZoneNotice } from "../schedules/TimeZoneNotice";
import { UnencryptedNotice } from "./UnencryptedNotice";

/** The ways in which a strip differs from the usual. Most strips have none. */
export function StripNotes({ strip }: { strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <UnencryptedNotice strip={strip} />
      <TimeZoneNotice strip={strip} />
      {strip.supportsMetering && !strip.metersOutlets && <Notice icon={Gauge} message={t("strip.wholeStripMeter")} />}
    </>
  );
}
