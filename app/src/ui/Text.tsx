import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, MAXIMUM_FONT_SCALE, rightToLeftText, typography } from "./theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function Text({ variant = "body", color = colors.text, isCentered, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[
        typography[variant],
        rightToLeftText,
        { color, minWidth: 0 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
