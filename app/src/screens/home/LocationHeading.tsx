import { isolateName, type Location } from "@qabas/contract";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import PowerOff from "lucide-react-native/icons/power-off";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useIsLive } from "../../state/connection-store";
import { toggleSection } from "../../state/home-store";
import { Button } from "../../ui/Button";
import { IconKey } from "../../ui/IconKey";
import { useIsStacked } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { colors, sizes, spacing } from "../../ui/theme";
import type { HomeSection } from "./home-rows";
import { confirmLocationAllOff } from "./location-all-off";
import { TotalsText } from "./TotalsText";

interface LocationHeadingProps {
  section: HomeSection;
  /** The only section has the same totals as Home's header. */
  isOnlySection: boolean;
  isCollapsible: boolean;
  isCollapsed: boolean;
  /** False while a filter hides some of the section's strips. Totals and All off would then cover unseen strips. */
  isComplete: boolean;
}

export const LocationHeading = memo(function LocationHeading(props: LocationHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { id, location, strips } = props.section;
  const Chevron = props.isCollapsed ? ChevronLeft : ChevronDown;
  const texts = (
    <View style={styles.texts}>
      <Text variant="heading" role="heading" aria-level={2}>
        {location ? isolateName(location.name) : t("common.noLocation")}
      </Text>
      {props.isComplete && !props.isOnlySection && (
        <Text variant="caption" color={colors.textSecondary}>
          <TotalsText strips={strips} />
        </Text>
      )}
    </View>
  );
  return (
    <View testID="location-heading" style={styles.row}>
      {props.isCollapsible ? (
        <Pressable
          role="button"
          aria-expanded={!props.isCollapsed}
          onPress={() => toggleSection(id)}
          style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        >
          <Chevron color={colors.textSecondary} size={20} />
          {texts}
        </Pressable>
      ) : (
        texts
      )}
      {location && props.isComplete && <AllOffButton location={location} strips={strips} />}
    </View>
  );
});

/** With large text it shows its icon alone, which leaves the row to the location's name. */
function AllOffButton({ location, strips }: { location: Location; strips: HomeSection["strips"] }): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const isStacked = useIsStacked();
  const label = t("home.allOff.label", { name: location.name });
  const keyProps = {
    icon: PowerOff,
    tone: "off",
    isDisabled: !isLive,
    onPress: (): Promise<void> => confirmLocationAllOff(location, strips),
  } as const;
  if (isStacked) return <IconKey label={label} {...keyProps} />;
  return <Button label={t("strip.allOff")} accessibilityLabel={label} isCompact {...keyProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.sm },
  toggle: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
