import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { IconComponent } from "./icons";
import { useFontScale } from "./metrics";
import { RaisedKey } from "./RaisedKey";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { sizes, spacing, tones, type Tone } from "./theme";

const BUTTON_HEIGHT = 54;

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
  const fontScale = useFontScale();
  const tone = isDisabled ? "unavailable" : (props.tone ?? "primary");
  const color = tones[tone].text;
  return (
    <RaisedKey
      // An automatic width is measured once, on mount.
      key={isCompact ? `${label} ${fontScale}` : undefined}
      label={props.accessibilityLabel ?? label}
      tone={tone}
      height={(isCompact ? sizes.touchTarget : BUTTON_HEIGHT) * fontScale}
      width={isCompact ? "auto" : undefined}
      isDisabled={isDisabled || isBusy}
      isBusy={isBusy}
      onPress={props.onPress}
      contentStyle={styles.content}
      testID={props.testID}
    >
      {isBusy ? <Spinner color={color} /> : Icon && <Icon color={color} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? "smallLabel" : "label"}
        color={color}
        isCentered
        numberOfLines={isCompact ? 1 : 2}
        style={!isCompact && styles.wrappingLabel}
      >
        {label}
      </Text>
    </RaisedKey>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.md },
  wrappingLabel: { flexShrink: 1 },
});
