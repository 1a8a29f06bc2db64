import type { OutletState } from "@qabas/contract";
import { useShallow } from "zustand/react/shallow";
import type { OutletAddress } from "./outlet-editor-store";
import { useStripsStore } from "./strips-store";

interface StripTotals {
  onOutletCount: number;
  hasUnknownOutlets: boolean;
  offlineStripCount: number;
  /** `null` when no online strip among them has a reading. */
  watts: number | null;
}

export function useStripTotals(strips: readonly { id: string }[]): StripTotals {
  return useStripsStore(
    useShallow(({ liveById }) => {
      const totals: StripTotals = { onOutletCount: 0, hasUnknownOutlets: false, offlineStripCount: 0, watts: null };
      for (const { id } of strips) {
        const strip = liveById.get(id);
        if (strip?.shownOutlets.some((outlet) => outlet.state === "unknown")) totals.hasUnknownOutlets = true;
        if (!strip?.reported?.online) {
          totals.offlineStripCount++;
          continue;
        }
        totals.onOutletCount += strip.shownOutlets.filter((outlet) => outlet.state === "on").length;
        if (strip.reported.watts !== null) totals.watts = (totals.watts ?? 0) + strip.reported.watts;
      }
      return totals;
    }),
  );
}

export function useOutletCount(outlets: readonly OutletAddress[], state: OutletState): number {
  return useStripsStore(
    ({ liveById }) =>
      outlets.filter(({ stripId, outletIndex }) => liveById.get(stripId)?.shownOutlets[outletIndex]?.state === state)
        .length,
  );
}
