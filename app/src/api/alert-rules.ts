import type { AlertRule, AlertRulesInput } from "@qabas/contract";
import { api } from "./client";

export const alertRulesApi = {
  listRules: (): Promise<AlertRule[]> => api.get("/alert-rules"),
  /** Resolves to every rule of the account. */
  replaceRules: (input: AlertRulesInput, stripId?: string): Promise<AlertRule[]> =>
    api.put(stripId ? `/strips/${stripId}/alert-rules` : "/alert-rules", input),
};
