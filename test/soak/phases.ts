import { setTimeout as sleep } from "node:timers/promises";
import { postCommand, sendCommand } from "../support/commands.ts";
import { waitUntil } from "../support/index.ts";
import type { ServerProcess } from "../support/server-process.ts";
import { readOutcomeEvents } from "./evidence.ts";
import type { SoakStrip } from "./fleet.ts";
import type { SeededRandom } from "./seeded-random.ts";

const COMMANDS_PER_STRIP_PER_SECOND = 1;
// Longer than a command's lifetime, so that some commands time out and could be sent late.
const MAXIMUM_FAULT_DURATION_MS = 12_000;
const OUTLET_INDEXES = [0, 1, 2, 3];

function drawCommand(random: SeededRandom): [outlet: number | null, on: boolean] {
  return random.drawBoolean(0.08) ? [null, false] : [random.drawItem(OUTLET_INDEXES), random.drawBoolean(0.5)];
}

/** With a small probability each: a button press, a broken link, a move to another server, or a temporary fault. */
function disturbStrip({ device }: SoakStrip, servers: ServerProcess[], random: SeededRandom): NodeJS.Timeout | null {
  if (random.drawBoolean(0.05)) device.pressButton(random.drawItem(OUTLET_INDEXES));
  if (random.drawBoolean(0.01)) device.dropLink();
  if (random.drawBoolean(0.01)) device.connect({ ...device.login!, url: random.drawItem(servers).gatewayUrl });
  if (!random.drawBoolean(0.01)) return null;
  const fault = random.drawItem(["dropAcks", "loseAcks", "refuseCommands", "loseWifi"]);
  device.setFaults({ [fault]: true });
  return setTimeout(() => device.setFaults({ [fault]: false }), random.drawNumber(MAXIMUM_FAULT_DURATION_MS));
}

/** Sends commands at a steady rate without waiting for them, while strips misbehave and servers are killed. */
export async function runFaultPhase(
  fleet: SoakStrip[],
  servers: ServerProcess[],
  random: SeededRandom,
  { commandCount, killCount }: { commandCount: number; killCount: number },
) {
  const requests: Promise<unknown>[] = [];
  const faultTimers: (NodeJS.Timeout | null)[] = [];
  const intervalMs = 1000 / (fleet.length * COMMANDS_PER_STRIP_PER_SECOND);
  const startedAt = Date.now();
  let acceptedCount = 0;

  async function killServers() {
    const timeoutMs = 3 * commandCount * intervalMs + 60_000;
    for (let index = 1; index <= killCount; index += 1) {
      await waitUntil("a kill is due", () => acceptedCount >= (index * commandCount) / (killCount + 1), timeoutMs);
      const server = servers[index % servers.length]!;
      await server.stop("SIGKILL");
      await server.start();
    }
  }

  async function sendCommands() {
    for (let index = 0; acceptedCount < commandCount && index < 10 * commandCount; index += 1) {
      await sleep(Math.max(0, startedAt + index * intervalMs - Date.now()));
      faultTimers.push(disturbStrip(random.drawItem(fleet), servers, random));
      const strip = random.drawItem(fleet);
      const cmdId = `fault_${index}`;
      const request = postCommand(random.drawItem(strip.apiClients), strip, ...drawCommand(random), { cmdId });
      const recordResponse = ({ status }: { status: number }) => {
        if (status !== 202) return;
        strip.acceptedIds.push(cmdId);
        acceptedCount += 1;
      };
      // A request to a killed server gets no answer. If it was stored, it is judged from the database.
      requests.push(request.then(recordResponse, () => undefined));
    }
    await Promise.all(requests);
  }

  await Promise.all([killServers(), sendCommands()]);
  for (const timer of faultTimers) clearTimeout(timer ?? undefined);
}

/** Sends each strip one command at a time, so that none is superseded. Resolves to the number confirmed. */
export async function runLossPhase(fleet: SoakStrip[], random: SeededRandom, commandsPerStrip: number) {
  let confirmedCount = 0;
  await Promise.all(
    fleet.map(async (strip) => {
      const apiClient = random.drawItem(strip.apiClients);
      for (const command of Array.from({ length: commandsPerStrip }, () => drawCommand(random))) {
        const firstEventIndex = strip.phone.events.length;
        const { id } = await sendCommand(apiClient, strip, ...command);
        strip.acceptedIds.push(id);
        const { outcome } = await waitUntil(`command ${id} has ended`, () =>
          readOutcomeEvents(strip.phone.events.slice(firstEventIndex)).find((event) => event.cmdId === id),
        );
        if (outcome === "acked") confirmedCount += 1;
      }
    }),
  );
  return confirmedCount;
}
