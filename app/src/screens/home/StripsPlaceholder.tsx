import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { reconnect } from "../../state/connection";
import { useConnectionStatus } from "../../state/connection-store";
import { useLocations } from "../../state/locations-store";
import { describeError } from "../../text/error-text";
import { ErrorState } from "../../ui/ErrorState";
import { Shimmer } from "../../ui/Shimmer";

/** Stands in for the strips until they arrive, on a phone that has no cache. */
export function StripsPlaceholder({ shape = "tiles" }: { shape?: "rows" | "tiles" }): ReactElement {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const { error } = useLocations();
  if (status === "noNetwork" || status === "interrupted")
    return <ErrorState message={t("errors.network")} onRetry={reconnect} />;
  return error ? <ErrorState message={describeError(error)} onRetry={reconnect} /> : <Shimmer shape={shape} />;
}
