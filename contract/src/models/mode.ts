import * as z from "zod";
import { LIMITS } from "../limits.ts";
import { createNameSchema, idSchema } from "../typed-input.ts";
import { actionSchema, outletIndexSchema } from "./outlet.ts";

export const modeEntrySchema = z.object({ stripId: idSchema, outletIndex: outletIndexSchema, state: actionSchema });
export type ModeEntry = z.infer<typeof modeEntrySchema>;

export const modeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  entries: z.array(modeEntrySchema),
});
export type Mode = z.infer<typeof modeSchema>;

function hasDistinctOutlets(entries: ModeEntry[]): boolean {
  return new Set(entries.map((entry) => `${entry.stripId}/${entry.outletIndex}`)).size === entries.length;
}

export const modeInputSchema = z.object({
  name: createNameSchema(LIMITS.modeNameLength),
  entries: z
    .array(modeEntrySchema)
    .min(1, "outlet_required")
    .max(LIMITS.entriesPerMode, "too_many_outlets")
    .refine(hasDistinctOutlets, "duplicate_outlet"),
});
export type ModeInput = z.infer<typeof modeInputSchema>;
