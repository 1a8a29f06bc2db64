import type { Schedule, ScheduleInput, SchedulePatch } from "@qabas/contract";
import { api } from "./client";

export const schedulesApi = {
  list: (stripId: string): Promise<Schedule[]> => api.get(`/strips/${stripId}/schedules`),
  create: (stripId: string, input: ScheduleInput): Promise<Schedule> => api.post(`/strips/${stripId}/schedules`, input),
  update: (id: string, patch: SchedulePatch): Promise<Schedule> => api.patch(`/schedules/${id}`, patch),
  delete: (id: string): Promise<void> => api.delete(`/schedules/${id}`),
};
