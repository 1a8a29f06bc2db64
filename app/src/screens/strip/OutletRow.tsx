import { isolateName, type Outlet, type Strip } from "@qabas/contract";
import Clock from "lucide-react-native/icons/clock";
import Shield from "lucide-react-native/icons/shield";
import { memo, type ReactElement } from "react";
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

interface RowViewProps extends Outlet, Pick<OutletRowProps, "subtitle" | "isScheduled"> {
  detail: string | undefined;
  isDisabled: boolean;
}

export function OutletRow({ strip, outlet, ...props }: OutletRowProps): ReactElement {
  const isLive = useIsLive();
  const detail = describePendingCommand(strip, outlet) ?? formatReading(outlet.watts);
  return <RowView {...props} {...outlet} detail={detail} isDisabled={!isLive || !strip.online} />;
}

/** Takes primitive props only, so that a tap renders one row and not the strip's others. */
const RowView = memo(function RowView(props: RowViewProps): ReactElement {
  const { subtitle, isScheduled, detail, isDisabled, ...outlet } = props;
  const { t } = useTranslation();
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
      onPress={() => openOutletEditor({ stripId: outlet.stripId, outletIndex: outlet.index })}
      trailing={
        <OutletToggle
          name={outlet.name}
          state={outlet.state}
          isPending={outlet.pendingCommandId !== null}
          isDisabled={isDisabled}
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
});

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm, rowGap: spacing.xs },
});
