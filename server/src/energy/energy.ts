import { energyQuerySchema, HOUR_MS } from "@qabas/contract";
import dayjs from "dayjs";
import type { ApiRouters, ServerContext } from "../context.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import { findOwnedStrip } from "../strips/ownership.ts";
import { EnergyRecorder } from "./recorder.ts";
import { readEnergyReport } from "./report.ts";
import { deleteSamplesBefore } from "./sample-store.ts";

const FLUSH_INTERVAL_MS = 20_000;
const RETENTION_MONTHS = 13;

/** Call `stop` after the jobs have stopped: it writes the readings that are still in memory. */
export function startEnergy(context: ServerContext, routers: ApiRouters): { stop(): Promise<void> } {
  const { clock, database, events, jobs, logger, models } = context;
  const recorder = new EnergyRecorder(database);
  events.on("reading", (reading) => recorder.recordReading(reading));
  jobs.scheduleJob("flush energy readings", FLUSH_INTERVAL_MS, () => recorder.flushReadings());
  jobs.scheduleJob("delete old energy samples", HOUR_MS, () =>
    deleteSamplesBefore(database, dayjs(clock.now()).subtract(RETENTION_MONTHS, "month").toDate()),
  );

  routers.authenticated.get("/strips/:id/energy", async (request, response) => {
    const strip = await findOwnedStrip(models, getCaller(response).userId, parseIdParameter(request));
    response.json(await readEnergyReport(context, strip, parseInput(energyQuerySchema, request.query)));
  });

  return {
    stop: () => recorder.flushReadings().catch((error) => logger.error({ err: error }, "final energy flush failed")),
  };
}
