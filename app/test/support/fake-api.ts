import axios from "axios";
import * as fixtures from "./fixtures";

const stripPath = `/strips/${fixtures.strip.id}`;

export const responses: Record<string, (body: Record<string, unknown>) => unknown> = {
  "GET /account": () => fixtures.session.user,
  "GET /alert-rules": () => [fixtures.alertRule],
  "GET /capabilities": () => fixtures.capabilities,
  "GET /locations": () => [fixtures.location],
  "GET /modes": () => [fixtures.mode],
  "GET /notifications": () => ({ items: [fixtures.notification], nextCursor: null }),
  "GET /notifications/unread-count": () => ({ count: 1 }),
  "GET /runs": () => [fixtures.run],
  "GET /time-zones": () => [fixtures.timeZone],
  [`GET ${stripPath}/activity`]: () => ({ items: [fixtures.activityItem], nextCursor: null }),
  [`GET ${stripPath}/energy`]: () => fixtures.energyReport,
  [`GET ${stripPath}/schedules`]: () => [fixtures.schedule],
  [`GET ${stripPath}/timers`]: () => [],
  [`PATCH ${stripPath}`]: (patch) => ({ ...fixtures.strip, ...patch }),
  [`PATCH ${stripPath}/outlets/0`]: (patch) => ({ ...fixtures.strip.outlets[0], ...patch }),
  [`PATCH /schedules/${fixtures.schedule.id}`]: (patch) => ({ ...fixtures.schedule, ...patch }),
  "POST /auth/login": () => fixtures.session,
  "POST /commands": ({ cmdId }) => ({ ...fixtures.pendingCommand, id: cmdId }),
  [`POST /modes/${fixtures.mode.id}/run`]: ({ runId }) => ({ ...fixtures.run, id: runId }),
};

/** Every request of the current test, oldest first. */
export const requests: { route: string; body: Record<string, unknown> }[] = [];

// The app's client copies the default adapter when its module loads, so this module must load first.
axios.defaults.adapter = async (config) => {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  const body = JSON.parse(config.data ?? "{}");
  requests.push({ route, body });
  if (!(route in responses)) console.error(`The fake API has no response for ${route}`);
  return { data: await responses[route]!(body), status: 200, statusText: "OK", headers: {}, config };
};
