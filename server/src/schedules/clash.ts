import type { ScheduleInput } from "@qabas/contract";

function hasCommonValue(first: number[], second: number[]): boolean {
  return first.some((value) => second.includes(value));
}

/** Whether both are enabled and give one outlet opposite actions at the same time of the same weekday. */
export function isClash(first: ScheduleInput, second: ScheduleInput): boolean {
  return (
    first.enabled &&
    second.enabled &&
    first.action !== second.action &&
    first.time === second.time &&
    hasCommonValue(first.days, second.days) &&
    hasCommonValue(first.outletIndexes, second.outletIndexes)
  );
}
