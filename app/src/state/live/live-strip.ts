import { LIMITS, targetsOutlet, type PendingCommand, type Strip, type StripState } from "@qabas/contract";

// A stale snapshot can list at most `pendingCommandsPerStrip` commands.
const ENDED_ID_COUNT = 2 * LIMITS.pendingCommandsPerStrip;

/** What the phone knows of one strip's live fields. The functions below are its only transitions, and are pure. */
export interface LiveStrip {
  /** The state with the highest revision so far; `null` when only a command has mentioned the strip. */
  reported: StripState | null;
  /** What to draw: `reported.outlets`, except that an outlet keeps its value while a command for it is pending. */
  shownOutlets: StripState["outlets"];
  /** Oldest first. */
  pendingCommands: PendingCommand[];
  /** Recently ended commands, which a late event or snapshot must not make pending again. */
  endedCommandIds: string[];
}

export const INITIAL_LIVE_STRIP: LiveStrip = {
  reported: null,
  shownOutlets: [],
  pendingCommands: [],
  endedCommandIds: [],
};

/** The latest pending command that switches the outlet. */
export function findPendingCommand(commands: PendingCommand[], outletIndex: number): PendingCommand | undefined {
  return commands.findLast((command) => targetsOutlet(command.outlet, outletIndex));
}

function updateShownOutlets(strip: LiveStrip): LiveStrip {
  const shownOutlets = (strip.reported?.outlets ?? []).map((outlet, index) =>
    findPendingCommand(strip.pendingCommands, index) ? (strip.shownOutlets[index] ?? outlet) : outlet,
  );
  return { ...strip, shownOutlets };
}

export function applyState(strip: LiveStrip, state: StripState): LiveStrip {
  if (strip.reported && state.revision <= strip.reported.revision) return strip;
  return updateShownOutlets({ ...strip, reported: state });
}

export function startCommand(strip: LiveStrip, command: PendingCommand): LiveStrip {
  const isKnown =
    strip.endedCommandIds.includes(command.cmdId) || strip.pendingCommands.some(({ cmdId }) => cmdId === command.cmdId);
  return isKnown ? strip : { ...strip, pendingCommands: [...strip.pendingCommands, command] };
}

/** Releases the command's outlets to the reported state. The command's own value is never drawn. */
export function endCommand(strip: LiveStrip, cmdId: string): LiveStrip {
  if (strip.endedCommandIds.includes(cmdId)) return strip;
  return updateShownOutlets({
    ...strip,
    pendingCommands: strip.pendingCommands.filter((command) => command.cmdId !== cmdId),
    endedCommandIds: [...strip.endedCommandIds, cmdId].slice(-ENDED_ID_COUNT),
  });
}

/** Applies a strip as a snapshot or an HTTP answer gave it. Either may be older than the events seen so far. */
export function applyStrip(strip: LiveStrip, source: Strip): LiveStrip {
  const { id: stripId, revision, online, lastSeenAt, watts } = source;
  const outlets = source.outlets.map((outlet) => ({ state: outlet.state, watts: outlet.watts }));
  const updated = applyState(strip, { stripId, revision, online, lastSeenAt, watts, outlets });
  return source.pendingCommands.reduce(startCommand, updated);
}

/**
 * Lets any state replace the current one. A new connection only delivers states read after it opened, and their
 * revisions are lower than the phone's when the server's database was restored from a backup.
 */
export function resetRevision(strip: LiveStrip): LiveStrip {
  return strip.reported ? { ...strip, reported: { ...strip.reported, revision: -1 } } : strip;
}
