import { locationSchema, modeSchema, runSchema, stripSchema } from "@qabas/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import throttle from "lodash.throttle";
import { AppState } from "react-native";
import * as z from "zod";
import { useHomeStore } from "./home-store";
import { mergeStrip } from "./live/strip-details";
import { locationsStore } from "./locations-store";
import { modesStore } from "./modes-store";
import { runRequestSchema, storeRuns, useRunsStore } from "./runs-store";
import { getClockOffsetMs, setClockOffsetMs } from "./server-time";
import { storeStrips, useStripsStore } from "./strips-store";

const KEY_PREFIX = "qabas.cache.";
/** Raise this when the meaning of a cached value changes. A value of the wrong shape is discarded by its schema. */
const CACHE_VERSION = 1;
const WRITE_INTERVAL_MS = 1000;
const READING_WRITE_INTERVAL_MS = 5000;
const CACHED_RUN_COUNT = 5;

interface CacheSection<Value> {
  name: string;
  schema: z.ZodType<Value>;
  writeIntervalMs: number;
  subscribe(listener: () => void): () => void;
  /** `undefined` while there is nothing to store. */
  getValue(): Value | undefined;
  restore(value: Value): void;
}

function defineSection<Value>(section: CacheSection<Value>): CacheSection<unknown> {
  return section;
}

const stripsSection = defineSection({
  name: "strips",
  schema: z.object({ strips: z.array(stripSchema), clockOffsetMs: z.number() }),
  writeIntervalMs: READING_WRITE_INTERVAL_MS,
  subscribe: useStripsStore.subscribe,
  getValue() {
    const { detailsById, liveById } = useStripsStore.getState();
    if (!detailsById) return undefined;
    const strips = [...detailsById.values()].flatMap((details) => {
      const live = liveById.get(details.id);
      // A spinner does not outlive the app, so the reported state is stored in place of the held one.
      const settled = live?.reported ? { ...live, shownOutlets: live.reported.outlets, pendingCommands: [] } : live;
      return mergeStrip(details, settled) ?? [];
    });
    return { strips, clockOffsetMs: getClockOffsetMs() };
  },
  restore({ strips, clockOffsetMs }) {
    setClockOffsetMs(clockOffsetMs);
    storeStrips(strips, "all");
  },
});

const locationsSection = defineSection({
  name: "locations",
  schema: z.array(locationSchema),
  writeIntervalMs: WRITE_INTERVAL_MS,
  subscribe: locationsStore.subscribe,
  getValue: () => locationsStore.getData(),
  restore: (locations) => locationsStore.restoreData(undefined, locations),
});

const modesSection = defineSection({
  name: "modes",
  schema: z.array(modeSchema),
  writeIntervalMs: WRITE_INTERVAL_MS,
  subscribe: modesStore.subscribe,
  getValue: () => modesStore.getData(),
  restore: (modes) => modesStore.restoreData(undefined, modes),
});

const runsSection = defineSection({
  name: "runs",
  schema: z.object({
    runs: z.array(runSchema),
    requests: z.array(runRequestSchema),
    dismissedIds: z.array(z.string()),
  }),
  writeIntervalMs: WRITE_INTERVAL_MS,
  subscribe: useRunsStore.subscribe,
  getValue() {
    const { runs, requests, dismissedIds } = useRunsStore.getState();
    return { runs: runs.slice(0, CACHED_RUN_COUNT), requests, dismissedIds };
  },
  restore({ runs, requests, dismissedIds }) {
    useRunsStore.setState({ requests, dismissedIds });
    storeRuns(runs);
  },
});

const homeSection = defineSection({
  name: "collapsedSections",
  schema: z.array(z.string()),
  writeIntervalMs: WRITE_INTERVAL_MS,
  subscribe: useHomeStore.subscribe,
  getValue: () => useHomeStore.getState().collapsedSectionIds,
  restore: (collapsedSectionIds) => useHomeStore.setState({ collapsedSectionIds }),
});

const SECTIONS = [homeSection, locationsSection, modesSection, runsSection, stripsSection];

// The cache is only a head start. When storage is full or unreadable, the server's data still arrives.
function ignoreStorageFailure(): undefined {
  return undefined;
}

function getKey(userId: string, section: CacheSection<unknown>): string {
  return `${KEY_PREFIX}${CACHE_VERSION}.${userId}.${section.name}`;
}

async function readSection(userId: string, section: CacheSection<unknown>): Promise<unknown> {
  const json = await AsyncStorage.getItem(getKey(userId, section));
  return json === null ? undefined : section.schema.parse(JSON.parse(json));
}

/** Reads the user's cache, and resolves to the function that puts it into the stores in one render. */
export async function readCache(userId: string): Promise<() => void> {
  const values = await Promise.all(SECTIONS.map((section) => readSection(userId, section).catch(ignoreStorageFailure)));
  return () => {
    for (const [index, section] of SECTIONS.entries()) {
      if (values[index] !== undefined) section.restore(values[index]);
    }
  };
}

let stopCacheWrites: (() => void) | undefined;

/** Stores every change, throttled, and at once when the app leaves the foreground. */
export function startCacheWrites(userId: string): () => void {
  const writers = SECTIONS.map((section) => {
    const write = throttle(
      () => {
        const value = section.getValue();
        if (value === undefined) return;
        AsyncStorage.setItem(getKey(userId, section), JSON.stringify(value)).catch(ignoreStorageFailure);
      },
      section.writeIntervalMs,
      // A leading write would serialize every strip inside the frame of a tap.
      { leading: false },
    );
    return { write, unsubscribe: section.subscribe(write) };
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") for (const { write } of writers) write.flush();
  });

  stopCacheWrites = () => {
    appStateSubscription.remove();
    for (const { write, unsubscribe } of writers) {
      unsubscribe();
      write.cancel();
    }
  };
  return stopCacheWrites;
}

/** Removes the cache of every user and version, and stops writing it. */
export async function clearCache(): Promise<void> {
  stopCacheWrites?.();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
