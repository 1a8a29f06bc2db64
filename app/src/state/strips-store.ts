import type { Strip } from "@qabas/contract";
import { useMemo } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { applyStrip, INITIAL_LIVE_STRIP, resetRevision, type LiveStrip } from "./live/live-strip";
import { mergeStrip, type StripDetails } from "./live/strip-details";

export type { OutletDetails, StripDetails } from "./live/strip-details";

/** Details and live fields are stored apart, so that a report redraws only what shows that strip's state. */
interface StripsState {
  /** In the server's order; `undefined` until the cache or the first snapshot has arrived. */
  detailsById: ReadonlyMap<string, StripDetails> | undefined;
  /** May hold a strip before `detailsById` does, since events can outrun the snapshot. */
  liveById: ReadonlyMap<string, LiveStrip>;
}

export const useStripsStore = create<StripsState>(() => ({ detailsById: undefined, liveById: new Map() }));

export function updateLiveStrip(stripId: string, update: (strip: LiveStrip) => LiveStrip): void {
  const { liveById } = useStripsStore.getState();
  const current = liveById.get(stripId) ?? INITIAL_LIVE_STRIP;
  const next = update(current);
  if (next !== current) useStripsStore.setState({ liveById: new Map(liveById).set(stripId, next) });
}

export function resetRevisions(): void {
  useStripsStore.setState(({ liveById }) => ({
    liveById: new Map([...liveById].map(([id, strip]) => [id, resetRevision(strip)])),
  }));
}

/** Stores `strips`, which answer a request for `requestedIds`. A requested strip that is missing was deleted. */
export function storeStrips(strips: Strip[], requestedIds: readonly string[] | "all" = []): void {
  useStripsStore.setState((state) => {
    const detailsById = new Map(requestedIds === "all" ? [] : state.detailsById);
    const liveById = new Map(requestedIds === "all" ? [] : state.liveById);
    for (const id of requestedIds === "all" ? [] : requestedIds) {
      if (strips.some((strip) => strip.id === id)) continue;
      detailsById.delete(id);
      liveById.delete(id);
    }
    for (const strip of strips) {
      detailsById.set(strip.id, strip);
      liveById.set(strip.id, applyStrip(state.liveById.get(strip.id) ?? INITIAL_LIVE_STRIP, strip));
    }
    return { detailsById, liveById };
  });
}

export function updateStripDetails(stripId: string, update: (details: StripDetails) => StripDetails): void {
  const { detailsById } = useStripsStore.getState();
  const details = detailsById?.get(stripId);
  if (details) useStripsStore.setState({ detailsById: new Map(detailsById).set(stripId, update(details)) });
}

export function getStrip(stripId: string): Strip | undefined {
  const { detailsById, liveById } = useStripsStore.getState();
  return mergeStrip(detailsById?.get(stripId), liveById.get(stripId));
}

export function useStripDetails(stripId: string): StripDetails | undefined {
  return useStripsStore((state) => state.detailsById?.get(stripId));
}

export function useStrip(stripId: string): Strip | undefined {
  const details = useStripDetails(stripId);
  const live = useStripsStore((state) => state.liveById.get(stripId));
  return useMemo(() => mergeStrip(details, live), [details, live]);
}

export function useStripList(): StripDetails[] | undefined {
  const detailsById = useStripsStore((state) => state.detailsById);
  return useMemo(() => detailsById && [...detailsById.values()], [detailsById]);
}

export function useIsStripOnline(stripId: string): boolean {
  return useStripsStore((state) => state.liveById.get(stripId)?.reported?.online ?? false);
}

export function useOfflineStripIds(): string[] {
  return useStripsStore(
    useShallow(({ detailsById, liveById }) =>
      [...(detailsById?.keys() ?? [])].filter((id) => liveById.get(id)?.reported?.online === false),
    ),
  );
}
