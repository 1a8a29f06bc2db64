import type { Strip, StripPatch } from "@qabas/contract";
import { claimStrip } from "@qabas/dev/strips/claim-strip.ts";
import { SimulatedStrip, type SimulatedStripOptions } from "@qabas/dev/strips/simulated-strip.ts";
import type { TestAccount } from "./account.ts";

/** The strip as the API returned it after pairing, and the simulated device behind it. */
export interface PairedStrip extends Strip {
  device: SimulatedStrip;
}

export type PairStripOptions = SimulatedStripOptions & StripPatch;

/** Resolves once the strip is connected and the server knows the state of every outlet. */
export async function pairStrip(account: TestAccount, options: PairStripOptions = {}): Promise<PairedStrip> {
  const { name = "مشترك المكتب", locationId = null, timeZone = "Asia/Riyadh", ...deviceOptions } = options;
  const { server } = account;
  const device = server.addStrip?.(deviceOptions) ?? new SimulatedStrip({ ca: server.ca, ...deviceOptions });
  return { ...(await claimStrip(account, device, { name, locationId, timeZone })), device };
}
