import { toAction } from "@qabas/contract";
import { queryDatabase } from "@qabas/dev/database.ts";
import { readOutletStates } from "../support/commands.ts";
import type { PhoneEvent } from "../support/index.ts";
import type { SoakStrip } from "./fleet.ts";
import type { CommandRecord, StripEvidence } from "./judge.ts";

const READ_COMMANDS_SQL = `
  SELECT id, sequence::float8, outlet_index AS outlet, action = 'on' AS on, status,
    round(date_part('epoch', created_at) * 1000) AS "createdAt", round(date_part('epoch', deadline) * 1000) AS deadline,
    round(date_part('epoch', acked_at) * 1000) AS "ackedAt"
  FROM commands WHERE strip_id = $1 ORDER BY commands.sequence`;

export function readOutcomeEvents(events: PhoneEvent[]): StripEvidence["outcomeEvents"] {
  return events.flatMap((event): StripEvidence["outcomeEvents"] => {
    if (event.name === "timeout") return [{ cmdId: event.payload.cmdId, outcome: "timeout" }];
    return event.name === "ack" ? [{ cmdId: event.payload.cmdId, outcome: event.payload.ok ? "acked" : "failed" }] : [];
  });
}

/** What the phone shows: the highest revision among the snapshots and events that it happened to receive. */
function getPhoneStates({ id, phone }: SoakStrip) {
  const snapshotStates = phone.snapshots.flatMap((snapshot) => snapshot.strips.filter((strip) => strip.id === id));
  const eventStates = [...phone.getEvents("report"), ...phone.getEvents("ack")]
    .map((event) => event.details)
    .filter((state) => state.stripId === id);
  const [latest] = [...snapshotStates, ...eventStates].sort((a, b) => b.revision - a.revision);
  return latest!.outlets.map((outlet) => outlet.state);
}

export async function readFinalStates(strip: SoakStrip): Promise<StripEvidence["finalStates"]> {
  const database = await readOutletStates(strip.apiClients[0]!, strip);
  return { relay: strip.device.relays.map(toAction), database, phone: getPhoneStates(strip) };
}

export async function collectEvidence(databaseUrl: string, strip: SoakStrip): Promise<StripEvidence> {
  const { device } = strip;
  const appliedIds = device.commandLog.filter((entry) => entry.isApplied).map((entry) => entry.cmdId!);
  return {
    commands: await queryDatabase<CommandRecord>(databaseUrl, READ_COMMANDS_SQL, [strip.id]),
    acceptedIds: strip.acceptedIds,
    outcomeEvents: readOutcomeEvents(strip.phone.events),
    arrivals: strip.arrivals,
    appliedIds: device.protocol === "qabas" ? appliedIds : null,
    relayLog: device.relayLog,
    finalStates: await readFinalStates(strip),
  };
}
