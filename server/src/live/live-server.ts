import type http from "node:http";
import { LIMITS, type ClientEvents, type ServerEvents } from "@qabas/contract";
import { Server, type DefaultEventsMap, type Socket } from "socket.io";
import type { Caller } from "../http/caller.ts";

export type LiveServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

/** engine.io writes queued events one system call at a time. A large run queues hundreds, which this joins. */
function coalesceWrites({ conn, request }: LiveSocket): void {
  conn.on("flush", () => request.socket.cork());
  conn.on("drain", () => request.socket.uncork());
}

export function createLiveServer(httpServer: http.Server): LiveServer {
  const io: LiveServer = new Server(httpServer, {
    serveClient: false,
    cors: { origin: "*" },
    maxHttpBufferSize: LIMITS.requestBytes,
    // A phone that loses signal without a disconnect shows its states as live for at most the sum of these two.
    pingInterval: 5000,
    pingTimeout: 10_000,
  });
  io.on("connection", coalesceWrites);
  return io;
}

export function getRoomName(kind: "strip" | "user" | "session", id: string): string {
  return `${kind}:${id}`;
}
