import type { EnergyQuery, EnergyReport } from "@qabas/contract";
import { api } from "./client";

export const energyApi = {
  read: (stripId: string, { range, outlet }: EnergyQuery): Promise<EnergyReport> =>
    api.get(`/strips/${stripId}/energy`, { range, outlet: outlet?.toString() }),
};
