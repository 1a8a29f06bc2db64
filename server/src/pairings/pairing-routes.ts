import { pairingInputSchema, stripClaimSchema } from "@qabas/contract";
import type { Router } from "express";
import type { ServerContext } from "../context.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import { readStrip } from "../strips/read-strips.ts";
import type { PairingService } from "./pairing-service.ts";

export function addPairingRoutes(context: ServerContext, router: Router, pairings: PairingService): void {
  router.post("/pairings", async (request, response) => {
    const input = parseInput(pairingInputSchema, request.body);
    response.status(201).json(await pairings.createPairing(getCaller(response).userId, input));
  });

  router.get("/pairings/:id", async (request, response) => {
    response.json(await pairings.getProgress(getCaller(response).userId, parseIdParameter(request)));
  });

  router.post("/strips", async (request, response) => {
    const { userId } = getCaller(response);
    const stripId = await pairings.claimPairing(userId, parseInput(stripClaimSchema, request.body));
    response.status(201).json(await readStrip(context, userId, stripId));
  });
}
