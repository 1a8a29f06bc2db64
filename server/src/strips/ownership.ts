import type { Location } from "@qabas/contract";
import type { FindOptions } from "sequelize";
import { requireFound } from "../http/api-error.ts";
import type { StripModels, StripRow } from "./models.ts";

export async function findOwnedStrip(
  models: StripModels,
  userId: string,
  stripId: string,
  options: Pick<FindOptions, "transaction" | "lock"> = {},
): Promise<StripRow> {
  return requireFound(await models.Strip.findOne({ where: { id: stripId, userId }, raw: true, ...options }), "strip");
}

export async function findOwnedLocation(models: StripModels, userId: string, locationId: string): Promise<Location> {
  return requireFound(await models.Location.findOne({ where: { id: locationId, userId }, raw: true }), "location");
}
