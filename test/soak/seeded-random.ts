import { hash } from "node:crypto";

/** A repeatable stream of random choices. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, but not including, `limit`. */
  drawNumber(limit = 1): number {
    this.drawCount += 1;
    return (hash("sha256", `${this.seed}:${this.drawCount}`, "buffer").readUInt32BE() / 2 ** 32) * limit;
  }

  drawBoolean(probability: number): boolean {
    return this.drawNumber() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.drawNumber(items.length))]!;
  }
}
