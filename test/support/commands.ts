import { randomUUID } from "node:crypto";
import { DEADLINE_HEADER, type Command, type Run, type Strip } from "@qabas/contract";
import { requireSuccess, type ApiClient } from "@qabas/dev/api-client.ts";
import { waitUntil } from "@qabas/dev/wait-until.ts";

interface CommandOptions {
  cmdId?: string;
  /** Epoch milliseconds of server time. */
  deadline?: number;
  confirm?: boolean;
}

type CommandArguments = [
  api: ApiClient,
  strip: Pick<Strip, "serial">,
  outlet: number | null,
  on: boolean,
  options?: CommandOptions,
];

export function createDeadlineHeader(deadline?: number): Record<string, string> {
  return deadline === undefined ? {} : { [DEADLINE_HEADER]: new Date(deadline).toISOString() };
}

/** Resolves to the response, whatever its status. */
export function postCommand(...[api, { serial }, outlet, on, options = {}]: CommandArguments) {
  const path = options.confirm ? "/api/commands?confirm=true" : "/api/commands";
  const body = { cmdId: options.cmdId ?? randomUUID(), serial, outlet, on };
  return api.post(path, body, createDeadlineHeader(options.deadline));
}

/** Resolves to the accepted command. */
export function sendCommand(...commandArguments: CommandArguments) {
  return requireSuccess<Command>(postCommand(...commandArguments));
}

export function waitForOutcome(api: ApiClient, { id }: Pick<Command, "id">) {
  return waitUntil(`command ${id} has ended`, async () => {
    const { status } = await requireSuccess(api.get<Command>(`/api/commands/${id}`));
    return status === "pending" ? null : status;
  });
}

/** Sends a command and resolves to its outcome. */
export async function switchOutlet(...commandArguments: CommandArguments) {
  return waitForOutcome(commandArguments[0], await sendCommand(...commandArguments));
}

export function readStrip(api: ApiClient, { id }: Pick<Strip, "id">) {
  return requireSuccess(api.get<Strip>(`/api/strips/${id}`));
}

export async function readOutletStates(api: ApiClient, strip: Pick<Strip, "id">) {
  return (await readStrip(api, strip)).outlets.map((outlet) => outlet.state);
}

export function protectOutlet(api: ApiClient, { id }: Pick<Strip, "id">, outletIndex: number) {
  return requireSuccess(api.patch(`/api/strips/${id}/outlets/${outletIndex}`, { protected: true }));
}

export function startRun(api: ApiClient, path: string) {
  return requireSuccess(api.post<Run>(path, { runId: randomUUID() }));
}

export function waitForRun(api: ApiClient, { id }: Pick<Run, "id">) {
  return waitUntil(`run ${id} is done`, async () => {
    const run = await requireSuccess(api.get<Run>(`/api/runs/${id}`));
    return run.done ? run : null;
  });
}
