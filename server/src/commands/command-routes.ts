import { commandMessageSchema, toAction } from "@qabas/contract";
import type { RequestHandler, Router } from "express";
import * as z from "zod";
import type { ServerContext } from "../context.ts";
import { requireFound } from "../http/api-error.ts";
import { sendJson } from "../http/api-response.ts";
import { getCaller } from "../http/caller.ts";
import { parseInput } from "../http/request-input.ts";
import { parseLifetime } from "./command-deadline.ts";
import { findCommand } from "./command-queries.ts";
import type { CommandService } from "./command-service.ts";
import { toCommand } from "./stored-command.ts";

const commandBodySchema = z.compile(commandMessageSchema);

/** Handles `POST /api/commands`. */
export function createCommandHandler({ clock }: ServerContext, commands: CommandService): RequestHandler {
  return async (request, response) => {
    const message = parseInput(commandBodySchema, request.body);
    const { createdAt, deadline } = parseLifetime(request, clock.now());
    const command = await commands.submitCommand({
      userId: getCaller(response).userId,
      id: message.cmdId,
      serial: message.serial,
      outletIndex: message.outlet,
      action: toAction(message.on),
      source: "manual",
      isConfirmed: request.query.confirm === "true",
      createdAt,
      deadline,
    });
    sendJson(response, 202, toCommand(command));
  };
}

export function addCommandRoutes({ database }: ServerContext, router: Router): void {
  router.get("/commands/:cmdId", async (request, response) => {
    const command = await findCommand(database, getCaller(response).userId, request.params.cmdId);
    response.json(toCommand(requireFound(command, "command")));
  });
}
