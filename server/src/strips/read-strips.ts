import { targetsOutlet, type PendingCommand, type Strip } from "@qabas/contract";
import { readPendingCommands } from "../commands/command-queries.ts";
import type { ServerContext } from "../context.ts";
import { formatTimestamp } from "../format-timestamp.ts";
import { groupBy } from "../group-by.ts";
import { requireFound } from "../http/api-error.ts";
import { toStripState } from "./live-state.ts";
import { getUtcOffsetMinutes } from "./time-zone.ts";

type StripFilter = { userId: string; id?: string; serial?: string[] };

/** The matching strips with their outlets, live state and pending commands, oldest first. */
export async function readStrips({ models, database, clock }: ServerContext, filter: StripFilter): Promise<Strip[]> {
  const strips = await models.Strip.findAll({ where: filter, order: ["createdAt", "id"], raw: true });
  const stripIds = strips.map((strip) => strip.id);
  // Read before the states: a command missing here has ended, so its effect is in the state read after it.
  const commandsByStripId = groupBy(await readPendingCommands(database, stripIds), (command) => command.stripId);
  const [stateRows, outletRows] = await Promise.all([
    models.StripState.findAll({ where: { stripId: stripIds }, raw: true }),
    models.Outlet.findAll({ where: { stripId: stripIds }, order: ["index"], raw: true }),
  ]);
  const statesByStripId = new Map(stateRows.map((row) => [row.stripId, toStripState(row)]));
  const outletsByStripId = groupBy(outletRows, (outlet) => outlet.stripId);

  return strips.flatMap((strip): Strip[] => {
    const state = statesByStripId.get(strip.id);
    const outlets = outletsByStripId.get(strip.id);
    // The strip was deleted between the reads.
    if (!state || !outlets) return [];
    const pendingCommands = (commandsByStripId.get(strip.id) ?? []).map((command): PendingCommand => ({
      cmdId: command.id,
      outlet: command.outletIndex,
      on: command.action === "on",
      deadline: formatTimestamp(command.deadline),
    }));
    return [
      {
        id: strip.id,
        userId: strip.userId,
        serial: strip.serial,
        name: strip.name,
        locationId: strip.locationId,
        outletCount: strip.outletCount,
        supportsMetering: strip.supportsMetering,
        metersOutlets: strip.metersOutlets,
        firmware: strip.firmware,
        protocol: strip.protocol,
        encrypted: strip.encrypted,
        timeZone: strip.timeZone,
        utcOffsetMinutes: getUtcOffsetMinutes(strip.timeZone, clock.now()),
        online: state.online,
        lastSeenAt: state.lastSeenAt,
        watts: state.watts,
        revision: state.revision,
        pendingCommands,
        outlets: outlets.map((outlet) => ({
          ...outlet,
          state: state.outlets[outlet.index]?.state ?? "unknown",
          watts: state.outlets[outlet.index]?.watts ?? null,
          pendingCommandId:
            pendingCommands.findLast((command) => targetsOutlet(command.outlet, outlet.index))?.cmdId ?? null,
        })),
      },
    ];
  });
}

export async function readStrip(context: ServerContext, userId: string, id: string): Promise<Strip> {
  const [strip] = await readStrips(context, { userId, id });
  return requireFound(strip, "strip");
}
