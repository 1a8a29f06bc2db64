import type { Timer, TimerInput } from "@qabas/contract";
import { api } from "./client";

export const timersApi = {
  list: (stripId: string): Promise<Timer[]> => api.get(`/strips/${stripId}/timers`),
  set: (stripId: string, outletIndex: number, input: TimerInput): Promise<Timer> =>
    api.put(`/strips/${stripId}/outlets/${outletIndex}/timer`, input),
  cancel: (id: string): Promise<void> => api.delete(`/timers/${id}`),
};
