import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsLive } from "../../state/connection-store";
import { useIsStripOnline } from "../../state/strips-store";
import { Notice } from "../../ui/Notice";

export function StripOfflineNotice({ stripId }: { stripId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const isOnline = useIsStripOnline(stripId);
  return isLive && !isOnline ? <Notice kind="warning" icon={WifiOff} message={t("schedules.stripOffline")} /> : null;
}
