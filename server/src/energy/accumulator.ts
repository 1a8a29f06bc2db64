import { HOUR_MS, TIMINGS } from "@qabas/contract";

/** Channel 0 is the whole strip, and channel n + 1 is outlet n. */
export function toChannel(outletIndex: number | null): number {
  return outletIndex === null ? 0 : outletIndex + 1;
}

export interface Reading {
  readAt: number;
  /** Indexed by channel; `null` where nothing was measured. */
  watts: (number | null)[];
}

/** What is to be added to the stored sample of one channel and hour. */
export interface SampleDelta {
  channel: number;
  periodStart: number;
  energyWh: number;
  coveredMs: number;
  peakW: number;
}

/** Integrates one strip's consecutive readings into hourly deltas. Its size does not grow with their number. */
export class EnergyAccumulator {
  private readonly deltas: SampleDelta[] = [];
  lastReading: Reading;

  constructor(private readonly firstReading: Reading) {
    this.lastReading = firstReading;
    this.addReading(firstReading);
  }

  /** The previous reading holds until this one, unless the strip was offline in between. */
  addReading(reading: Reading): void {
    const previous = this.lastReading;
    // After the clock steps back, that time is already counted.
    if (reading.readAt < previous.readAt) return;
    if (reading.readAt - previous.readAt <= TIMINGS.offlineAfterMs) {
      let start = previous.readAt;
      while (start < reading.readAt) {
        const end = Math.min(getHourStart(start) + HOUR_MS, reading.readAt);
        this.addInterval(previous, start, end - start);
        start = end;
      }
    }
    // A reading counts toward the peak even if no other follows it, as when an overload trips the breaker.
    this.addInterval(reading, reading.readAt, 0);
    this.lastReading = reading;
  }

  /**
   * The deltas for the time after `checkpoint`, the latest reading that is already stored, so that no instant counts
   * twice, whatever was retried and whichever process stored it.
   */
  getDeltasAfter(checkpoint: Reading | undefined): SampleDelta[] {
    if (!checkpoint) return this.deltas;
    const sinceCheckpoint = new EnergyAccumulator(checkpoint);
    if (checkpoint.readAt <= this.firstReading.readAt) {
      sinceCheckpoint.addReading(this.firstReading);
      for (const delta of this.deltas) sinceCheckpoint.addDelta({ ...delta });
    } else {
      sinceCheckpoint.addReading(this.lastReading);
    }
    return sinceCheckpoint.deltas;
  }

  private addInterval(reading: Reading, start: number, coveredMs: number): void {
    const periodStart = getHourStart(start);
    reading.watts.forEach((watts, channel) => {
      if (watts === null) return;
      this.addDelta({ channel, periodStart, energyWh: (watts * coveredMs) / HOUR_MS, coveredMs, peakW: watts });
    });
  }

  private addDelta(delta: SampleDelta): void {
    const total = this.deltas.findLast(
      ({ channel, periodStart }) => channel === delta.channel && periodStart === delta.periodStart,
    );
    if (!total) {
      this.deltas.push(delta);
      return;
    }
    total.energyWh += delta.energyWh;
    total.coveredMs += delta.coveredMs;
    total.peakW = Math.max(total.peakW, delta.peakW);
  }
}

function getHourStart(instant: number): number {
  return instant - (instant % HOUR_MS);
}
