import { formatWatts, isolateLeftToRight, type Action, type FiringResult, type Notification } from "@qabas/contract";
import type { OutletChangedEvent } from "../events.ts";
import { formatOutlets, formatPlural, formatStrip } from "./phrases.ts";
import type { StripLabels } from "./strip-labels.ts";

export type AlertText = Pick<Notification, "ruleType" | "severity" | "title" | "body">;

export interface FiringOutcome {
  kind: "schedule" | "timer";
  /** A schedule's time of day. */
  name: string;
  action: Action;
  outletIndexes: number[];
  result: Exclude<FiringResult, "protected">;
}

const ACTION_NAMES: Record<Action, string> = { on: "تشغيل", off: "إطفاء" };

const CAUSE_PHRASES: Record<OutletChangedEvent["cause"], string> = {
  manual: "من التطبيق",
  mode: "عند تشغيل أحد الأوضاع",
  schedule: "حسب الجدول",
  timer: "عند انتهاء المؤقّت",
  changedAtStrip: "من المشترك نفسه",
  changedWhileAway: "أثناء انقطاع الاتصال",
};

export function describeOutage(strip: StripLabels): AlertText {
  const body = `انقطع اتصال ${formatStrip(strip)}. تحقّق من الكهرباء والإنترنت.`;
  return { ruleType: "offline", severity: "warning", title: "مشترك غير متصل", body };
}

export function describeOutletChange(
  strip: StripLabels,
  outletIndexes: number[],
  { state, cause }: Pick<OutletChangedEvent, "state" | "cause">,
): AlertText {
  const action = ACTION_NAMES[state];
  return {
    ruleType: "outletChange",
    severity: "info",
    title: `تم ${action} ${formatPlural(outletIndexes.length, { one: "منفذ", two: "منفذين", other: "# منافذ" })}`,
    body: `تم ${action} ${formatOutlets(strip, outletIndexes)} في ${formatStrip(strip)} ${CAUSE_PHRASES[cause]}.`,
  };
}

export function describeProtectedOutletsOff(strip: StripLabels, outletIndexes: number[]): AlertText {
  const count = outletIndexes.length;
  const state = formatPlural(count, { one: "مطفأ", two: "مطفآن", other: "مطفأة" });
  const restart = formatPlural(count, { one: "تشغيله", two: "تشغيلهما", other: "تشغيلها" });
  return {
    ruleType: "outletChange",
    severity: "warning",
    title: `${formatPlural(count, { one: "منفذ محمي", two: "منفذان محميان", other: "# منافذ محمية" })} ${state}`,
    body: `عاد اتصال ${formatStrip(strip)}، لكنّ ${formatOutlets(strip, outletIndexes)} ${state}. لن يُعاد ${restart} تلقائيًا.`,
  };
}

export function describeFiring(strip: StripLabels, firing: FiringOutcome): AlertText {
  const subject = firing.kind === "timer" ? "المؤقّت" : `جدول الساعة ${isolateLeftToRight(firing.name)}`;
  const task = `${ACTION_NAMES[firing.action]} ${formatOutlets(strip, firing.outletIndexes)}`;
  const stripPhrase = formatStrip(strip);
  if (firing.result === "ok") {
    return {
      ruleType: "schedule",
      severity: "info",
      title: `تم تنفيذ ${subject}`,
      body: `تم ${task} في ${stripPhrase}.`,
    };
  }
  const reason = {
    offline: `تعذّر ${task} لأن ${stripPhrase} كان غير متصل`,
    unconfirmed: `لم يؤكد ${stripPhrase} ${task}`,
    refused: `رفض ${stripPhrase} ${task}`,
    late: `فات موعد ${task} في ${stripPhrase} أثناء توقف الخادم`,
  }[firing.result];
  const body = `${reason}. لن تُعاد المحاولة.`;
  // An unconfirmed command may still have switched the outlet.
  const title = `${firing.result === "unconfirmed" ? "لم يتأكد" : "تعذّر"} تنفيذ ${subject}`;
  return { ruleType: "schedule", severity: "warning", title, body };
}

export function describeOverConsumption(strip: StripLabels, thresholdW: number, watts: number): AlertText {
  return {
    ruleType: "overConsumption",
    severity: "warning",
    title: "استهلاك مرتفع",
    body: `تجاوز استهلاك ${formatStrip(strip)} حدّ ${formatWatts(thresholdW)} لمدة 5 دقائق متواصلة. آخر قراءة: ${formatWatts(watts)}.`,
  };
}
