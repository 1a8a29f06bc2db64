import type { Location } from "@qabas/contract";
import { locationsApi } from "../api/locations";
import { refreshStrips } from "./connection";
import { createResourceStore, type Resource } from "./resource-store";
import { upsertById } from "./upsert";

export const locationsStore = createResourceStore<Location[]>({
  load: locationsApi.list,
  reloadOn: ["locations"],
  permanentKeys: [undefined],
});

function updateLocations(update: (locations: Location[]) => Location[]): void {
  locationsStore.updateData(undefined, update);
}

function sortLocations(ids: string[]): void {
  const getRank = (location: Location): number => (ids.includes(location.id) ? ids.indexOf(location.id) : ids.length);
  updateLocations((locations) => [...locations].sort((first, second) => getRank(first) - getRank(second)));
}

/** In the owner's order. */
export function useLocations(): Resource<Location[]> {
  return locationsStore.useResource();
}

export function useLocationName(locationId: string | null | undefined): string | undefined {
  return useLocations().data?.find((location) => location.id === locationId)?.name;
}

export async function createLocation(name: string): Promise<Location> {
  const location = await locationsApi.create(name);
  updateLocations((locations) => upsertById(locations, location));
  return location;
}

export async function renameLocation(id: string, name: string): Promise<void> {
  const location = await locationsApi.rename(id, name);
  updateLocations((locations) => upsertById(locations, location));
}

export async function deleteLocation(id: string): Promise<void> {
  await locationsApi.delete(id);
  updateLocations((locations) => locations.filter((location) => location.id !== id));
  refreshStrips();
}

/** Shows the new order at once, and restores the previous one when the request fails. */
export async function reorderLocations(ids: string[]): Promise<void> {
  const previousIds = (locationsStore.getData() ?? []).map((location) => location.id);
  sortLocations(ids);
  try {
    await locationsApi.reorder(ids);
  } catch (error) {
    sortLocations(previousIds);
    throw error;
  }
}
