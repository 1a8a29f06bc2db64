import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { IconComponent } from "./icons";
import { useIsStacked } from "./metrics";
import { Text } from "./Text";
import { colors, radii, spacing, tones, type Tone } from "./theme";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  /** The colour while selected. Blue by default. */
  tone?: Tone;
}

interface SegmentedChoiceProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedChoice<Value>({ label, options, value, onChange }: SegmentedChoiceProps<Value>): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isStacked && styles.wrappingTrack]}>
      {options.map(({ icon: Icon, tone = "primary", ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? tones[tone].text : colors.textSecondary;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isStacked ? styles.fittedSegment : styles.equalSegment,
              pressed && styles.pressed,
              isSelected && { backgroundColor: tones[tone].face },
            ]}
          >
            {Icon && <Icon color={color} size={18} />}
            <Text variant="smallLabel" color={color} isCentered style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: spacing.xs, borderRadius: radii.md, backgroundColor: colors.inputBackground },
  wrappingTrack: { flexWrap: "wrap" },
  equalSegment: { flex: 1 },
  // An equal share could be narrower than one word of large text.
  fittedSegment: { flexGrow: 1 },
  segment: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 44,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
});
