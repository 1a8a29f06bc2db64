import { TIMINGS, type Pairing } from "@qabas/contract";
import { hasErrorCode } from "../../api/client";
import { pairingsApi } from "../../api/pairings";
import type { PairingTarget, PendingPairing, SetupOptions } from "../pairing-service";
import { parseGatewayAddress } from "./gateway-address";
import type { HotspotConnector } from "./hotspot-connector";
import { PairingError, throwIfCancelled } from "./pairing-error";
import { pollUntil } from "./polling";
import { ignoreMissingResponse, type StripEndpoint } from "./strip-http";
import type { StripIdentity } from "./strip-setup";
import { STRIP_SETUPS } from "./strip-setups";
import type { WifiDetails } from "./wifi-details";

/** Requests fail until DHCP has finished and, on iOS, the owner has answered the local network prompt. */
const FIRST_RESPONSE_TIMEOUT_MS = 25_000;

interface PairingChoices {
  preferred: Pairing;
  /** For a strip without TLS. `null` when the server has no plain port. */
  plain: Pairing | null;
}

/** The server is out of reach from the hotspot, where a Tasmota strip first states whether it has TLS. */
async function createPairings({ protocol, serial }: PairingTarget): Promise<PairingChoices> {
  const preferred = await pairingsApi.create({ protocol, serial });
  if (!parseGatewayAddress(preferred.gateway).usesTls) return { preferred, plain: preferred };
  if (protocol !== "tasmota") return { preferred, plain: null };
  try {
    return { preferred, plain: await pairingsApi.create({ protocol, serial, tls: false }) };
  } catch (error) {
    if (hasErrorCode(error, "tls_required")) return { preferred, plain: null };
    throw error;
  }
}

async function identifyStrip(target: PairingTarget, endpoint: StripEndpoint): Promise<StripIdentity> {
  const identity = await pollUntil(Date.now() + FIRST_RESPONSE_TIMEOUT_MS, endpoint.signal, () =>
    STRIP_SETUPS[target.protocol].readIdentity(endpoint).catch(ignoreMissingResponse),
  );
  if (!identity) throw new PairingError("hotspotNotJoined");
  if (target.serial !== undefined && identity.serial !== target.serial) throw new PairingError("wrongStrip");
  return identity;
}

export async function setUpStrip(
  connector: HotspotConnector,
  target: PairingTarget,
  wifi: WifiDetails,
  { signal, onStage }: SetupOptions,
): Promise<PendingPairing> {
  throwIfCancelled(signal);
  const pairings = await createPairings(target);
  throwIfCancelled(signal);
  try {
    onStage("joiningHotspot");
    const endpoint = { baseUrl: await connector.joinHotspot(target), signal };
    const { supportsTls } = await identifyStrip(target, endpoint);
    const pairing = supportsTls ? pairings.preferred : pairings.plain;
    if (!pairing) throw new PairingError("tlsUnsupported");

    onStage("sendingDetails");
    await STRIP_SETUPS[target.protocol].sendDetails(endpoint, wifi, pairing.gateway);
    return { pairingId: pairing.id, deadline: Date.now() + TIMINGS.pairingSearchTimeoutMs };
  } finally {
    await connector.leaveHotspot();
  }
}
