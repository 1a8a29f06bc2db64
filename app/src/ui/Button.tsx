import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { IconComponent } from "./icons";
import { useScaledHeight } from "./metrics";
import { RaisedKey } from "./RaisedKey";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { sizes, spacing, tones, typography, type Tone } from "./theme";

const BUTTON_HEIGHT = 54;
const ICON_SIZE = 20;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where it alone does not say what the button acts on. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** As wide as its label, instead of its parent. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
  testID?: string;
}

export function Button({ label, icon: Icon, isCompact, isDisabled, isBusy, ...props }: ButtonProps): ReactElement {
  const lineCount = isCompact ? 1 : 2;
  const height = useScaledHeight(
    isCompact ? sizes.touchTarget : BUTTON_HEIGHT,
    lineCount * typography.label.lineHeight,
  );
  const tone = isDisabled ? "unavailable" : (props.tone ?? "primary");
  const color = tones[tone].text;
  const raisedKey = (
    <RaisedKey
      label={props.accessibilityLabel ?? label}
      tone={tone}
      height={height}
      isDisabled={isDisabled || isBusy}
      isBusy={isBusy}
      onPress={props.onPress}
      contentStyle={styles.content}
      testID={props.testID}
    >
      {isBusy ? <Spinner color={color} /> : Icon && <Icon color={color} size={ICON_SIZE} />}
      <Text
        variant={isCompact ? "smallLabel" : "label"}
        color={color}
        isCentered
        numberOfLines={lineCount}
        style={styles.shrinking}
      >
        {label}
      </Text>
    </RaisedKey>
  );
  if (!isCompact) return raisedKey;

  // A key's face is absolutely positioned and has no width of its own, so a hidden copy of the label sets it.
  return (
    <View style={styles.compactRow}>
      <View style={[styles.shrinking, { height }]}>
        <Text
          aria-hidden
          variant="smallLabel"
          numberOfLines={1}
          style={[styles.hiddenLabel, (Icon || isBusy) && styles.iconSpace]}
        >
          {label}
        </Text>
        <View style={StyleSheet.absoluteFill}>{raisedKey}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.sm },
  shrinking: { flexShrink: 1 },
  compactRow: { flexDirection: "row", maxWidth: "100%" },
  hiddenLabel: { marginHorizontal: 14, opacity: 0 },
  iconSpace: { paddingStart: ICON_SIZE + spacing.sm },
});
