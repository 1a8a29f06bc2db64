import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotificationHistory } from "../screens/alerts/NotificationHistory";
import { PermissionRow } from "../screens/alerts/PermissionRow";
import { useUnreadCount } from "../state/notifications-store";
import { usePushStore } from "../state/push";

export function AlertsTab(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const permission = usePushStore((state) => state.permission);
  return (
    <NotificationHistory
      subtitle={count > 0 ? t("alerts.unreadCount", { count }) : undefined}
      listHeader={permission === "undetermined" ? <PermissionRow permission={permission} /> : undefined}
    />
  );
}
