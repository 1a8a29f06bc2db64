import type { Sequelize } from "sequelize";
import type { ReadingEvent } from "../events.ts";
import { EnergyAccumulator } from "./accumulator.ts";
import { storeDeltas } from "./sample-store.ts";

// Small enough that building a batch does not delay commands on the event loop.
const STRIPS_PER_BATCH = 250;

/** Collects readings in memory and writes them in batches. */
export class EnergyRecorder {
  private readonly accumulators = new Map<string, EnergyAccumulator>();
  private unstored: [string, EnergyAccumulator][] = [];

  constructor(private readonly database: Sequelize) {}

  recordReading({ stripId, occurredAt, totalWatts, outletWatts }: ReadingEvent): void {
    const reading = { readAt: occurredAt, watts: [totalWatts, ...outletWatts] };
    const accumulator = this.accumulators.get(stripId);
    if (accumulator) accumulator.addReading(reading);
    else this.accumulators.set(stripId, new EnergyAccumulator(reading));
  }

  /** Calls must not overlap. What a failed flush left goes first, unchanged, since its commit may have succeeded. */
  async flushReadings(): Promise<void> {
    await this.storeBatches();
    this.unstored = [...this.accumulators];
    this.accumulators.clear();
    await this.storeBatches();
  }

  private async storeBatches(): Promise<void> {
    while (this.unstored.length > 0) {
      await storeDeltas(this.database, this.unstored.slice(0, STRIPS_PER_BATCH));
      this.unstored.splice(0, STRIPS_PER_BATCH);
    }
  }
}
