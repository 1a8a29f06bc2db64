import type { Pairing, PairingInput, PairingProgress } from "@qabas/contract";
import { api } from "./client";

export const pairingsApi = {
  create: (input: PairingInput): Promise<Pairing> => api.post("/pairings", input),
  getProgress: (pairingId: string): Promise<PairingProgress> => api.get(`/pairings/${pairingId}`),
};
