import type { ModeEntry, RunEntry } from "@qabas/contract";
import { groupBy } from "../group-by.ts";

/** What decides whether a strip's entries are sent, read when the run starts. */
export interface RunTarget {
  id: string;
  serial: string;
  outletCount: number;
  online: boolean;
  protectedOutletIndexes: number[];
}

export interface PlannedCommand extends Pick<RunTarget, "serial"> {
  id: string;
  outletIndex: number | null;
  action: ModeEntry["state"];
}

export interface RunPlan {
  entries: RunEntry[];
  commands: PlannedCommand[];
}

interface PlanOptions {
  /** An All off that covers every outlet of a strip goes out as one command. */
  isAllOff: boolean;
  /** Unique to the run. Ids that share it are neighbours in the index, so a run writes to few of its pages. */
  commandIdPrefix: string;
}

function getSkipReason(entry: ModeEntry, target: RunTarget): "protected" | "offline" | null {
  if (entry.state === "off" && target.protectedOutletIndexes.includes(entry.outletIndex)) return "protected";
  return target.online ? null : "offline";
}

/** Decides which entries are skipped and which commands go out. Entries of a deleted strip are left out. */
export function planRun(requested: ModeEntry[], targets: Map<string, RunTarget>, options: PlanOptions): RunPlan {
  const plan: RunPlan = { entries: [], commands: [] };
  const wholeStripCommandIds = new Map<string, string>();

  function addCommand({ serial }: RunTarget, outletIndex: number | null, action: ModeEntry["state"]): string {
    const id = `${options.commandIdPrefix}_${plan.commands.length}`;
    plan.commands.push({ id, serial, outletIndex, action });
    return id;
  }

  for (const [stripId, entries] of groupBy(options.isAllOff ? requested : [], (entry) => entry.stripId)) {
    const target = targets.get(stripId);
    if (target?.outletCount === entries.length && entries.every((entry) => !getSkipReason(entry, target))) {
      wholeStripCommandIds.set(stripId, addCommand(target, null, "off"));
    }
  }

  for (const entry of requested) {
    const { stripId, outletIndex, state } = entry;
    const target = targets.get(stripId);
    if (!target) continue;
    const skipReason = getSkipReason(entry, target);
    const cmdId = skipReason ? null : (wholeStripCommandIds.get(stripId) ?? addCommand(target, outletIndex, state));
    plan.entries.push({ stripId, outletIndex, state, result: skipReason ?? "pending", cmdId });
  }
  // Adjacent commands share a batch, so a strip gets one write and its state is stored once.
  return { entries: plan.entries, commands: [...groupBy(plan.commands, ({ serial }) => serial).values()].flat() };
}
