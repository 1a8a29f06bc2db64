import { outletPatchSchema, stripPatchSchema } from "@qabas/contract";
import type { Router } from "express";
import type { ServerContext } from "../context.ts";
import { requireFound } from "../http/api-error.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput, parseOutletIndexParameter } from "../http/request-input.ts";
import { findOwnedLocation, findOwnedStrip } from "./ownership.ts";
import { readStrip, readStrips } from "./read-strips.ts";
import { listTimeZones, parseTimeZone } from "./time-zone.ts";

export function addStripRoutes(context: ServerContext, router: Router): void {
  const { database, models, live, hints, clock } = context;

  router.get("/strips", async (_request, response) => {
    response.json(await readStrips(context, { userId: getCaller(response).userId }));
  });

  router.get("/strips/:id", async (request, response) => {
    response.json(await readStrip(context, getCaller(response).userId, parseIdParameter(request)));
  });

  router.patch("/strips/:id", async (request, response) => {
    const { userId } = getCaller(response);
    const { id } = await findOwnedStrip(models, userId, parseIdParameter(request));
    const patch = parseInput(stripPatchSchema, request.body);
    if (patch.locationId) await findOwnedLocation(models, userId, patch.locationId);
    if (patch.timeZone) patch.timeZone = parseTimeZone(patch.timeZone);
    // Hooks let schedules follow a new time zone in the same transaction.
    await database.transaction((transaction) =>
      models.Strip.update(patch, { where: { id }, individualHooks: true, transaction }),
    );
    live.notifyChange(userId, { resource: "strips", id });
    response.json(await readStrip(context, userId, id));
  });

  router.patch("/strips/:id/outlets/:index", async (request, response) => {
    const { userId } = getCaller(response);
    const { id } = await findOwnedStrip(models, userId, parseIdParameter(request));
    const index = parseOutletIndexParameter(request);
    await models.Outlet.update(parseInput(outletPatchSchema, request.body), { where: { stripId: id, index } });
    live.notifyChange(userId, { resource: "strips", id });
    const strip = await readStrip(context, userId, id);
    response.json(requireFound(strip.outlets[index], "outlet"));
  });

  router.delete("/strips/:id", async (request, response) => {
    const { userId } = getCaller(response);
    const { id } = await findOwnedStrip(models, userId, parseIdParameter(request));
    // Foreign keys and `purgeDeletedStripHistory` delete everything that refers to the strip.
    await models.Strip.destroy({ where: { id } });
    hints.broadcast("stripsChanged", [id]);
    live.notifyChange(userId, { resource: "strips", id });
    for (const resource of ["modes", "runs", "alertRules", "notifications"] as const) {
      live.notifyChange(userId, { resource });
    }
    response.status(204).end();
  });

  router.get("/time-zones", async (_request, response) => {
    response.json(await listTimeZones(clock.now()));
  });
}
