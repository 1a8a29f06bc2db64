import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useCapabilities } from "../../state/capabilities-store";
import { refreshPushPermission, usePushStore } from "../../state/push";
import { Notice } from "../../ui/Notice";
import { PermissionRow } from "./PermissionRow";

/** The text key of the reason why the closed app gets no push, if one is known. */
function findClosedAppLimit(
  hasRelay: boolean | undefined,
  isTokenRegistered: boolean,
): "browserOnly" | "noRelay" | "noToken" | null {
  if (hasRelay === false) return "noRelay";
  if (Platform.OS === "web") return "browserOnly";
  return hasRelay && !isTokenRegistered ? "noToken" : null;
}

export function NotificationStatus(): ReactElement {
  const { t } = useTranslation();
  const { permission, isTokenRegistered } = usePushStore();
  const closedAppLimit = findClosedAppLimit(useCapabilities()?.pushRelay, isTokenRegistered);
  useFocusEffect(useCallback(() => void refreshPushPermission(), []));
  return (
    <>
      {permission && <PermissionRow permission={permission} />}
      {closedAppLimit && <Notice message={t(`alerts.permission.${closedAppLimit}`)} />}
    </>
  );
}
