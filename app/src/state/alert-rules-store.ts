import type { AlertRule, AlertRulesInput } from "@qabas/contract";
import { alertRulesApi } from "../api/alert-rules";
import { createResourceStore } from "./resource-store";

const rulesStore = createResourceStore<AlertRule[]>({ load: alertRulesApi.listRules, reloadOn: ["alertRules"] });

export const useAlertRules = rulesStore.useResource;

/** Replaces the strip's own rules, or the account's without `stripId`. */
export async function saveAlertRules(input: AlertRulesInput, stripId?: string): Promise<void> {
  const rules = await alertRulesApi.replaceRules(input, stripId);
  rulesStore.updateData(undefined, () => rules);
}
