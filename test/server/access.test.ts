import { Router } from "express";
import { Socket } from "socket.io";
import { afterAll, describe, expect, test, vi } from "vitest";
import { sendCommand, startRun, switchOutlet, waitForRun } from "../support/commands.ts";
import {
  connectPhone,
  createApiClient,
  pairStrip,
  registerAccount,
  requireSuccess,
  startTestServer,
  waitUntil,
} from "../support/index.ts";
import { createPairing, createSerial } from "../support/manual-strip.ts";
import { getRefusal } from "../support/refusal.ts";

const routeSpy = vi.spyOn(Router.prototype, "route");
const listenerSpy = vi.spyOn(Socket.prototype, "on");
const server = await startTestServer();
afterAll(async () => {
  vi.restoreAllMocks();
  await server.close();
});

const owner = await registerAccount(server);
const location = await requireSuccess(owner.post("/api/locations", { name: "المحل" }));
const strip = await pairStrip(owner, { locationId: location.id });
const stripPath = `/api/strips/${strip.id}`;
const modeInput = { name: "النوم", entries: [{ stripId: strip.id, outletIndex: 0, state: "on" }] };
const scheduleInput = { outletIndexes: [0], action: "on", time: "07:00", days: [0], enabled: false };
const timerInput = { action: "off", minutes: 600 };
const rulesInput = { rules: [{ type: "outletChange", enabled: true }] };
await requireSuccess(owner.put(`${stripPath}/alert-rules`, rulesInput));
const mode = await requireSuccess(owner.post("/api/modes", modeInput));
const run = await waitForRun(owner, await startRun(owner, `/api/modes/${mode.id}/run`));

/** The owner's object for each collection that has ids in its paths. */
const OWNED_IDS: Record<string, string> = {
  locations: location.id,
  strips: strip.id,
  outlets: "0",
  modes: mode.id,
  runs: run.id,
  commands: (await sendCommand(owner, strip, 0, true)).id,
  pairings: (await createPairing(owner, createSerial())).id,
  schedules: (await requireSuccess(owner.post(`${stripPath}/schedules`, scheduleInput))).id,
  timers: (await requireSuccess(owner.put(`${stripPath}/outlets/0/timer`, timerInput))).id,
  notifications: await waitUntil(
    "an alert exists",
    async () => (await owner.get("/api/notifications")).body.items[0]?.id,
  ),
};

const ANONYMOUS_ROUTES = [
  "GET /capabilities",
  "POST /auth/login",
  "POST /auth/nonce",
  "POST /auth/platform",
  "POST /auth/register",
  "POST /auth/reset-code",
  "POST /auth/reset-password",
];

/** Routes that name an object, with a valid body. Another account must get 404. */
const OBJECT_ROUTES: Record<string, object | undefined> = {
  "POST /commands": { cmdId: "c", serial: strip.serial, outlet: 0, on: false },
  "GET /commands/:cmdId": undefined,
  "GET /pairings/:id": undefined,
  "POST /strips": { pairingId: OWNED_IDS.pairings, name: "x", timeZone: "UTC" },
  "GET /strips/:id": undefined,
  "PATCH /strips/:id": { name: "x" },
  "DELETE /strips/:id": undefined,
  "PATCH /strips/:id/outlets/:index": { name: "x" },
  "POST /strips/:id/all-off": { runId: "r" },
  "GET /strips/:id/activity": undefined,
  "GET /strips/:id/energy": undefined,
  "GET /strips/:id/schedules": undefined,
  "POST /strips/:id/schedules": scheduleInput,
  "GET /strips/:id/timers": undefined,
  "PUT /strips/:id/outlets/:index/timer": timerInput,
  "PUT /strips/:id/alert-rules": rulesInput,
  "PATCH /schedules/:id": scheduleInput,
  "DELETE /schedules/:id": undefined,
  "DELETE /timers/:id": undefined,
  "PUT /locations/order": { ids: [location.id] },
  "PATCH /locations/:id": { name: "x" },
  "DELETE /locations/:id": undefined,
  "POST /locations/:id/all-off": { runId: "r" },
  "POST /modes": modeInput,
  "PUT /modes/:id": modeInput,
  "DELETE /modes/:id": undefined,
  "POST /modes/:id/run": { runId: "r" },
  "GET /runs/:runId": undefined,
  "POST /runs/:runId/retry": { runId: "r" },
  "POST /notifications/read-all": { throughId: OWNED_IDS.notifications },
  "PATCH /notifications/:id": { read: true },
};

/** Routes that act on the caller alone, with a valid body. Another account must see nothing of the owner. */
const CALLER_ROUTES: Record<string, object | undefined> = {
  "GET /account": undefined,
  "PATCH /account": { displayName: "x" },
  "PUT /account/password": { currentPassword: "test-password", newPassword: "another-password" },
  "DELETE /account": { password: "test-password" },
  "POST /auth/logout": undefined,
  "GET /strips": undefined,
  "GET /time-zones": undefined,
  "POST /pairings": { serial: createSerial() },
  "GET /locations": undefined,
  "POST /locations": { name: "x" },
  "GET /modes": undefined,
  "GET /runs": undefined,
  "GET /alert-rules": undefined,
  "PUT /alert-rules": rulesInput,
  "GET /notifications": undefined,
  "GET /notifications/unread-count": undefined,

  "PUT /push-token": { token: "device-token", platform: "android", appId: "app.qabas" },
};

function parseRoute(route: string): [method: string, path: string] {
  const [method, pattern] = route.split(" ") as [string, string];
  const path = pattern.replace(/(\w+)\/:\w+/g, (_match, collection) => `${collection}/${OWNED_IDS[collection]}`);
  return [method, `/api${path}${path.endsWith("/energy") ? "?range=day" : ""}`];
}

/** Every route of the router that holds `knownPath`. */
function listSiblingRoutes(knownPath: string) {
  const { calls, contexts, results } = routeSpy.mock;
  const router = contexts[calls.findIndex(([path]) => path === knownPath)];
  return results
    .filter((_result, index) => contexts[index] === router)
    .flatMap(({ value }) => Object.keys(value.methods).map((method) => `${method.toUpperCase()} ${value.path}`))
    .sort();
}

describe("routes", () => {
  const authenticatedRoutes = { ...OBJECT_ROUTES, ...CALLER_ROUTES };

  test("this file covers every route", () => {
    expect(listSiblingRoutes("/capabilities")).toEqual(ANONYMOUS_ROUTES);
    const topLevelRoutes = listSiblingRoutes("/api/commands")
      .filter((route) => route.includes(" /api/"))
      .map((route) => route.replace(" /api/", " /"));
    const routes = [...topLevelRoutes, ...listSiblingRoutes("/commands/:cmdId")];
    expect(routes.sort()).toEqual(Object.keys(authenticatedRoutes).sort());
  });

  test.each(Object.entries(authenticatedRoutes))("%s refuses a stranger", async (route, body) => {
    for (const token of [undefined, "unknown-token"]) {
      const response = await createApiClient(server, token).request(...parseRoute(route), body);
      expect(getRefusal(response)).toBe("401 unauthorized");
    }
  });

  test.each(Object.entries(OBJECT_ROUTES))("%s hides the object from another account", async (route, body) => {
    const other = await registerAccount(server);
    expect(getRefusal(await other.request(...parseRoute(route), body))).toBe("404 not_found");
  });

  test.each(Object.entries(CALLER_ROUTES))("%s shows another account nothing of the owner", async (route, body) => {
    const other = await registerAccount(server);
    const response = await other.request(...parseRoute(route), body);
    expect(getRefusal(response)).toBeNull();
    expect(JSON.stringify(response.body ?? "")).not.toMatch(new RegExp(`${owner.user.id}|${strip.id}`));
  });

  test.each(Object.keys(OBJECT_ROUTES).filter((route) => route.includes(":")))(
    "%s answers 404 to a malformed id",
    async (route) => {
      const [method, pattern] = route.split(" ") as [string, string];
      const path = `/api${pattern.replace(/:\w+/g, "%00'x")}?range=day`;
      expect(getRefusal(await owner.request(method, path, OBJECT_ROUTES[route]))).toBe("404 not_found");
    },
  );

  test("another account cannot put its strip in the owner's location", async () => {
    const other = await registerAccount(server);
    const { id } = await pairStrip(other);
    expect(getRefusal(await other.patch(`/api/strips/${id}`, { locationId: location.id }))).toBe("404 not_found");
    await expect(pairStrip(other, { locationId: location.id })).rejects.toThrow(/404/);
  });
});

describe("socket events", () => {
  test("this file covers every event that a phone can send", async () => {
    await connectPhone(owner);
    // socket.io adds the "error" listener itself.
    expect([...new Set(listenerSpy.mock.calls.map(([name]) => name))]).toEqual(["error", "subscribe"]);
  });

  test.each([undefined, "unknown-token", { length: 1 }])("the token %j cannot connect", async (token) => {
    await expect(connectPhone({ server, token })).rejects.toThrow("unauthorized");
  });

  test("another account that subscribes to the owner's serial receives nothing", async () => {
    const phone = await connectPhone(await registerAccount(server), { serials: [strip.serial] });
    await switchOutlet(owner, strip, 1, true);
    await owner.patch(stripPath, { name: "الواجهة" });
    // The answer follows any event that was sent before it.
    expect(await phone.socket.emitWithAck("subscribe", { serials: [strip.serial] })).toMatchObject({ strips: [] });
    expect(phone.events).toEqual([]);
  });
});
