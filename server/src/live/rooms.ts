import type { ClientEvents, ServerEvents } from "@qabas/contract";
import type { DefaultEventsMap, Server, Socket } from "socket.io";
import type { Caller } from "../http/caller.ts";

export type LiveServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

export function getRoomName(kind: "strip" | "user" | "session", id: string): string {
  return `${kind}:${id}`;
}
