import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useScaledFontSize } from "./font-scale";
import { Badge as GluestackBadge } from "./gluestack";
import type { IconComponent } from "./icons";
import { Text } from "./Text";
import { colors, radii, spacing, tones, type Tone } from "./theme";

const FONT_SIZE = 12;

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  /** Fills the badge. Without it, the badge is outlined. */
  tone?: Tone;
}

export function Badge({ label, icon: Icon, tone }: BadgeProps): ReactElement {
  const color = tone ? tones[tone].text : colors.text;
  const iconSize = useScaledFontSize(FONT_SIZE);
  const fill = tone && { backgroundColor: tones[tone].face, borderColor: tones[tone].face };
  return (
    <GluestackBadge style={StyleSheet.flatten([styles.badge, fill])}>
      {Icon && <Icon color={color} size={iconSize} />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </GluestackBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  label: { fontSize: FONT_SIZE },
});
