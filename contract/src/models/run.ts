import * as z from "zod";
import { callerIdSchema, idSchema, timestampSchema } from "../typed-input.ts";
import { modeEntrySchema } from "./mode.ts";

const runEntrySchema = modeEntrySchema.extend({
  result: z.enum(["pending", "acked", "failed", "timeout", "offline", "protected"]),
  /** The command that decides `result`; `null` for a skipped entry. An All off shares one among a strip's entries. */
  cmdId: z.string().nullable(),
});
export type RunEntry = z.infer<typeof runEntrySchema>;
export type RunEntryResult = RunEntry["result"];

export const runSchema = z.object({
  id: z.string(),
  kind: z.enum(["mode", "stripAllOff", "locationAllOff", "schedule", "timer"]),
  /** The id of the mode, strip, location, schedule or timer. */
  subjectId: idSchema,
  /** The subject's name when the run started. */
  name: z.string(),
  createdAt: timestampSchema,
  deadline: timestampSchema,
  /** A retry keeps the value of the run that it continues. */
  retryableUntil: timestampSchema,
  done: z.boolean(),
  applied: z.int(),
  total: z.int(),
  entries: z.array(runEntrySchema),
});
export type Run = z.infer<typeof runSchema>;
export type RunKind = Run["kind"];

export const runInputSchema = z.object({ runId: callerIdSchema });

/** "n of m applied": `applied` counts acknowledgements, and `total` leaves out protected outlets only. */
export function summarizeRun(entries: readonly RunEntry[]): Pick<Run, "done" | "applied" | "total"> {
  return {
    done: entries.every((entry) => entry.result !== "pending"),
    applied: entries.filter((entry) => entry.result === "acked").length,
    total: entries.filter((entry) => entry.result !== "protected").length,
  };
}
