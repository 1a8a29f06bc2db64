import type { ActivityItem } from "@qabas/contract";
import { useEffect } from "react";
import { stripsApi } from "../api/strips";
import type { LiveStrip } from "./live/live-strip";
import { createPagedResourceStore, type PagedResource } from "./paged-resource-store";
import { useStripsStore } from "./strips-store";

const activityStore = createPagedResourceStore<ActivityItem, string>({ loadPage: stripsApi.listActivity });

/** Changes whenever the server has recorded activity, and not with a mere power reading. */
function getActivitySignature(strip: LiveStrip | undefined): string {
  const outletStates = strip?.reported?.outlets.map((outlet) => outlet.state);
  return JSON.stringify([strip?.reported?.online, outletStates, strip?.pendingCommands]);
}

export function useActivity(stripId: string): PagedResource<ActivityItem> {
  useEffect(
    () =>
      useStripsStore.subscribe(({ liveById }, previous) => {
        if (getActivitySignature(liveById.get(stripId)) !== getActivitySignature(previous.liveById.get(stripId))) {
          void activityStore.reload(stripId);
        }
      }),
    [stripId],
  );
  return activityStore.usePages(stripId);
}
