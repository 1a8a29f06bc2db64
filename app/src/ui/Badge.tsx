import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge as GluestackBadge } from "./gluestack";
import type { IconComponent } from "./icons";
import { Text } from "./Text";
import { colors, MAXIMUM_FONT_SCALE, radii, spacing, tones, type Tone } from "./theme";

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  /** Fills the badge. Without it, the badge is outlined. */
  tone?: Tone;
  maximumFontScale?: number;
}

export function Badge({ label, icon: Icon, tone, maximumFontScale = MAXIMUM_FONT_SCALE }: BadgeProps): ReactElement {
  const color = tone ? tones[tone].text : colors.text;
  const fill = tone && { backgroundColor: tones[tone].face, borderColor: tones[tone].face };
  return (
    <GluestackBadge style={StyleSheet.flatten([styles.badge, fill])}>
      {Icon && <Icon color={color} size={12} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maximumFontScale}
        style={styles.label}
      >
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
  label: { fontSize: 12 },
});
