import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { reconnect } from "../state/connection";
import { useConnectionStatus, type ConnectionStatus } from "../state/connection-store";
import { IconButton } from "./IconButton";
import { columnStyles } from "./metrics";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { colors, sizes, spacing } from "./theme";
import { setToastInset } from "./toast";
import { useAlertAnnouncement } from "./use-alert-announcement";

/** An ordinary connection attempt ends sooner than this, and so shows no banner. */
const CONNECTING_BANNER_DELAY_MS = 1500;

/** Sits under the content: above it, rows would shift just as their toggles become enabled. */
export function ConnectionBanner(): ReactElement | null {
  const status = useConnectionStatus();
  return status === "live" ? null : <OutageBanner status={status} />;
}

function OutageBanner({ status }: { status: Exclude<ConnectionStatus, "live"> }): ReactElement | null {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  if (!isShown && status !== "connecting") setIsShown(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), CONNECTING_BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => () => setToastInset(0), []);

  const title = t(`home.connection.${status}`);
  useAlertAnnouncement(isShown ? title : undefined);
  if (!isShown) return null;
  return (
    <View
      role="alert"
      testID="connection-banner"
      onLayout={(event) => setToastInset(event.nativeEvent.layout.height)}
      style={styles.banner}
    >
      <View style={[columnStyles.wide, styles.row]}>
        {status === "connecting" ? (
          <Spinner color={colors.onAccent} />
        ) : (
          <CloudOff color={colors.onAccent} size={sizes.icon} />
        )}
        <View style={styles.texts}>
          <Text variant="smallLabel" color={colors.onAccent}>
            {title}
          </Text>
          <Text variant="caption" color={colors.onAccent}>
            {t("home.connection.consequence")}
          </Text>
        </View>
        <View style={styles.action}>
          <IconButton
            label={t("home.connection.reconnect")}
            icon={RotateCw}
            color={colors.onAccent}
            onPress={reconnect}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.text },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  action: { marginHorizontal: -spacing.md },
});
