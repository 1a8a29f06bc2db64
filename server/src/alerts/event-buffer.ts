/** Holds events between the command path and a job. Events with the same key are merged, which bounds its size. */
export class EventBuffer<Event> {
  private events = new Map<string, Event>();

  constructor(private readonly mergeEvents: (earlier: Event, later: Event) => Event) {}

  add(key: string, event: Event): void {
    const earlier = this.events.get(key);
    this.events.set(key, earlier ? this.mergeEvents(earlier, event) : event);
  }

  /** Hands the buffered events to `processEvents`. If it rejects, they are kept for the next flush. */
  async flush(processEvents: (events: Event[]) => Promise<void>): Promise<void> {
    const batch = this.events;
    if (batch.size === 0) return;
    this.events = new Map();
    try {
      await processEvents([...batch.values()]);
    } catch (error) {
      const laterEvents = this.events;
      this.events = batch;
      for (const [key, event] of laterEvents) this.add(key, event);
      throw error;
    }
  }
}
