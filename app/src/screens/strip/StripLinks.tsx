import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChartLine from "lucide-react-native/icons/chart-line";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { useIsStacked, useScaledHeight } from "../../ui/metrics";
import { RaisedKey } from "../../ui/RaisedKey";
import { Text } from "../../ui/Text";
import { colors, sizes, spacing, typography } from "../../ui/theme";

const LINK_HEIGHT = 76;
const LINKS = [
  { route: "Consumption", Icon: ChartLine },
  { route: "Schedules", Icon: CalendarClock },
  { route: "StripAlerts", Icon: Bell },
  { route: "Activity", Icon: RotateCcwClock },
] as const;

export const StripLinks = memo(function StripLinks({ stripId }: { stripId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const height = useScaledHeight(LINK_HEIGHT, typography.caption.lineHeight);
  const isStacked = useIsStacked();
  return (
    <View style={styles.row}>
      {LINKS.map(({ route, Icon }) => (
        <View key={route} style={isStacked ? styles.halfCell : styles.cell}>
          <RaisedKey
            label={t(`strip.links.${route}`)}
            tone="surface"
            height={height}
            contentStyle={styles.face}
            onPress={() => navigation.navigate(route, { stripId })}
          >
            <Icon color={colors.text} size={sizes.icon} />
            <Text variant="caption" isCentered>
              {t(`strip.links.${route}`)}
            </Text>
          </RaisedKey>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flex: 1 },
  halfCell: { flexGrow: 1, flexBasis: "40%" },
  face: { gap: spacing.xs },
});
