import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { IconComponent } from "./icons";
import { Text } from "./Text";
import { colors, sizes, spacing, tones } from "./theme";

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  role?: "checkbox" | "radio" | "button";
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon: Icon,
  role = "checkbox",
  isSelected = false,
  onPress,
}: ChipProps): ReactElement {
  const tone = isSelected ? tones.primary : tones.surface;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[styles.chip, { backgroundColor: pressed ? tone.pressed : tone.face }, isSelected && styles.selected]}
        >
          {Icon && <Icon color={tone.text} size={16} />}
          <Text variant="smallLabel" color={tone.text} style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 40,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { borderColor: tones.primary.face },
  label: { flexShrink: 1 },
});
