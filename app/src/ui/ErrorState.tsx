import CloudAlert from "lucide-react-native/icons/cloud-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";
import { colors } from "./theme";

/** Replaces content that failed to load. */
export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      iconColor={colors.error}
      title={t("common.loadFailed")}
      message={message}
      action={{ label: t("common.retry"), icon: RotateCw, tone: "primary", onPress: onRetry }}
    />
  );
}
