import type * as z from "zod";
import { t } from "./i18n";

function getIssueParams(issue: z.core.$ZodIssue): Record<string, unknown> {
  if (issue.code === "too_small") return { count: Number(issue.minimum) };
  if (issue.code === "too_big") return { count: Number(issue.maximum) };
  return (issue.code === "custom" && issue.params) || {};
}

/** The contract's issue messages are keys of `validation`. Any other message is zod's own English, and is not shown. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  return t(`validation.${issue.message}`, { ...getIssueParams(issue), defaultValue: t("validation.invalid") });
}
