import { isDeepStrictEqual } from "node:util";
import { queryDatabase } from "@qabas/dev/database.ts";
import { NO_FAULTS as NO_STRIP_FAULTS } from "@qabas/dev/strips/faults.ts";
import { createTestDatabase, waitUntil } from "../support/index.ts";
import { startServerProcess, type ServerProcess } from "../support/server-process.ts";
import { collectEvidence, readFinalStates } from "./evidence.ts";
import { FaultyNetwork, NO_FAULTS } from "./faulty-network.ts";
import { populateFleet, type SoakStrip } from "./fleet.ts";
import { judgeStrip } from "./judge.ts";
import { runFaultPhase, runLossPhase } from "./phases.ts";
import { SeededRandom } from "./seeded-random.ts";

export interface SoakOptions {
  seed: string;
  processCount: number;
  stripCount: number;
  commandCount: number;
  killCount: number;
  lossCommandsPerStrip: number;
  /** Loads deliberate defects into the servers, to show that the run can fail. */
  breaksPromises?: boolean;
}

/** Ends every fault, and gives commands time to end and one periodic report time to arrive. */
async function settleFleet(databaseUrl: string, fleet: SoakStrip[], network: FaultyNetwork) {
  network.rates = NO_FAULTS;
  for (const { device } of fleet) device.setFaults(NO_STRIP_FAULTS);
  await waitUntil("every strip is connected", () => fleet.every(({ device }) => device.isConnected));

  // A condition that never holds is for the judge to count, so these two waits may time out.
  await waitUntil("no command is pending", async () => {
    return (await queryDatabase(databaseUrl, "SELECT FROM commands WHERE status = 'pending'")).length === 0;
  }).catch(() => undefined);
  for (const { device } of fleet) device.sendReport();
  await waitUntil("relays, database and phones agree", async () => {
    const states = await Promise.all(fleet.map(readFinalStates));
    return states.every(({ relay, database, phone }) => isDeepStrictEqual([database, phone], [relay, relay]));
  }).catch(() => undefined);
}

async function judgeFleet(databaseUrl: string, fleet: SoakStrip[]) {
  const violations = [];
  for (const strip of fleet) {
    const found = judgeStrip(await collectEvidence(databaseUrl, strip));
    violations.push(...found.map((violation) => ({ protocol: strip.protocol, serial: strip.serial, ...violation })));
  }
  return violations;
}

export async function runSoak(options: SoakOptions) {
  const database = await createTestDatabase();
  const servers: ServerProcess[] = [];
  const fleet: SoakStrip[] = [];
  const network = new FaultyNetwork();
  const random = new SeededRandom(options.seed);
  const environment = {
    DATABASE_URL: database.url,
    CLUSTER: String(options.processCount > 1),
    NODE_OPTIONS: options.breaksPromises ? "--import tsx --import ./test/soak/injected-defects.ts" : "",
  };

  try {
    while (servers.length < options.processCount) servers.push(await startServerProcess(environment));
    await populateFleet(fleet, servers, options.stripCount);
    fleet.forEach((strip, index) => network.interceptStrip(strip, `${options.seed}:${index}`));

    network.rates = { ...NO_FAULTS, loss: 0.3 };
    const confirmedUnderLoss = await runLossPhase(fleet, random, options.lossCommandsPerStrip);
    network.rates = { loss: 0.1, delay: 0.05, repeat: 0.05 };
    await runFaultPhase(fleet, servers, random, options);
    await settleFleet(database.url, fleet, network);

    const outcomeCounts = await queryDatabase<{ status: string; count: number }>(
      database.url,
      "SELECT status, count(*)::integer FROM commands WHERE id LIKE 'fault%' GROUP BY status ORDER BY status",
    );
    return { confirmedUnderLoss, outcomeCounts, violations: await judgeFleet(database.url, fleet) };
  } finally {
    network.close();
    for (const { device, phone } of fleet) {
      device.close();
      phone.socket.disconnect();
    }
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  }
}
