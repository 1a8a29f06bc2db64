import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { reconnect } from "../state/connection";
import { useConnectionStatus } from "../state/connection-store";
import { describeError } from "../text/error-text";
import { ErrorState } from "./ErrorState";
import { Shimmer } from "./Shimmer";

interface SyncPlaceholderProps {
  /** Why the last load failed, or `null`. */
  error: unknown;
  onRetry: () => void;
  shape?: "rows" | "tiles";
}

/** Stands in for data that loads when the app connects. Without a connection no load starts, so none reports an error. */
export function SyncPlaceholder({ error, onRetry, shape }: SyncPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === "noNetwork" || status === "interrupted")
    return <ErrorState message={t("errors.network")} onRetry={reconnect} />;
  return error ? <ErrorState message={describeError(error)} onRetry={onRetry} /> : <Shimmer shape={shape} />;
}
