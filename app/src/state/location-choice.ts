import { idSchema, locationInputSchema } from "@qabas/contract";
import * as z from "zod";
import { createLocation, locationsStore } from "./locations-store";

/** A strip's location as a form holds it. A `null` id is "No location". */
export const locationChoiceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("existing"), id: idSchema.nullable() }),
  locationInputSchema.extend({ kind: z.literal("new") }),
]);
export type LocationChoice = z.infer<typeof locationChoiceSchema>;

/** Reuses a location of the same name, so that repeating a save that failed halfway creates no duplicate. */
export async function resolveLocationId(choice: LocationChoice): Promise<string | null> {
  if (choice.kind === "existing") return choice.id;
  const location = locationsStore.getData()?.find(({ name }) => name === choice.name);
  return (location ?? (await createLocation(choice.name))).id;
}
