import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { useScaledFontSize } from "./font-scale";
import { colors, rightToLeftText, typography } from "./theme";

interface TextProps extends Omit<NativeTextProps, "maxFontSizeMultiplier"> {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

const ARABIC_CHARACTER = /[\u0600-\u06ff]/;

/** A right-to-left line is truncated at its left edge, which is the start of a Latin name. */
function isSingleLatinLine({ numberOfLines, children }: NativeTextProps): boolean {
  return numberOfLines === 1 && typeof children === "string" && !ARABIC_CHARACTER.test(children);
}

/** Applies the font scale itself: on Android, `maxFontSizeMultiplier` limits the font size but not the line height. */
export function Text({
  variant = "body",
  color = colors.text,
  isCentered,
  allowFontScaling = true,
  style,
  ...props
}: TextProps): ReactElement {
  const { fontSize, lineHeight } = { ...typography[variant], ...StyleSheet.flatten(style) };
  const scale = useScaledFontSize(fontSize) / fontSize;
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        typography[variant],
        rightToLeftText,
        isSingleLatinLine(props) && { writingDirection: "ltr" },
        { color, minWidth: 0 },
        isCentered && { textAlign: "center" },
        style,
        allowFontScaling && scale > 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      ]}
      {...props}
    />
  );
}
