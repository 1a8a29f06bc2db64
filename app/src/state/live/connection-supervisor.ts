import type { Snapshot } from "@qabas/contract";
import type { GatewayService } from "../../services/gateway-service";
import type { ConnectionPhase } from "../connection-store";

const INITIAL_BACKOFF_MS = 500;
const MAXIMUM_BACKOFF_MS = 10_000;

export interface SupervisorOptions {
  gateway: GatewayService;
  getToken(): string;
  /** The serial of a strip that the phone already lists. */
  findSerial(stripId: string): string | undefined;
  onOpen(): void;
  onSnapshot(snapshot: Snapshot, requestedIds: string[] | "all"): void;
  onPhase(phase: ConnectionPhase): void;
  onUnauthorized(): void;
}

export interface ConnectionSupervisor {
  /** Replaces the connection at once, without waiting for the backoff. */
  reconnect(): void;
  /** Reads one strip again, or all of them, subscribing to any that are new. */
  refreshStrips(stripId?: string): void;
  stop(): void;
}

/** The snapshot requests of one connection. They run one at a time, so that names arrive in order. */
interface SnapshotQueue {
  /** `undefined` stands for every strip. */
  stripIds: Set<string | undefined>;
  isBusy: boolean;
}

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAXIMUM_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/** Keeps the socket connected and subscribed. The phase is `live` only after the connection's own full snapshot. */
export function createConnectionSupervisor(options: SupervisorOptions): ConnectionSupervisor {
  const { gateway } = options;
  let queue: SnapshotQueue | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(retryTimer);
    queue = null;
    gateway.disconnect();
  }

  function scheduleRetry(): void {
    stop();
    retryTimer = setTimeout(connect, getBackoffMs(failureCount++));
    options.onPhase("interrupted");
  }

  function connect(): void {
    gateway.connect(options.getToken(), {
      onOpen() {
        queue = { stripIds: new Set(), isBusy: false };
        options.onOpen();
        refreshStrips();
      },
      onClose(reason) {
        if (reason === "unavailable") return scheduleRetry();
        stop();
        options.onUnauthorized();
      },
    });
  }

  async function readNextSnapshot(current: SnapshotQueue): Promise<void> {
    const stripIds = [...current.stripIds].filter((id) => id !== undefined);
    const serials = stripIds.flatMap((id) => options.findSerial(id) ?? []);
    const isFull = serials.length < current.stripIds.size;
    current.stripIds.clear();

    const snapshot = await gateway.subscribe(isFull ? {} : { serials }).catch(() => null);
    if (queue !== current) return;
    if (!snapshot) return scheduleRetry();
    failureCount = 0;
    options.onSnapshot(snapshot, isFull ? "all" : stripIds);
    options.onPhase("live");
  }

  async function drainQueue(current: SnapshotQueue): Promise<void> {
    current.isBusy = true;
    while (queue === current && current.stripIds.size > 0) await readNextSnapshot(current);
    current.isBusy = false;
  }

  function refreshStrips(stripId?: string): void {
    // Without a connection there is nothing to do: the next one starts with a full snapshot.
    if (!queue) return;
    queue.stripIds.add(stripId);
    if (!queue.isBusy) void drainQueue(queue);
  }

  return {
    reconnect() {
      stop();
      failureCount = 0;
      options.onPhase("connecting");
      connect();
    },
    refreshStrips,
    stop,
  };
}
