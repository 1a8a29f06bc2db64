import type { Timer, TimerInput } from "@qabas/contract";
import { timersApi } from "../api/timers";
import { createResourceStore, type Resource } from "./resource-store";

const timersStore = createResourceStore<Timer[], string>({ load: timersApi.list, reloadOn: ["timers"] });

/** The strip's active and recently fired timers, at most one per outlet. */
export function useTimers(stripId: string): Resource<Timer[]> {
  return timersStore.useResource(stripId);
}

export async function startTimer(stripId: string, outletIndex: number, input: TimerInput): Promise<void> {
  const timer = await timersApi.set(stripId, outletIndex, input);
  timersStore.updateData(stripId, (timers) =>
    [...timers.filter((other) => other.outletIndex !== outletIndex), timer].sort(
      (first, second) => first.outletIndex - second.outletIndex,
    ),
  );
}

export async function cancelTimer({ id, stripId }: Timer): Promise<void> {
  await timersApi.cancel(id);
  timersStore.updateData(stripId, (timers) => timers.filter((timer) => timer.id !== id));
}
