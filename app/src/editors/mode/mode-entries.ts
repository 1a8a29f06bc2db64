import type { Action, ModeEntry } from "@qabas/contract";
import type { OutletDetails } from "../../state/live/strip-details";

/** `omit` leaves the outlet out of the mode. */
export type OutletChoice = Action | "omit";
export type EntryIndex = ReadonlyMap<string, ModeEntry>;
type PickedOutlet = Pick<OutletDetails, "stripId" | "index">;

function getOutletKey(stripId: string, outletIndex: number): string {
  return `${stripId}/${outletIndex}`;
}

export function indexEntries(entries: ModeEntry[]): Map<string, ModeEntry> {
  return new Map(entries.map((entry) => [getOutletKey(entry.stripId, entry.outletIndex), entry]));
}

export function getOutletChoice(entryIndex: EntryIndex, outlet: PickedOutlet): OutletChoice {
  return entryIndex.get(getOutletKey(outlet.stripId, outlet.index))?.state ?? "omit";
}

/** Returns `entries` with `choice` applied to `outlets`, and every other entry unchanged. */
export function applyChoice(entries: ModeEntry[], outlets: PickedOutlet[], choice: OutletChoice): ModeEntry[] {
  const entryIndex = indexEntries(entries);
  for (const { stripId, index } of outlets) {
    const key = getOutletKey(stripId, index);
    if (choice === "omit") entryIndex.delete(key);
    else entryIndex.set(key, { stripId, outletIndex: index, state: choice });
  }
  return [...entryIndex.values()];
}
