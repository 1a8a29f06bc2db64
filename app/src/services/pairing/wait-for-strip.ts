import type { PairingProgress } from "@qabas/contract";
import { hasErrorCode, isTransientFailure } from "../../api/api-error";
import { pairingsApi } from "../../api/pairings";
import type { FoundStrip, PendingPairing } from "../pairing-service";
import { PairingError } from "./pairing-error";
import { pollUntil } from "./polling";

async function readProgress(pairingId: string): Promise<PairingProgress | null> {
  try {
    return await pairingsApi.getProgress(pairingId);
  } catch (error) {
    // Expected while the phone returns from the hotspot to its own network.
    if (isTransientFailure(error) || hasErrorCode(error, "too_many_requests")) return null;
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
