import { isolateName, type Outlet, type Strip } from "@qabas/contract";
import Clock from "lucide-react-native/icons/clock";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsLive } from "../../state/connection-store";
import { openOutletEditor } from "../../state/outlet-editor-store";
import { Badge } from "../../ui/Badge";
import { outletIcons } from "../../ui/icons";
import { ListRow } from "../../ui/ListRow";
import { OutletToggle } from "../../ui/OutletToggle";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { toggleOutlet } from "./outlet-switching";
import { describePendingCommand, formatReading } from "./strip-text";

export interface OutletRowProps {
  strip: Strip;
  outlet: Outlet;
  subtitle?: string;
  isScheduled?: boolean;
}

export function OutletRow({ strip, outlet, subtitle, isScheduled }: OutletRowProps): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const detail = describePendingCommand(strip, outlet) ?? formatReading(outlet.watts);
  const spokenParts = [
    t("strip.outlet.edit", { name: outlet.name }),
    detail,
    outlet.protected && t("strip.outlet.protected"),
    isScheduled && t("strip.outlet.scheduled"),
  ];
  return (
    <ListRow
      testID="outlet-row"
      title={isolateName(outlet.name)}
      subtitle={subtitle}
      icon={outletIcons[outlet.icon]}
      iconColor={outlet.state === "on" ? colors.accent : colors.textSecondary}
      accessibilityLabel={spokenParts.filter(Boolean).join("، ")}
      onPress={() => openOutletEditor({ stripId: strip.id, outletIndex: outlet.index })}
      trailing={
        <OutletToggle
          name={outlet.name}
          state={outlet.state}
          isPending={outlet.pendingCommandId !== null}
          isDisabled={!isLive || !strip.online}
          onPress={() => toggleOutlet(outlet)}
        />
      }
    >
      <View style={styles.details}>
        {detail !== undefined && (
          <Text variant="caption" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
        {outlet.protected && <Badge label={t("strip.outlet.protected")} icon={Shield} />}
        {isScheduled && <Badge label={t("strip.outlet.scheduled")} icon={Clock} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm, rowGap: spacing.xs },
});
