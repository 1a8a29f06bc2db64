import { joinDetails } from "../../text/format";
import { t } from "../../text/i18n";
import type { OutletChoice } from "./mode-entries";

/** How many outlets are turned on and off. Empty when every outlet is left out. */
export function summarizeChoices(choices: OutletChoice[]): string {
  const onCount = choices.filter((choice) => choice === "on").length;
  const offCount = choices.filter((choice) => choice === "off").length;
  return joinDetails(onCount > 0 && t("modes.onCount", { onCount }), offCount > 0 && t("modes.offCount", { offCount }));
}
