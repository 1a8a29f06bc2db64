import type { Pairing, PairingInput, PairingProgress } from "@qabas/contract";
import { api } from "./client";

export function postPairing(input: PairingInput): Promise<Pairing> {
  return api.post<Pairing>("/pairings", input);
}

export function fetchPairingProgress(pairingId: string): Promise<PairingProgress> {
  return api.get<PairingProgress>(`/pairings/${pairingId}`);
}
