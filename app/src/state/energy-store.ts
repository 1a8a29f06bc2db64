import type { EnergyQuery, EnergyReport } from "@qabas/contract";
import { energyApi } from "../api/energy";
import { createResourceStore, type Resource } from "./resource-store";

// An edit to a strip may change its time zone, and with it the calendar ranges.
const energyStore = createResourceStore<EnergyReport, { stripId: string; query: EnergyQuery }>({
  load: ({ stripId, query }) => energyApi.read(stripId, query),
  reloadOn: ["strips"],
});

export function useEnergyReport(stripId: string, query: EnergyQuery): Resource<EnergyReport> {
  return energyStore.useResource({ stripId, query });
}
