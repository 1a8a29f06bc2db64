import type { TimeZoneOption } from "@qabas/contract";
import { api } from "./client";

export const timeZonesApi = {
  list: (): Promise<TimeZoneOption[]> => api.get("/time-zones"),
};
