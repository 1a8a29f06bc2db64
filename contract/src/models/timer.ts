import * as z from "zod";
import { idSchema, timestampSchema } from "../typed-input.ts";
import { actionSchema, outletIndexSchema } from "./outlet.ts";
import { firingResultSchema } from "./schedule.ts";

export const MAXIMUM_TIMER_MINUTES = 24 * 60;

export const timerSchema = z.object({
  id: idSchema,
  stripId: idSchema,
  outletIndex: outletIndexSchema,
  action: actionSchema,
  runAt: timestampSchema,
  status: z.enum(["active", "done", "cancelled"]),
  /** `null` until the timer has fired and its run has ended. */
  result: firingResultSchema.nullable(),
});
export type Timer = z.infer<typeof timerSchema>;

export const timerInputSchema = z.object({
  action: actionSchema,
  minutes: z.int("invalid_duration").min(1, "invalid_duration").max(MAXIMUM_TIMER_MINUTES, "invalid_duration"),
});
export type TimerInput = z.infer<typeof timerInputSchema>;
