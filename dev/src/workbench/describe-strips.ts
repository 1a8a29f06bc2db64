import { queryDatabase } from "../database.ts";
import type { SimulatedStrip } from "../strips/simulated-strip.ts";
import type { StripLabels, WorkbenchStrip } from "./workbench-state.ts";

const LABELS_SQL = `
  SELECT serial, strips.name, locations.name AS "locationName", users.email AS "ownerEmail",
    ARRAY(SELECT name FROM outlets WHERE strip_id = strips.id ORDER BY index) AS "outletNames"
  FROM strips
  JOIN users ON users.id = strips.user_id
  LEFT JOIN locations ON locations.id = strips.location_id
  WHERE serial = ANY($1)`;

export async function describeStrips(
  databaseUrl: string,
  strips: readonly SimulatedStrip[],
): Promise<WorkbenchStrip[]> {
  const serials = strips.map((strip) => strip.serial);
  // The strips stay controllable, without their names, while someone tries a database outage.
  const labelRows = await queryDatabase<StripLabels>(databaseUrl, LABELS_SQL, [serials]).catch(() => []);
  return strips.map((strip) => ({
    serial: strip.serial,
    protocol: strip.protocol,
    labels: labelRows.find((labels) => labels.serial === strip.serial) ?? null,
    isPowered: strip.hardware.isPowered,
    isConnected: strip.isConnected,
    hotspotSsid: strip.isHotspotOpen ? strip.firmware.getHotspotSsid() : null,
    outlets: strip.relays.map((on, outletIndex) => ({ on, loadWatts: strip.hardware.loads[outletIndex] ?? 0 })),
    faults: strip.faults,
    lastCommand: strip.commandLog.at(-1) ?? null,
  }));
}
