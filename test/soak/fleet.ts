import { bindAccount, connectPhone, pairStrip, registerAccount } from "../support/index.ts";
import type { PairedStrip, TestAccount, TestPhone } from "../support/index.ts";
import type { ServerProcess } from "../support/server-process.ts";
import type { Arrival } from "./judge.ts";

const STRIPS_PER_ACCOUNT = 5;
const PROTOCOLS = ["qabas", "tasmota", "qabas", "shelly"] as const;

export interface SoakStrip extends PairedStrip {
  /** The owner's API client for each server. */
  apiClients: TestAccount[];
  phone: TestPhone;
  acceptedIds: string[];
  arrivals: Arrival[];
}

/** Pairs strips of all three protocols, spread over the servers, and adds each to `fleet` so that it can be closed. */
export async function populateFleet(fleet: SoakStrip[], servers: ServerProcess[], stripCount: number) {
  while (fleet.length < stripCount) {
    const account = await registerAccount(servers[0]!);
    const apiClients = servers.map((server) => bindAccount(account, server));
    const getApiClient = (index: number) => apiClients[index % apiClients.length]!;
    const indexes = Array.from({ length: STRIPS_PER_ACCOUNT }, (_, offset) => fleet.length + offset);
    const strips = await Promise.all(
      indexes
        .filter((index) => index < stripCount)
        .map((index) =>
          pairStrip(getApiClient(index), { protocol: PROTOCOLS[index % PROTOCOLS.length], reportIntervalMs: 10_000 }),
        ),
    );
    const phone = await connectPhone(getApiClient(fleet.length));
    fleet.push(...strips.map((strip) => ({ ...strip, apiClients, phone, acceptedIds: [], arrivals: [] })));
  }
}
