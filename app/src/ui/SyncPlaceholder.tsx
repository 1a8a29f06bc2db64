import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { reconnect } from "../state/connection";
import { useConnectionStatus } from "../state/connection-store";
import { ErrorState } from "./ErrorState";
import { LoadPlaceholder, type LoadPlaceholderProps } from "./LoadPlaceholder";

/** Stands in for data that loads when the app connects. Without a connection no load starts, so none reports an error. */
export function SyncPlaceholder(props: LoadPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === "noNetwork" || status === "interrupted")
    return <ErrorState message={t("errors.network")} onRetry={reconnect} />;
  return <LoadPlaceholder {...props} />;
}
