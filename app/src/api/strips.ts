import type { ActivityItem, Outlet, OutletPatch, Page, Strip, StripClaim, StripPatch } from "@qabas/contract";
import { api } from "./client";

export const stripsApi = {
  get: (id: string): Promise<Strip> => api.get(`/strips/${id}`),
  claim: (claim: StripClaim): Promise<Strip> => api.post("/strips", claim),
  update: (id: string, patch: StripPatch): Promise<Strip> => api.patch(`/strips/${id}`, patch),
  delete: (id: string): Promise<void> => api.delete(`/strips/${id}`),
  updateOutlet: (id: string, index: number, patch: OutletPatch): Promise<Outlet> =>
    api.patch(`/strips/${id}/outlets/${index}`, patch),
  listActivity: (id: string, cursor: string | undefined): Promise<Page<ActivityItem>> =>
    api.get(`/strips/${id}/activity`, { cursor }),
};
