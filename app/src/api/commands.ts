import type { Command, CommandMessage } from "@qabas/contract";
import { api, postWithDeadline } from "./client";

export const commandsApi = {
  /** `isConfirmed` lets the command turn a protected outlet off. */
  create: (message: CommandMessage, deadline: string, isConfirmed: boolean): Promise<Command> =>
    postWithDeadline(isConfirmed ? "/commands?confirm=true" : "/commands", message, deadline),
  get: (cmdId: string): Promise<Command> => api.get(`/commands/${cmdId}`),
};
