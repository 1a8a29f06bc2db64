import type { Snapshot, SubscribeRequest } from "@qabas/contract";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { GatewayConnectionHandlers } from "../../services/gateway-service";
import { createConnectionSupervisor } from "./connection-supervisor";

const SNAPSHOT: Snapshot = { serverTime: "2027-01-01T00:00:00.000Z", strips: [] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function startSupervisor() {
  const attempts: GatewayConnectionHandlers[] = [];
  const requests: { request: SubscribeRequest; resolve: (snapshot: Snapshot) => void; reject: () => void }[] = [];
  const phases: string[] = [];
  const onUnauthorized = vi.fn();
  const supervisor = createConnectionSupervisor({
    gateway: {
      connect: (_token, handlers) => attempts.push(handlers),
      disconnect: vi.fn(),
      subscribe: (request) => new Promise((resolve, reject) => requests.push({ request, resolve, reject })),
      on: vi.fn(),
    },
    getToken: () => "token",
    findSerial: (stripId) => (stripId === "new" ? undefined : stripId.toUpperCase()),
    onOpen: vi.fn(),
    onSnapshot: vi.fn(),
    onPhase: (phase) => phases.push(phase),
    onUnauthorized,
  });
  supervisor.reconnect();

  async function answerRequest() {
    requests.at(-1)!.resolve(SNAPSHOT);
    await vi.advanceTimersByTimeAsync(0);
  }
  return { supervisor, attempts, requests, phases, onUnauthorized, answerRequest };
}

test("the phase is live only after the snapshot", async () => {
  const { attempts, phases, answerRequest } = startSupervisor();
  attempts[0]!.onOpen();
  expect(phases).toEqual(["connecting"]);
  await answerRequest();
  expect(phases).toEqual(["connecting", "live"]);
});

test("the snapshot of a replaced connection is ignored", async () => {
  const { supervisor, attempts, phases, answerRequest } = startSupervisor();
  attempts[0]!.onOpen();
  supervisor.reconnect();
  await answerRequest();
  expect(phases).not.toContain("live");
});

test("the delay between failed attempts doubles up to 10 s", () => {
  vi.spyOn(Math, "random").mockReturnValue(1);
  const { attempts } = startSupervisor();
  const delaysMs = Array.from({ length: 7 }, () => {
    const failedAtMs = Date.now();
    attempts.at(-1)!.onClose("unavailable");
    vi.advanceTimersToNextTimer();
    return Date.now() - failedAtMs;
  });
  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 10_000, 10_000]);
});

test("a failed snapshot leads to a new connection", async () => {
  const { attempts, requests, phases } = startSupervisor();
  attempts[0]!.onOpen();
  requests[0]!.reject();
  await vi.advanceTimersByTimeAsync(500);
  expect(phases.at(-1)).toBe("interrupted");
  expect(attempts).toHaveLength(2);
});

test("a refused token ends the session and is not tried again", () => {
  const { attempts, onUnauthorized } = startSupervisor();
  attempts[0]!.onClose("unauthorized");
  vi.runAllTimers();
  expect(onUnauthorized).toHaveBeenCalledOnce();
  expect(attempts).toHaveLength(1);
});

test("stop cancels a scheduled attempt", () => {
  const { supervisor, attempts } = startSupervisor();
  attempts[0]!.onClose("unavailable");
  supervisor.stop();
  vi.runAllTimers();
  expect(attempts).toHaveLength(1);
});

test("strips that change during a snapshot are read together after it", async () => {
  const { supervisor, attempts, requests, answerRequest } = startSupervisor();
  attempts[0]!.onOpen();
  for (const stripId of ["a", "b", "a"]) supervisor.refreshStrips(stripId);
  await answerRequest();
  expect(requests.map(({ request }) => request)).toEqual([{}, { serials: ["A", "B"] }]);
});

test("a strip that the phone does not list is subscribed to with all the others", async () => {
  const { supervisor, attempts, requests, answerRequest } = startSupervisor();
  attempts[0]!.onOpen();
  await answerRequest();
  supervisor.refreshStrips("new");
  expect(requests.map(({ request }) => request)).toEqual([{}, {}]);
});
