import { actionSchema } from "@qabas/contract";
import { t } from "../../text/i18n";
import type { OutletChoice } from "./mode-entries";

/** A phrase for each action that occurs in `choices`, with the number of its outlets. */
export function summarizeChoices(choices: OutletChoice[]): string[] {
  return actionSchema.options.flatMap((action) => {
    const count = choices.filter((choice) => choice === action).length;
    return count === 0 ? [] : t("modes.actionCount", { action: t(`common.action.${action}`), count });
  });
}
