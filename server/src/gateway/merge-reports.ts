import type { StripReport } from "./types.ts";

/** One report that has the effect of `earlier` followed by `later`. */
export function mergeReports(earlier: StripReport, later: StripReport): StripReport {
  const outletsByIndex = new Map<number, StripReport["outlets"][number]>();
  for (const { index, on, watts } of [...earlier.outlets, ...later.outlets]) {
    const previous = outletsByIndex.get(index);
    outletsByIndex.set(index, { index, on: on ?? previous?.on, watts: watts ?? previous?.watts });
  }
  return { outlets: [...outletsByIndex.values()], totalWatts: later.totalWatts ?? earlier.totalWatts };
}
