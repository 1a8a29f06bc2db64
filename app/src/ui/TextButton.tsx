import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Text } from "./Text";
import { colors, sizes, spacing } from "./theme";

interface TextButtonProps {
  label: string;
  color?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A flat, link-like button for a secondary action. */
export function TextButton({ label, color = colors.link, isDisabled, onPress }: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="smallLabel" color={isDisabled ? colors.textSecondary : color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.sm },
  pressed: { opacity: 0.4 },
});
