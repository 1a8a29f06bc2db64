import type { TimeZoneOption } from "@qabas/contract";
import { timeZonesApi } from "../api/time-zones";
import { createResourceStore, type Resource } from "./resource-store";

const timeZonesStore = createResourceStore<TimeZoneOption[]>({ load: timeZonesApi.list });

export function useTimeZones(): Resource<TimeZoneOption[]> {
  return timeZonesStore.useResource();
}
