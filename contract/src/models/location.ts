import * as z from "zod";
import { LIMITS } from "../limits.ts";
import { createNameSchema, idSchema } from "../typed-input.ts";

export const locationSchema = z.object({ id: idSchema, userId: idSchema, name: z.string(), sortOrder: z.int() });
export type Location = z.infer<typeof locationSchema>;

export const locationInputSchema = z.object({ name: createNameSchema(LIMITS.locationNameLength) });

/** Locations missing from `ids` keep their relative order, after the listed ones. */
export const locationOrderSchema = z.object({ ids: z.array(idSchema).max(LIMITS.locationsPerAccount) });
