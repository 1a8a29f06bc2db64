import { randomUUID } from "node:crypto";
import type { Session } from "@qabas/contract";
import { createApiClient, requireSuccess, type ApiClient } from "../api-client.ts";
import { claimStrip } from "../strips/claim-strip.ts";
import type { SimulatedStrip } from "../strips/simulated-strip.ts";
import type { StripRegistry } from "../strips/strip-registry.ts";
import type { PairingOutcome } from "./workbench-state.ts";

/** The temporary account that holds the unpaired strips while the outcome is `claimed`. */
export const NEIGHBOUR_EMAIL = "neighbour@qabas.test";

/** Decides how a pairing ends by changing the unpaired strips, so that the app and the server run their real code. */
export class PairingOutcomeSwitch {
  outcome: PairingOutcome = "succeed";
  private affectedStrips: SimulatedStrip[] = [];
  private neighbourApi: ApiClient | null = null;
  private readonly neighbourPassword = randomUUID();
  private latestChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly stripRegistry: StripRegistry) {}

  /** Changes run one at a time. Setting the current outcome again applies it to strips added since. */
  setOutcome(outcome: PairingOutcome, apiUrl: string): Promise<void> {
    const change = this.latestChange.then(async () => {
      await this.revertOutcome();
      await this.applyOutcome(outcome, apiUrl);
    });
    this.latestChange = Promise.allSettled([change]);
    return change;
  }

  private async applyOutcome(outcome: PairingOutcome, url: string): Promise<void> {
    this.outcome = outcome;
    if (outcome === "succeed") return;
    this.affectedStrips = this.stripRegistry.listStrips().filter((strip) => strip.login === null);
    if (outcome === "timeout") {
      for (const strip of this.affectedStrips) strip.setFaults({ loseWifi: true });
      return;
    }
    const credentials = { email: NEIGHBOUR_EMAIL, password: this.neighbourPassword };
    const { token } = await requireSuccess(createApiClient({ url }).post<Session>("/api/auth/register", credentials));
    this.neighbourApi = createApiClient({ url }, token);
    for (const strip of this.affectedStrips) {
      await claimStrip(this.neighbourApi, strip, { name: "مشترك الجيران", locationId: null, timeZone: "Asia/Riyadh" });
      strip.isHotspotOpen = true;
    }
  }

  private async revertOutcome(): Promise<void> {
    if (this.neighbourApi) {
      await requireSuccess(this.neighbourApi.delete("/api/account", { password: this.neighbourPassword }));
    }
    for (const strip of this.affectedStrips.splice(0)) {
      // A strip whose fault was cleared by hand may have been paired since.
      if (this.neighbourApi || strip.faults.loseWifi) strip.eraseSettings();
      strip.setFaults({ loseWifi: false });
    }
    this.neighbourApi = null;
  }
}
