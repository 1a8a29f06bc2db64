import type { Sequelize } from "sequelize";
import type { ReadingEvent } from "../events.ts";
import { JOB_BATCH_SIZE } from "../split-into-batches.ts";
import { EnergyAccumulator } from "./accumulator.ts";
import { storeDeltas } from "./sample-store.ts";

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
      await storeDeltas(this.database, this.unstored.slice(0, JOB_BATCH_SIZE));
      this.unstored.splice(0, JOB_BATCH_SIZE);
    }
  }
}
