/** Delays deliveries without reordering them, as TCP does: a late one holds back all that follow it. */
export class DelayQueue {
  private readonly entries: { dueAt: number; deliver: () => void }[] = [];
  private timer: NodeJS.Timeout | undefined;

  enqueue(delayMs: number, deliver: () => void): void {
    this.entries.push({ dueAt: performance.now() + delayMs, deliver });
    if (this.entries.length === 1) this.deliverDueEntries();
  }

  clear(): void {
    clearTimeout(this.timer);
    this.entries.length = 0;
  }

  private deliverDueEntries(): void {
    for (let entry = this.entries[0]; entry; entry = this.entries[0]) {
      const remainingMs = entry.dueAt - performance.now();
      if (remainingMs > 0) {
        clearTimeout(this.timer);
        this.timer = setTimeout(() => this.deliverDueEntries(), remainingMs);
        return;
      }
      this.entries.shift();
      entry.deliver();
    }
  }
}
