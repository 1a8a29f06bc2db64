import type { ReactElement } from "react";
import { reconnect } from "../../state/connection";
import { useLocations } from "../../state/locations-store";
import { SyncPlaceholder } from "../../ui/SyncPlaceholder";

/** Stands in for the strips until they arrive, on a phone that has no cache. */
export function StripsPlaceholder({ shape = "tiles" }: { shape?: "rows" | "tiles" }): ReactElement {
  const { error } = useLocations();
  return <SyncPlaceholder error={error} onRetry={reconnect} shape={shape} />;
}
