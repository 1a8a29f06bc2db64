import type { LinkMessage } from "@qabas/dev/strips/mqtt-link.ts";
import type { SoakStrip } from "./fleet.ts";
import type { Arrival } from "./judge.ts";
import { SeededRandom } from "./seeded-random.ts";

const MAXIMUM_DELAY_MS = 3000;
const EVENT_LOOP_SAMPLE_INTERVAL_MS = 5;

/** The probability of each fault, for every message in each direction. */
export interface FaultRates {
  loss: number;
  delay: number;
  repeat: number;
}

export const NO_FAULTS: FaultRates = { loss: 0, delay: 0, repeat: 0 };

function parseCommand({ topic, payload }: LinkMessage): Pick<Arrival, "cmdId" | "outlet" | "on"> | null {
  if (topic.endsWith("/command")) return JSON.parse(payload);
  const relayNumber = /\/POWER(\d)$/.exec(topic)?.[1];
  if (relayNumber && payload) {
    return { cmdId: null, outlet: relayNumber === "0" ? null : Number(relayNumber) - 1, on: payload === "ON" };
  }
  if (!payload.includes('"Switch.Set"')) return null;
  const { params } = JSON.parse(payload);
  return { cmdId: null, outlet: params.id, on: params.on };
}

/** Records every command that reaches a strip's socket, and then loses, delays or repeats messages. */
export class FaultyNetwork {
  rates = NO_FAULTS;
  // Sockets are polled between two timer runs, so bytes that are read now arrived after the earlier of the two.
  private sampleTimes = { earlier: Date.now(), latest: Date.now() };
  private readonly sampleTimer = setInterval(() => {
    this.sampleTimes = { earlier: this.sampleTimes.latest, latest: Date.now() };
  }, EVENT_LOOP_SAMPLE_INTERVAL_MS);

  interceptStrip(strip: SoakStrip, seed: string) {
    const random = new SeededRandom(seed);
    strip.device.interceptMessages((message) => {
      const command = message.direction === "toStrip" && parseCommand(message);
      if (command) strip.arrivals.push({ ...command, earliestTime: this.sampleTimes.earlier, time: Date.now() });

      if (random.drawBoolean(this.rates.loss)) return [];
      const delayMs = random.drawBoolean(this.rates.delay) ? random.drawNumber(MAXIMUM_DELAY_MS) : 0;
      return random.drawBoolean(this.rates.repeat) ? [delayMs, delayMs] : [delayMs];
    });
  }

  close() {
    clearInterval(this.sampleTimer);
  }
}
