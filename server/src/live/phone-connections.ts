import { subscribeRequestSchema, type Snapshot } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { formatTimestamp } from "../format-timestamp.ts";
import type { AccessGuard } from "../http/access-guard.ts";
import { toErrorBody } from "../http/error-handler.ts";
import { parseInput } from "../http/request-input.ts";
import { readStrips } from "../strips/read-strips.ts";
import { getRoomName, type LiveServer, type LiveSocket } from "./live-server.ts";

const SESSION_CHECK_INTERVAL_MS = 30_000;

async function subscribeToStrips(context: ServerContext, socket: LiveSocket, request: unknown): Promise<Snapshot> {
  const { serials } = parseInput(subscribeRequestSchema, request);
  const filter = { userId: socket.data.userId, ...(serials && { serial: serials }) };
  const owned = await context.models.Strip.findAll({ where: filter, attributes: ["id"], raw: true });
  // Joining comes first, so that every change is either in the snapshot or sent as an event.
  await socket.join(owned.map((strip) => getRoomName("strip", strip.id)));
  const strips = await readStrips(context, filter);
  return { serverTime: formatTimestamp(context.clock.now()), strips };
}

/** Admits phones with a valid session, answers their subscriptions, and drops them when the session ends. */
export function acceptPhoneConnections(context: ServerContext, io: LiveServer, guard: AccessGuard): void {
  const { logger, jobs } = context;

  async function disconnectIfSignedOut(socket: LiveSocket): Promise<void> {
    if (!(await guard.findCaller(socket.handshake.auth.token))) socket.disconnect(true);
  }

  io.use((socket, next) => {
    guard.admitCaller(socket.handshake.auth.token).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error) => {
        const { code } = toErrorBody(error, logger).error;
        // A socket.io client stops reconnecting after a refusal, but not after a closed transport.
        if (code === "unauthorized") next(new Error(code));
        else socket.conn.close();
      },
    );
  });

  io.on("connection", (socket) => {
    void socket.join([getRoomName("user", socket.data.userId), getRoomName("session", socket.data.sessionId)]);
    // A session that ended during the handshake found this socket in no room.
    disconnectIfSignedOut(socket).catch(() => socket.conn.close());

    socket.on("subscribe", (request, respond) => {
      void guard
        .admitCaller(socket.handshake.auth.token)
        .then(() => subscribeToStrips(context, socket, request))
        .catch((error) => toErrorBody(error, logger))
        .then((response) => {
          if (typeof respond === "function") respond(response);
        });
    });
  });

  // Covers expiry, and a disconnect message lost between processes.
  jobs.scheduleJob("check phone sessions", SESSION_CHECK_INTERVAL_MS, () =>
    Promise.all([...io.sockets.sockets.values()].map(disconnectIfSignedOut)),
  );
}
