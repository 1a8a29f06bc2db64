import * as z from "zod";
import { idSchema, normalizeTypedInput, timestampSchema } from "../typed-input.ts";
import { actionSchema, outletIndexSchema } from "./outlet.ts";

export const SCHEDULES_PER_STRIP = 50;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** How one firing of a schedule or timer ended. `protected` means that every outlet was skipped. */
export const firingResultSchema = z.enum(["ok", "protected", "late", "offline", "unconfirmed", "refused"]);
export type FiringResult = z.infer<typeof firingResultSchema>;

export function isFailedFiring(result: FiringResult): boolean {
  return result !== "ok" && result !== "protected";
}

function sortDistinct<Value extends number>(values: Value[]): Value[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** Accepts `7:05` and any digit style, and yields `07:05`. */
const timeOfDaySchema = z
  .string()
  .overwrite((time) =>
    time
      .split(":")
      .map((part) => normalizeTypedInput(part).replace(/^\d$/, "0$&"))
      .join(":"),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "invalid_time");

export const scheduleInputSchema = z.object({
  outletIndexes: z.array(outletIndexSchema).min(1, "outlet_required").overwrite(sortDistinct),
  action: actionSchema,
  /** In the strip's time zone. */
  time: timeOfDaySchema,
  days: z.array(z.literal(WEEKDAYS)).min(1, "day_required").overwrite(sortDistinct),
  enabled: z.boolean(),
});
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const schedulePatchSchema = scheduleInputSchema.partial();
export type SchedulePatch = z.infer<typeof schedulePatchSchema>;

export const scheduleSchema = scheduleInputSchema.extend({
  id: idSchema,
  stripId: idSchema,
  /** `null` while disabled. */
  nextRunAt: timestampSchema.nullable(),
  /** The strip's offset at `nextRunAt`, which differs from its current one across a clock change. */
  nextRunUtcOffsetMinutes: z.int().nullable(),
  /** When the latest finished firing was due. */
  lastRunAt: timestampSchema.nullable(),
  lastRunUtcOffsetMinutes: z.int().nullable(),
  lastResult: z.enum(["ok", "failed"]).nullable(),
  /** The detail behind `lastResult`. */
  lastFiringResult: firingResultSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
