import type { PairingProgress } from "@qabas/contract";
import { hasErrorCode } from "../../api/client";
import { fetchPairingProgress } from "../../api/pairings";
import type { FoundStrip, PendingPairing } from "../pairing-service";
import { PairingError } from "./pairing-error";
import { pollUntil } from "./polling";

/** Expected while the phone returns from the hotspot to its own network. */
const TRANSIENT_ERROR_CODES = ["network", "unavailable", "too_many_requests"] as const;

async function readProgress(pairingId: string): Promise<PairingProgress | null> {
  try {
    return await fetchPairingProgress(pairingId);
  } catch (error) {
    if (TRANSIENT_ERROR_CODES.some((code) => hasErrorCode(error, code))) return null;
    // The server deletes a pairing some time after it has expired.
    if (hasErrorCode(error, "not_found")) return { status: "expired" };
    throw error;
  }
}

export async function waitForStrip({ pairingId, deadline }: PendingPairing, signal: AbortSignal): Promise<FoundStrip> {
  let isServerReachable = false;
  const progress = await pollUntil(deadline, signal, async () => {
    const answer = await readProgress(pairingId);
    isServerReachable = answer !== null;
    return answer?.status === "waiting" ? null : answer;
  });
  if (!progress) throw new PairingError(isServerReachable ? "notFound" : "serverUnreachable");
  if (progress.status === "claimed") throw new PairingError("serialClaimed");
  if (progress.status === "expired") throw new PairingError("expired");
  return { pairingId, stripId: progress.stripId };
}
