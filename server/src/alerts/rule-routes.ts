import { alertRulesInputSchema, supportsAlertRule } from "@qabas/contract";
import type { Router } from "express";
import { ApiError } from "../http/api-error.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import { findOwnedStrip } from "../strips/ownership.ts";
import type { AlertContext } from "./models.ts";
import { listRules, replaceRules } from "./rules.ts";

export function addRuleRoutes(context: AlertContext, router: Router): void {
  router.get("/alert-rules", async (_request, response) => {
    response.json(await listRules(context, getCaller(response).userId));
  });

  router.put("/alert-rules", async (request, response) => {
    const { userId } = getCaller(response);
    await replaceRules(context, { userId, stripId: null }, parseInput(alertRulesInputSchema, request.body));
    response.json(await listRules(context, userId));
  });

  router.put("/strips/:id/alert-rules", async (request, response) => {
    const { userId } = getCaller(response);
    const strip = await findOwnedStrip(context.models, userId, parseIdParameter(request));
    const input = parseInput(alertRulesInputSchema, request.body);
    const unsupportedRule = input.rules.find((rule) => !supportsAlertRule(strip, rule.type));
    if (unsupportedRule) throw new ApiError("not_supported", `the strip cannot serve ${unsupportedRule.type} rules`);
    await replaceRules(context, { userId, stripId: strip.id }, input);
    response.json(await listRules(context, userId));
  });
}
