import type { PushMessage } from "@qabas/contract";
import type { AlertText } from "./alert-texts.ts";
import { formatPlural, formatStripName, type StripName } from "./phrases.ts";

const LISTED_COUNT = 3;

export interface PushedAlert extends AlertText, StripName {
  stripId: string;
}

function summarizeOutages(alerts: PushedAlert[]): Pick<PushMessage, "title" | "body"> {
  const strips = formatPlural(alerts.length, { two: "مشتركَين", few: "# مشتركات", many: "# مشتركًا", other: "# مشترك" });
  const names = alerts.slice(0, LISTED_COUNT).map(formatStripName);
  if (alerts.length > LISTED_COUNT) names.push("غيرها");
  return { title: `انقطع اتصال ${strips}`, body: `تحقّق من الكهرباء والإنترنت: ${names.join(" و")}.` };
}

/** Warnings come first, so that one failure among forty successes is visible in the push. */
function summarizeAlerts(alerts: PushedAlert[]): Pick<PushMessage, "title" | "body"> {
  const getRank = (alert: PushedAlert): number => (alert.severity === "warning" ? 0 : 1);
  const listedAlerts = alerts.toSorted((first, second) => getRank(first) - getRank(second)).slice(0, LISTED_COUNT);
  return {
    title: formatPlural(alerts.length, {
      two: "تنبيهان جديدان",
      few: "# تنبيهات جديدة",
      many: "# تنبيهًا جديدًا",
      other: "# تنبيه جديد",
    }),
    body: listedAlerts.map((alert) => alert.body).join("\n"),
  };
}

/** The content of one push for alerts of the same account and rule type. */
export function describePush(alerts: [PushedAlert, ...PushedAlert[]]): Omit<PushMessage, "id"> {
  const [{ ruleType, title, body, stripId }] = alerts;
  if (alerts.length === 1) return { title, body, stripId };
  const summary = ruleType === "offline" ? summarizeOutages(alerts) : summarizeAlerts(alerts);
  return { ...summary, stripId: alerts.every((alert) => alert.stripId === stripId) ? stripId : null };
}
