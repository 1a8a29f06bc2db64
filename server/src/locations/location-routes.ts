import { randomUUID } from "node:crypto";
import { LIMITS, locationInputSchema, locationOrderSchema, type Location } from "@qabas/contract";
import type { Router } from "express";
import type { ServerContext } from "../context.ts";
import { createWithinQuota } from "../db/account-quota.ts";
import { queryRows } from "../db/query.ts";
import { ApiError } from "../http/api-error.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import { findOwnedLocation } from "../strips/ownership.ts";

const REORDER_SQL = `
  UPDATE locations SET sort_order = position - 1
  FROM unnest($1::uuid[]) WITH ORDINALITY AS ordered (id, position) WHERE locations.id = ordered.id`;

export function addLocationRoutes({ database, models, live }: ServerContext, router: Router): void {
  function listLocations(userId: string): Promise<Location[]> {
    return models.Location.findAll({ where: { userId }, order: ["sortOrder", "id"], raw: true });
  }

  router.get("/locations", async (_request, response) => {
    response.json(await listLocations(getCaller(response).userId));
  });

  router.post("/locations", async (request, response) => {
    const { userId } = getCaller(response);
    const { name } = parseInput(locationInputSchema, request.body);
    const quota = { model: models.Location, userId, limit: LIMITS.locationsPerAccount };
    const location = await createWithinQuota(database, quota, async (transaction) => {
      const lastOrder: number | null = await models.Location.max("sortOrder", { where: { userId }, transaction });
      const sortOrder = (lastOrder ?? -1) + 1;
      return models.Location.create({ id: randomUUID(), userId, name, sortOrder }, { transaction });
    });
    live.notifyChange(userId, { resource: "locations" });
    response.status(201).json(location);
  });

  router.put("/locations/order", async (request, response) => {
    const { userId } = getCaller(response);
    const { ids } = parseInput(locationOrderSchema, request.body);
    const currentIds = new Set((await listLocations(userId)).map((location) => location.id));
    if (ids.some((id) => !currentIds.has(id))) throw new ApiError("not_found", "location not found");
    await queryRows(database, REORDER_SQL, [[...new Set([...ids, ...currentIds])]]);
    live.notifyChange(userId, { resource: "locations" });
    response.json(await listLocations(userId));
  });

  router.patch("/locations/:id", async (request, response) => {
    const { userId } = getCaller(response);
    const location = await findOwnedLocation(models, userId, parseIdParameter(request));
    const { name } = parseInput(locationInputSchema, request.body);
    await models.Location.update({ name }, { where: { id: location.id } });
    live.notifyChange(userId, { resource: "locations" });
    response.json({ ...location, name });
  });

  router.delete("/locations/:id", async (request, response) => {
    const { userId } = getCaller(response);
    const { id } = await findOwnedLocation(models, userId, parseIdParameter(request));
    // The foreign key clears `locationId` on its strips.
    await models.Location.destroy({ where: { id } });
    live.notifyChange(userId, { resource: "locations" });
    live.notifyChange(userId, { resource: "strips" });
    response.status(204).end();
  });
}
