import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFittedColumnCount, useScaledHeight } from "../../ui/metrics";
import { RaisedKey } from "../../ui/RaisedKey";
import type { Choice } from "../../ui/SegmentedChoice";
import { Text } from "../../ui/Text";
import { colors, radii, spacing, tones, typography } from "../../ui/theme";
import { FieldFrame } from "./FieldFrame";

const TILE_HEIGHT = { withIcon: 76, textOnly: 60 };

interface ChoiceTilesProps<Value> {
  label: string;
  hint?: string;
  error?: string;
  options: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  /** Checkboxes instead of radio buttons. */
  isMultiple?: boolean;
  columnCount?: number;
  onPress: (value: Value) => void;
}

export function ChoiceTiles<Value>({
  options,
  selectedValues,
  isMultiple,
  columnCount = 3,
  onPress,
  ...frame
}: ChoiceTilesProps<Value>): ReactElement {
  const hasIcons = options.some((option) => option.icon);
  const textHeight = (hasIcons ? 1 : 2) * typography.smallLabel.lineHeight;
  const height = useScaledHeight(TILE_HEIGHT[hasIcons ? "withIcon" : "textOnly"], textHeight);
  const widthPercent = Math.floor(10_000 / useFittedColumnCount(columnCount)) / 100;
  return (
    <FieldFrame {...frame}>
      <View role={isMultiple ? "group" : "radiogroup"} aria-label={frame.label} style={styles.grid}>
        {options.map(({ value, label, icon: Icon, tone: selectedTone = "primary" }) => {
          const isSelected = selectedValues.includes(value);
          const tone = isSelected ? selectedTone : "surface";
          const color = tones[tone].text;
          return (
            <View key={String(value)} style={[styles.cell, { width: `${widthPercent}%` }]}>
              <RaisedKey
                label={label}
                role={isMultiple ? "checkbox" : "radio"}
                isChecked={isSelected}
                tone={tone}
                height={height}
                onPress={() => onPress(value)}
                contentStyle={styles.face}
              >
                {Icon && <Icon color={color} size={24} />}
                <Text variant="smallLabel" color={color} isCentered numberOfLines={Icon ? 1 : 2}>
                  {label}
                </Text>
              </RaisedKey>
              {isSelected && (
                <View style={styles.check}>
                  <Check color={colors.onAccent} size={12} strokeWidth={3} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  face: { gap: 2, paddingHorizontal: 6 },
  check: {
    position: "absolute",
    top: 0,
    start: 0,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.bright,
    pointerEvents: "none",
  },
});
