import type { ReactElement } from "react";
import type { TextProps } from "react-native";
import { Text } from "./Text";
import { colors } from "./theme";

/** Renders nothing without `children`. */
export function Subtitle(props: TextProps): ReactElement | null {
  return props.children ? <Text variant="caption" color={colors.textSecondary} {...props} /> : null;
}
