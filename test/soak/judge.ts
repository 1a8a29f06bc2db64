import { targetsOutlet, type CommandStatus, type OutletState } from "@qabas/contract";

/** A command as the database holds it. Times are epoch milliseconds. */
export interface CommandRecord {
  id: string;
  sequence: number;
  outlet: number | null;
  on: boolean;
  status: CommandStatus;
  createdAt: number;
  deadline: number;
  ackedAt: number | null;
}

/** A command as it came out of the strip's socket, before any simulated loss or delay. */
export interface Arrival {
  /** `null` in protocols that do not carry it. */
  cmdId: string | null;
  outlet: number | null;
  on: boolean;
  /** The bytes reached the socket between these two times. */
  earliestTime: number;
  time: number;
}

/** Everything recorded about one strip. Its relays start off. */
export interface StripEvidence {
  /** In sequence order. */
  commands: CommandRecord[];
  /** The ids for which the phone received 202. */
  acceptedIds: string[];
  outcomeEvents: { cmdId: string; outcome: CommandStatus }[];
  arrivals: Arrival[];
  /** The ids that the strip applied, or `null` in protocols that do not carry them. */
  appliedIds: string[] | null;
  relayLog: { time: number; outletIndex: number; on: boolean }[];
  finalStates: Record<"relay" | "database" | "phone", OutletState[]>;
}

export const VIOLATION_KINDS = [
  "notOneOutcome",
  "falseConfirmation",
  "sentLate",
  "outOfOrder",
  "disagreement",
] as const;

export interface Violation {
  kind: (typeof VIOLATION_KINDS)[number];
  subject: unknown;
}

function findWrongOutcomes({ commands, acceptedIds, outcomeEvents }: StripEvidence): string[] {
  const statuses = new Map(commands.map((command) => [command.id, command.status]));
  return [...new Set([...acceptedIds, ...statuses.keys()])].filter((id) => {
    const status = statuses.get(id) ?? "pending";
    // A disconnected phone gets no event, and reads the stored outcome instead.
    const events = outcomeEvents.filter((event) => event.cmdId === id);
    return status === "pending" || events.length > 1 || events.some((event) => event.outcome !== status);
  });
}

function findFalseConfirmations({ commands, appliedIds, relayLog, finalStates }: StripEvidence): CommandRecord[] {
  function heldValue(command: CommandRecord, outletIndex: number): boolean {
    const changes = relayLog.filter((change) => change.outletIndex === outletIndex && change.time <= command.ackedAt!);
    const initialValue = changes.findLast((change) => change.time < command.createdAt)?.on ?? false;
    const laterValues = changes.filter((change) => change.time >= command.createdAt).map((change) => change.on);
    return [initialValue, ...laterValues].includes(command.on);
  }

  return commands.filter((command) => {
    if (command.status !== "acked") return false;
    if (appliedIds && !appliedIds.includes(command.id)) return true;
    return finalStates.relay.some((_, index) => targetsOutlet(command.outlet, index) && !heldValue(command, index));
  });
}

/** The commands that were alive when `arrival` came and that it can be a copy of, in sequence order. */
function findCandidates({ commands }: StripEvidence, arrival: Arrival): CommandRecord[] {
  return commands.filter(
    (command) =>
      (arrival.cmdId ?? command.id) === command.id &&
      command.on === arrival.on &&
      (command.outlet === null || command.outlet === arrival.outlet) &&
      command.createdAt <= arrival.time &&
      arrival.earliestTime <= command.deadline,
  );
}

function findOutOfOrderArrivals(evidence: StripEvidence, outletIndex: number): Arrival[] {
  let latestSequence = 0;
  return evidence.arrivals
    .filter((arrival) => targetsOutlet(arrival.outlet, outletIndex))
    .filter((arrival) => {
      const candidates = findCandidates(evidence, arrival);
      const inOrder = candidates.find((command) => command.sequence >= latestSequence);
      latestSequence = inOrder?.sequence ?? latestSequence;
      return candidates.length > 0 && !inOrder;
    });
}

export function judgeStrip(evidence: StripEvidence): Violation[] {
  const { relay, database, phone } = evidence.finalStates;
  const outlets = relay.map((state, index) => ({
    index,
    relay: state,
    database: database[index],
    phone: phone[index],
  }));
  const subjectsByKind = {
    notOneOutcome: findWrongOutcomes(evidence),
    falseConfirmation: findFalseConfirmations(evidence),
    sentLate: evidence.arrivals.filter((arrival) => findCandidates(evidence, arrival).length === 0),
    outOfOrder: outlets.flatMap(({ index }) => findOutOfOrderArrivals(evidence, index)),
    disagreement: outlets.filter((outlet) => outlet.database !== outlet.relay || outlet.phone !== outlet.relay),
  };
  return VIOLATION_KINDS.flatMap((kind) => subjectsByKind[kind].map((subject) => ({ kind, subject })));
}
