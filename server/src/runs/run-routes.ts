import { callerIdSchema, runInputSchema, type ModeEntry, type Run } from "@qabas/contract";
import type { Request, Response, Router } from "express";
import { hasExpired, parseLifetime } from "../commands/command-deadline.ts";
import { createRefusalError } from "../commands/command-service.ts";
import type { ServerContext } from "../context.ts";
import { ApiError, requireFound } from "../http/api-error.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import type { ModeStore } from "../modes/mode-store.ts";
import type { StripRow } from "../strips/models.ts";
import { findOwnedLocation, findOwnedStrip } from "../strips/ownership.ts";
import type { RunContent, RunIdentity, RunService } from "./run-service.ts";

function createAllOffEntries({ id, outletCount }: StripRow): ModeEntry[] {
  return Array.from({ length: outletCount }, (_, outletIndex) => ({ stripId: id, outletIndex, state: "off" }));
}

export function addRunRoutes(context: ServerContext, router: Router, runs: RunService, modes: ModeStore): void {
  const { models, clock } = context;

  /** A repeated request is answered from storage before any other check, even if its subject is gone. */
  async function respondWithRun(
    request: Request,
    response: Response,
    subject: Omit<RunIdentity, "userId" | "id">,
    loadContent: (userId: string, subjectId: string) => Promise<RunContent>,
  ): Promise<void> {
    const { userId } = getCaller(response);
    const identity = { userId, id: parseInput(runInputSchema, request.body).runId, ...subject };
    const lifetime = parseLifetime(request, clock.now());
    const pendingContent = loadContent(userId, subject.subjectId);
    // Loaded in parallel. Its failure matters only if the request is not a repeat.
    pendingContent.catch(() => undefined);
    let run = await runs.findRepeatedRun(identity);
    if (!run) {
      const content = await pendingContent;
      if (hasExpired(lifetime)) throw createRefusalError("expired");
      run = await runs.startRun({ ...identity, ...content }, lifetime);
    }
    response.status(202).json(run);
  }

  async function findRequestedRun(request: Request, response: Response): Promise<Run> {
    const runId = requireFound(callerIdSchema.safeParse(request.params.runId).data, "run");
    return requireFound(await runs.findRun(getCaller(response).userId, runId), "run");
  }

  router.post("/modes/:id/run", (request, response) =>
    respondWithRun(request, response, { kind: "mode", subjectId: parseIdParameter(request) }, async (userId, id) => {
      const { name, entries } = await modes.findMode(userId, id);
      return { name, entries };
    }),
  );

  router.post("/strips/:id/all-off", (request, response) => {
    const subject = { kind: "stripAllOff", subjectId: parseIdParameter(request) } as const;
    return respondWithRun(request, response, subject, async (userId, stripId) => {
      const strip = await findOwnedStrip(models, userId, stripId);
      return { name: strip.name, entries: createAllOffEntries(strip) };
    });
  });

  router.post("/locations/:id/all-off", (request, response) => {
    const subject = { kind: "locationAllOff", subjectId: parseIdParameter(request) } as const;
    return respondWithRun(request, response, subject, async (userId, locationId) => {
      const { name } = await findOwnedLocation(models, userId, locationId);
      const strips = await models.Strip.findAll({ where: { userId, locationId }, order: ["createdAt"], raw: true });
      return { name, entries: strips.flatMap(createAllOffEntries) };
    });
  });

  router.post("/runs/:runId/retry", async (request, response) => {
    const { id, kind, subjectId, name, entries, retryableUntil } = await findRequestedRun(request, response);
    const isSettled = ({ result }: Run["entries"][number]): boolean => result === "acked" || result === "protected";
    await respondWithRun(request, response, { kind, subjectId, retriedRunId: id }, async () => {
      if (clock.now() > Date.parse(retryableUntil)) throw new ApiError("expired", "retryableUntil has passed");
      const carriedOver = { entries: entries.filter(isSettled), retryableUntil };
      return { name, entries: entries.filter((entry) => !isSettled(entry)), carriedOver };
    });
  });

  router.get("/runs", async (_request, response) => {
    response.json(await runs.listRecentRuns(getCaller(response).userId));
  });

  router.get("/runs/:runId", async (request, response) => {
    response.json(await findRequestedRun(request, response));
  });
}
