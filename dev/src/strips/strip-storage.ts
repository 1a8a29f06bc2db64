import type { GatewayLogin } from "@qabas/contract";
import { queryDatabase } from "../database.ts";
import type { SimulatedStripOptions } from "./simulated-strip.ts";
import type { StripRegistry } from "./strip-registry.ts";

/** What a real strip keeps in flash memory. */
interface StripSnapshot extends SimulatedStripOptions {
  login: GatewayLogin;
}

export async function saveStrips(databaseUrl: string, stripRegistry: StripRegistry): Promise<void> {
  const snapshots = stripRegistry.listStrips().flatMap((strip): StripSnapshot[] => {
    const { protocol, serial, supportsMetering, supportsTls, login } = strip;
    const { storedRelays: relays, loads } = strip.hardware;
    if (!login) return [];
    return [{ protocol, serial, supportsMetering, supportsTls, login, relays, loads, outletCount: relays.length }];
  });
  await queryDatabase(
    databaseUrl,
    `INSERT INTO workbench.simulated_strips AS stored
     SELECT snapshot ->> 'serial', snapshot FROM jsonb_array_elements($1) AS snapshot
     ON CONFLICT (serial) DO UPDATE SET snapshot = excluded.snapshot WHERE stored.snapshot <> excluded.snapshot`,
    [JSON.stringify(snapshots)],
  );
}

/** Reconnects the saved strips that an account still holds. `gatewayUrl` replaces theirs, as its port may differ. */
export async function restoreStrips(
  databaseUrl: string,
  stripRegistry: StripRegistry,
  gatewayUrl: string,
): Promise<void> {
  const rows = await queryDatabase<{ snapshot: StripSnapshot }>(
    databaseUrl,
    "SELECT snapshot FROM workbench.simulated_strips JOIN strips USING (serial) ORDER BY strips.created_at",
  );
  for (const { snapshot } of rows) stripRegistry.addStrip(snapshot).connect({ ...snapshot.login, url: gatewayUrl });
}
