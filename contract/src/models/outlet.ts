import * as z from "zod";
import { LIMITS } from "../limits.ts";
import { createNameSchema, idSchema } from "../typed-input.ts";

export const OUTLET_ICONS = ["router", "computer", "tv", "fridge", "lamp", "other"] as const;
export type OutletIcon = (typeof OUTLET_ICONS)[number];

export const outletIndexSchema = z
  .int()
  .min(0)
  .max(LIMITS.outletsPerStrip - 1);

export const actionSchema = z.enum(["on", "off"]);
export type Action = z.infer<typeof actionSchema>;

export const outletSchema = z.object({
  id: idSchema,
  stripId: idSchema,
  index: outletIndexSchema,
  name: z.string(),
  icon: z.enum(OUTLET_ICONS),
  /** `unknown` while the strip is offline, and until it has stated this outlet's value. */
  state: z.enum(["on", "off", "unknown"]),
  pendingCommandId: z.string().nullable(),
  watts: z.number().nullable(),
  favourite: z.boolean(),
  protected: z.boolean(),
});
export type Outlet = z.infer<typeof outletSchema>;
export type OutletState = Outlet["state"];

export const outletInputSchema = z.object({
  name: createNameSchema(LIMITS.outletNameLength),
  icon: z.enum(OUTLET_ICONS),
  favourite: z.boolean(),
  protected: z.boolean(),
});
export const outletPatchSchema = outletInputSchema.partial();
export type OutletPatch = z.infer<typeof outletPatchSchema>;

export function toAction(on: boolean): Action {
  return on ? "on" : "off";
}
