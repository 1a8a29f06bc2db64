import * as z from "zod";
import { idSchema, timestampSchema } from "../typed-input.ts";
import { outletIndexSchema } from "./outlet.ts";

export const ENERGY_RANGES = ["day", "week", "month"] as const;
export type EnergyRange = (typeof ENERGY_RANGES)[number];

export const energyQuerySchema = z.object({
  range: z.enum(ENERGY_RANGES).default("day"),
  /** Absent or empty means the whole strip. */
  outlet: z
    .string()
    .regex(/^\d*$/)
    .optional()
    .transform((text) => (text ? Number(text) : null))
    .pipe(outletIndexSchema.nullable()),
});
export type EnergyQuery = z.infer<typeof energyQuerySchema>;

const energyTotalsSchema = z.object({
  /** The minutes that readings covered, rounded up within each hour. */
  periodMinutes: z.int(),
  energyWh: z.number(),
  avgW: z.number(),
  peakW: z.number(),
});
export type EnergyTotals = z.infer<typeof energyTotalsSchema>;

const energySampleSchema = energyTotalsSchema.extend({
  stripId: idSchema,
  /** `null` is the whole strip. */
  outletIndex: outletIndexSchema.nullable(),
  periodStart: timestampSchema,
});

export const energyReportSchema = energyTotalsSchema.extend({
  /** Every hour of the day, or every day of the week or month, in the strip's time zone. */
  periods: z.array(z.object({ periodStart: timestampSchema, utcOffsetMinutes: z.int() })),
  /** One per period that has readings. A period without a point is a gap, not zero. */
  points: z.array(energySampleSchema),
});
export type EnergyReport = z.infer<typeof energyReportSchema>;
