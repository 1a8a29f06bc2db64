import { useTranslation } from "react-i18next";
import { useStripTotals } from "../../state/strip-totals";
import type { StripDetails } from "../../state/strips-store";
import { joinDetails } from "../../text/format";
import { formatReading } from "../strip/strip-text";

/** A component of its own, so that a report redraws this text and not its parent. */
export function TotalsText({ strips }: { strips: StripDetails[] }): string {
  const { t } = useTranslation();
  const { onOutletCount, hasUnknownOutlets, offlineStripCount, watts } = useStripTotals(strips);
  return joinDetails(
    // "No outlet is on" cannot be said while some outlet's state is unknown.
    (onOutletCount > 0 || !hasUnknownOutlets) && t("home.onOutlets", { count: onOutletCount }),
    formatReading(watts),
    offlineStripCount > 0 && t("home.offlineStrips", { count: offlineStripCount }),
  );
}
