import { ALERT_RULE_TYPES, type AlertRule, type AlertRulesInput, type AlertRuleType } from "@qabas/contract";
import { Op, type Transaction } from "sequelize";
import { queryRows } from "../db/query.ts";
import type { AlertContext } from "./models.ts";

const ENABLED_BY_DEFAULT: AlertRuleType[] = ["offline", "schedule"];

/** The account when `stripId` is null, otherwise one of its strips. */
type RuleScope = Pick<AlertRule, "userId" | "stripId">;

/** A scope has one rule per type. Deriving the id gives a default rule the id that it keeps once it is stored. */
function getRuleId({ userId, stripId }: RuleScope, type: AlertRuleType): string {
  return `${stripId ?? userId}_${type}`;
}

/** The strip's own rule, or else the account's, or else the default. Defaults are not stored. */
function resolveRule(storedRules: Map<string, AlertRule>, scope: RuleScope, type: AlertRuleType): AlertRule {
  const accountScope = { userId: scope.userId, stripId: null };
  const id = getRuleId(accountScope, type);
  const storedRule = storedRules.get(getRuleId(scope, type)) ?? storedRules.get(id);
  return storedRule ?? { id, ...accountScope, type, thresholdW: null, enabled: ENABLED_BY_DEFAULT.includes(type) };
}

async function loadStoredRules(
  { models }: AlertContext,
  where: { userId: string[]; type?: AlertRuleType },
  transaction?: Transaction,
): Promise<Map<string, AlertRule>> {
  const attributes = { exclude: ["lastFiredAt"] };
  const rules = await models.AlertRule.findAll({ where, attributes, raw: true, transaction });
  return new Map(rules.map((rule) => [rule.id, rule]));
}

/** Pairs each event with the rule of `type` that applies to its strip, in one query. */
export async function matchRules<Event extends RuleScope>(
  context: AlertContext,
  type: AlertRuleType,
  events: Event[],
  transaction?: Transaction,
): Promise<{ event: Event; rule: AlertRule }[]> {
  if (events.length === 0) return [];
  const userId = [...new Set(events.map((event) => event.userId))];
  const storedRules = await loadStoredRules(context, { userId, type }, transaction);
  return events.map((event) => ({ event, rule: resolveRule(storedRules, event, type) }));
}

/** The account's rule of every type, then its strips' own rules. */
export async function listRules(context: AlertContext, userId: string): Promise<AlertRule[]> {
  const storedRules = await loadStoredRules(context, { userId: [userId] });
  return [
    ...ALERT_RULE_TYPES.map((type) => resolveRule(storedRules, { userId, stripId: null }, type)),
    ...[...storedRules.values()].filter((rule) => rule.stripId !== null),
  ];
}

/** Updates rules in place, so that saving does not reset `lastFiredAt`. */
export async function replaceRules(
  { database, models, live }: AlertContext,
  scope: RuleScope,
  { rules }: AlertRulesInput,
): Promise<void> {
  const rows = rules.map((rule) => ({ id: getRuleId(scope, rule.type), ...scope, ...rule }));
  await database.transaction(async (transaction) => {
    await queryRows(database, "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [scope.userId], transaction);
    await models.AlertRule.destroy({ where: { ...scope, id: { [Op.notIn]: rows.map((row) => row.id) } }, transaction });
    await models.AlertRule.bulkCreate(rows, { updateOnDuplicate: ["enabled", "thresholdW"], transaction });
  });
  live.notifyChange(scope.userId, { resource: "alertRules" });
}
