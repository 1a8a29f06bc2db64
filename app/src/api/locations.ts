import type { Location } from "@qabas/contract";
import { api } from "./client";

export const locationsApi = {
  list: (): Promise<Location[]> => api.get("/locations"),
  create: (name: string): Promise<Location> => api.post("/locations", { name }),
  rename: (id: string, name: string): Promise<Location> => api.patch(`/locations/${id}`, { name }),
  delete: (id: string): Promise<void> => api.delete(`/locations/${id}`),
  reorder: (ids: string[]): Promise<Location[]> => api.put("/locations/order", { ids }),
};
