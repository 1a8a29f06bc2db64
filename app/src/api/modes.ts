import type { Mode, ModeInput } from "@qabas/contract";
import { api } from "./client";

export const modesApi = {
  list: (): Promise<Mode[]> => api.get("/modes"),
  create: (input: ModeInput): Promise<Mode> => api.post("/modes", input),
  replace: (id: string, input: ModeInput): Promise<Mode> => api.put(`/modes/${id}`, input),
  delete: (id: string): Promise<void> => api.delete(`/modes/${id}`),
};
