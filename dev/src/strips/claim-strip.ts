import type { Pairing, PairingInput, PairingProgress, Strip, StripClaim } from "@qabas/contract";
import { requireSuccess, type ApiClient } from "../api-client.ts";
import { waitUntil } from "../wait-until.ts";
import type { SimulatedStrip } from "./simulated-strip.ts";

function hasKnownState(strip: Strip): boolean {
  const hasReading = !strip.supportsMetering || strip.watts !== null;
  return strip.online && hasReading && strip.outlets.every((outlet) => outlet.state !== "unknown");
}

/** Pairs `device` through the server's own routes, and resolves once the server knows the state of every outlet. */
export async function claimStrip(
  api: ApiClient,
  device: SimulatedStrip,
  claim: Omit<StripClaim, "pairingId">,
): Promise<Strip> {
  const { protocol, serial, supportsTls: tls } = device;
  const input: PairingInput = protocol === "qabas" ? { serial, tls } : { protocol, tls };
  const pairing = await requireSuccess(api.post<Pairing>("/api/pairings", input));

  device.connect(pairing.gateway);
  await waitUntil(`strip ${serial} is connected`, () => device.isConnected);
  await waitUntil(`the pairing of strip ${serial} leaves "waiting"`, async () => {
    const progress = await requireSuccess(api.get<PairingProgress>(`/api/pairings/${pairing.id}`));
    return progress.status !== "waiting";
  });

  const claimedStrip = await requireSuccess(api.post<Strip>("/api/strips", { ...claim, pairingId: pairing.id }));
  if (hasKnownState(claimedStrip)) return claimedStrip;
  return waitUntil(`the state of strip ${serial} is known`, async () => {
    const strip = await requireSuccess(api.get<Strip>(`/api/strips/${claimedStrip.id}`));
    return hasKnownState(strip) ? strip : null;
  });
}
