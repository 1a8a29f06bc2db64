import { describe, expect, test, vi } from "vitest";
import { EventBuffer } from "./event-buffer.ts";

describe("EventBuffer", () => {
  test("merges the events of a failed flush with those that arrived during it, in order", async () => {
    const buffer = new EventBuffer<string>((earlier, later) => earlier + later);
    buffer.add("key", "a");
    const failedFlush = buffer.flush(() => Promise.reject(new Error("unavailable")));
    buffer.add("key", "b");
    await expect(failedFlush).rejects.toThrow("unavailable");

    const processEvents = vi.fn();
    await buffer.flush(processEvents);
    await buffer.flush(processEvents);
    expect(processEvents.mock.calls).toEqual([[["ab"]]]);
  });
});
