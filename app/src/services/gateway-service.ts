import type { ClientEvents, ServerEvents, Snapshot, SubscribeRequest } from "@qabas/contract";
import { io, type Socket } from "socket.io-client";
import { ApiError } from "../api/api-error";

const RESPONSE_TIMEOUT_MS = 10_000;

export interface GatewayConnectionHandlers {
  onOpen(): void;
  /** The attempt failed or the connection ended. Not called after `disconnect` or a later `connect`. */
  onClose(reason: "unauthorized" | "unavailable"): void;
}

/** The live channel to the device gateway. The caller decides when to reconnect. */
export interface GatewayService {
  /** Makes one connection attempt, replacing any current connection. */
  connect(token: string, handlers: GatewayConnectionHandlers): void;
  disconnect(): void;
  /** Adds to the subscriptions of the current connection, and resolves to the state of those strips. */
  subscribe(request: SubscribeRequest): Promise<Snapshot>;
  /** Listens across connections. Returns the function that removes `listener`. */
  on<Name extends keyof ServerEvents>(name: Name, listener: ServerEvents[Name]): () => void;
}

export function createSocketGatewayService(apiUrl: string): GatewayService {
  // socket.io's own reconnection stops after a refused handshake or a disconnect by the server.
  const socket: Socket<ServerEvents, ClientEvents> = io(apiUrl, {
    autoConnect: false,
    reconnection: false,
    timeout: RESPONSE_TIMEOUT_MS,
    transports: ["websocket"],
  });
  let currentHandlers: GatewayConnectionHandlers | null = null;

  socket.on("connect", () => currentHandlers?.onOpen());
  socket.on("disconnect", () => currentHandlers?.onClose("unavailable"));
  socket.on("connect_error", (error) =>
    currentHandlers?.onClose(error.message === "unauthorized" ? "unauthorized" : "unavailable"),
  );

  function disconnect(): void {
    currentHandlers = null;
    socket.disconnect();
  }

  return {
    connect(token, handlers) {
      disconnect();
      currentHandlers = handlers;
      socket.auth = { token };
      socket.connect();
    },
    disconnect,
    async subscribe(request) {
      const response = await socket.timeout(RESPONSE_TIMEOUT_MS).emitWithAck("subscribe", request);
      if ("error" in response) throw new ApiError(response.error.code);
      return response;
    },
    on(name: keyof ServerEvents, listener: ServerEvents[keyof ServerEvents]) {
      socket.on(name, listener);
      return () => void socket.off(name, listener);
    },
  };
}
