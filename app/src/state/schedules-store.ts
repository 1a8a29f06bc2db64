import type { Schedule, ScheduleInput, SchedulePatch } from "@qabas/contract";
import { useMemo } from "react";
import { ApiError } from "../api/api-error";
import { schedulesApi } from "../api/schedules";
import { createResourceStore, type Resource } from "./resource-store";
import { useTimers } from "./timers-store";
import { upsertById } from "./upsert";

// An edit to a strip may change its time zone, and with it every next run.
const schedulesStore = createResourceStore<Schedule[], string>({
  load: schedulesApi.list,
  reloadOn: ["schedules", "strips"],
});

export class ScheduleClashError extends ApiError {
  constructor(readonly otherSchedule: Schedule) {
    super("schedule_clash");
  }
}

export function useSchedules(stripId: string): Resource<Schedule[]> {
  return schedulesStore.useResource(stripId);
}

/** The outlets that an enabled schedule or an active timer targets. */
export function useScheduledOutletIndexes(stripId: string): number[] {
  const { data: schedules } = useSchedules(stripId);
  const { data: timers } = useTimers(stripId);
  return useMemo(
    () => [
      ...(schedules ?? []).filter((schedule) => schedule.enabled).flatMap((schedule) => schedule.outletIndexes),
      ...(timers ?? []).filter((timer) => timer.status === "active").map((timer) => timer.outletIndex),
    ],
    [schedules, timers],
  );
}

async function storeSavedSchedule(stripId: string, request: Promise<Schedule>): Promise<void> {
  try {
    const schedule = await request;
    schedulesStore.updateData(stripId, (schedules) =>
      upsertById(schedules, schedule).sort((first, second) => first.time.localeCompare(second.time)),
    );
  } catch (error) {
    if (!(error instanceof ApiError) || error.conflictId === undefined) throw error;
    // The other schedule may have just been saved on another phone.
    await schedulesStore.reload(stripId);
    const otherSchedule = schedulesStore.getData(stripId)?.find(({ id }) => id === error.conflictId);
    throw otherSchedule ? new ScheduleClashError(otherSchedule) : error;
  }
}

export function createSchedule(stripId: string, input: ScheduleInput): Promise<void> {
  return storeSavedSchedule(stripId, schedulesApi.create(stripId, input));
}

export function editSchedule({ id, stripId }: Schedule, patch: SchedulePatch): Promise<void> {
  return storeSavedSchedule(stripId, schedulesApi.update(id, patch));
}

export async function deleteSchedule({ id, stripId }: Schedule): Promise<void> {
  await schedulesApi.delete(id);
  schedulesStore.updateData(stripId, (schedules) => schedules.filter((schedule) => schedule.id !== id));
}
