import { isolateName } from "@qabas/contract";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import PowerOff from "lucide-react-native/icons/power-off";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useIsLive } from "../../state/connection-store";
import { toggleSection } from "../../state/home-store";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { colors, sizes, spacing } from "../../ui/theme";
import type { HomeSection } from "./home-rows";
import { confirmLocationAllOff } from "./location-all-off";
import { TotalsText } from "./TotalsText";

interface LocationHeadingProps {
  section: HomeSection;
  /** The only section has the same totals as Home's header. */
  isOnlySection: boolean;
  isFoldable: boolean;
  isFolded: boolean;
  /** False while a filter hides some of the section's strips. Totals and All off would then cover unseen strips. */
  isComplete: boolean;
}

export const LocationHeading = memo(function LocationHeading(props: LocationHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const { id, location, strips } = props.section;
  const FoldIcon = props.isFolded ? ChevronLeft : ChevronDown;
  const texts = (
    <View style={styles.texts}>
      <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
        {location ? isolateName(location.name) : t("common.noLocation")}
      </Text>
      {props.isComplete && !props.isOnlySection && (
        <Text variant="caption" color={colors.quiet}>
          <TotalsText strips={strips} />
        </Text>
      )}
    </View>
  );
  return (
    <View testID="location-heading" style={styles.row}>
      {props.isFoldable ? (
        <Pressable
          role="button"
          aria-expanded={!props.isFolded}
          onPress={() => toggleSection(id)}
          style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
        >
          <FoldIcon color={colors.quiet} size={20} />
          {texts}
        </Pressable>
      ) : (
        texts
      )}
      {location && props.isComplete && (
        <Button
          label={t("strip.allOff")}
          accessibilityLabel={t("home.allOff.label", { name: location.name })}
          icon={PowerOff}
          tone="off"
          isCompact
          isDisabled={!isLive}
          onPress={() => confirmLocationAllOff(location, strips)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.sm },
  fold: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
