import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { IconComponent } from "./icons";
import { colors, sizes } from "./theme";

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  color?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A flat icon for minor actions such as back, close and clear. */
export function IconButton({
  label,
  icon: Icon,
  color = colors.text,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
    >
      <Icon color={color} size={sizes.icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  dimmed: { opacity: 0.4 },
});
