import { LRUCache } from "lru-cache";

const timestampsByEpochMs = new LRUCache<number, string>({
  max: 1000,
  memoMethod: (epochMs) => new Date(epochMs).toISOString(),
});

/** `epochMs` in ISO 8601. Cached, since `toISOString` is slow and the commands of a batch share their times. */
export function formatTimestamp(epochMs: number): string {
  return timestampsByEpochMs.memo(epochMs);
}
