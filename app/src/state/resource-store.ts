import type { ResourceChange } from "@qabas/contract";
import { useCallback, useEffect, useMemo } from "react";
import { create } from "zustand";
import { isTransientFailure } from "../api/api-error";
import { isLive } from "./connection-store";

const RETRY_DELAY_MS = 5000;

export type ResourceName = ResourceChange["resource"];

interface ResourceEntry<Value> {
  /** The last value read. It stays available during a reload and after a failed one. */
  data: Value | undefined;
  /** Why the last load failed, or `null`. */
  error: unknown;
  isLoading: boolean;
}

export interface Resource<Value> extends ResourceEntry<Value> {
  reload: () => Promise<void>;
}

export interface ResourceStore<Value, Key> {
  /** Loads `key` on mount and keeps it current while mounted. */
  useResource: (key: Key) => Resource<Value>;
  getData: (key: Key) => Value | undefined;
  /** Applies a local change to loaded data. A load in flight may predate the change, so it is repeated. */
  updateData: (key: Key, update: (data: Value) => Value) => void;
  /** Supplies cached data, unless the server has already answered. */
  restoreData: (key: Key, data: Value) => void;
  /** Never rejects: a failure is stored in the entry's `error`. */
  reload: (key: Key) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

interface ResourceOptions<Value, Key> {
  load: (key: Key) => Promise<Value>;
  /** The `changed` events that reload the keys in use. A reconnect always does. */
  reloadOn?: readonly ResourceName[];
  /** Keys that are kept current for the whole session, whether or not a screen shows them. */
  permanentKeys?: readonly Key[];
}

interface RunningLoad {
  completion: Promise<void>;
  shouldRepeat: boolean;
  shouldDiscard: boolean;
}

const INITIAL_ENTRY: ResourceEntry<never> = { data: undefined, error: null, isLoading: true };
const registeredStores: { reloadOn: readonly ResourceName[]; reloadKeysInUse(): void; clear(): void }[] = [];

/** Reloads what is in use of the resource `name`, or of every resource. */
export function reloadResources(name?: ResourceName): void {
  for (const store of registeredStores) {
    if (name === undefined || store.reloadOn.includes(name)) store.reloadKeysInUse();
  }
}

export function clearResources(): void {
  for (const store of registeredStores) store.clear();
}

/** Holds server data by key. `Key` is any JSON value, or `void` for a single value. */
export function createResourceStore<Value, Key = void>({
  load,
  reloadOn = [],
  permanentKeys = [],
}: ResourceOptions<Value, Key>): ResourceStore<Value, Key> {
  const toId = (key: Key): string => JSON.stringify({ key });
  const toKey = (id: string): Key => (JSON.parse(id) as { key: Key }).key;

  const useEntries = create<Record<string, ResourceEntry<Value>>>(() => ({}));
  const runningLoads = new Map<string, RunningLoad>();
  const permanentIds = permanentKeys.map(toId);
  // One element per user of a key, so an id repeats while several components show it.
  const idsInUse = [...permanentIds];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getEntry = (id: string): ResourceEntry<Value> => useEntries.getState()[id] ?? INITIAL_ENTRY;

  function patchEntry(id: string, patch: Partial<ResourceEntry<Value>>): void {
    useEntries.setState({ [id]: { ...getEntry(id), ...patch } });
  }

  function retryFailedLoads(): void {
    if (!isLive()) return;
    for (const id of new Set(idsInUse)) if (getEntry(id).error !== null) void reloadEntry(id);
  }

  async function runLoad(id: string, running: RunningLoad): Promise<void> {
    while (running.shouldRepeat) {
      running.shouldRepeat = running.shouldDiscard = false;
      const result = await load(toKey(id)).then(
        (data) => ({ data, error: null }),
        (error: unknown) => ({ error }),
      );
      if (runningLoads.get(id) !== running) return;
      if (!running.shouldDiscard) patchEntry(id, result);
    }
    runningLoads.delete(id);
    patchEntry(id, { isLoading: false });
    const { error } = getEntry(id);
    if (error !== null && isTransientFailure(error) && isLive()) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retryFailedLoads, RETRY_DELAY_MS);
    }
  }

  // One request per key is in flight at a time, so answers cannot arrive out of order.
  function reloadEntry(id: string): Promise<void> {
    const current = runningLoads.get(id);
    if (current) {
      current.shouldRepeat = true;
      return current.completion;
    }
    const running: RunningLoad = { completion: Promise.resolve(), shouldRepeat: true, shouldDiscard: false };
    runningLoads.set(id, running);
    patchEntry(id, { isLoading: true });
    running.completion = runLoad(id, running);
    return running.completion;
  }

  function useResource(key: Key): Resource<Value> {
    const id = toId(key);
    const entry = useEntries((entries) => entries[id] ?? INITIAL_ENTRY);
    useEffect(() => {
      if (permanentIds.includes(id)) return;
      idsInUse.push(id);
      void reloadEntry(id);
      return () => void idsInUse.splice(idsInUse.indexOf(id), 1);
    }, [id]);
    const reload = useCallback(() => reloadEntry(id), [id]);
    return useMemo(() => ({ ...entry, reload }), [entry, reload]);
  }

  registeredStores.push({
    reloadOn,
    reloadKeysInUse() {
      for (const id of new Set(idsInUse)) void reloadEntry(id);
    },
    clear() {
      clearTimeout(retryTimer);
      runningLoads.clear();
      useEntries.setState({}, true);
    },
  });

  return {
    useResource,
    getData: (key) => getEntry(toId(key)).data,
    updateData(key, update) {
      const id = toId(key);
      const running = runningLoads.get(id);
      if (running) running.shouldRepeat = running.shouldDiscard = true;
      const { data } = getEntry(id);
      if (data !== undefined) patchEntry(id, { data: update(data) });
    },
    restoreData(key, data) {
      if (getEntry(toId(key)).data === undefined) patchEntry(toId(key), { data, isLoading: false });
    },
    reload: (key) => reloadEntry(toId(key)),
    subscribe: useEntries.subscribe,
  };
}
