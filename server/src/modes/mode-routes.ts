import { modeInputSchema } from "@qabas/contract";
import type { Router } from "express";
import type { ServerContext } from "../context.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import type { ModeStore } from "./mode-store.ts";

export function addModeRoutes({ live }: ServerContext, router: Router, modes: ModeStore): void {
  router.get("/modes", async (_request, response) => {
    response.json(await modes.listModes(getCaller(response).userId));
  });

  router.post("/modes", async (request, response) => {
    const { userId } = getCaller(response);
    const mode = await modes.createMode(userId, parseInput(modeInputSchema, request.body));
    live.notifyChange(userId, { resource: "modes" });
    response.status(201).json(mode);
  });

  router.put("/modes/:id", async (request, response) => {
    const { userId } = getCaller(response);
    const mode = await modes.replaceMode(userId, parseIdParameter(request), parseInput(modeInputSchema, request.body));
    live.notifyChange(userId, { resource: "modes" });
    response.json(mode);
  });

  router.delete("/modes/:id", async (request, response) => {
    const { userId } = getCaller(response);
    await modes.deleteMode(userId, parseIdParameter(request));
    live.notifyChange(userId, { resource: "modes" });
    response.status(204).end();
  });
}
