import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, View, type TextInput, type TextInputProps } from "react-native";
import { useScaledFontSize } from "./font-scale";
import { Input as InputFrame, InputField } from "./gluestack";
import type { IconComponent } from "./icons";
import { SheetContext } from "./sheet-context";
import { colors, fonts, radii, spacing } from "./theme";

type ControlProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends Omit<ControlProps, "style"> {
  /** The name that a screen reader speaks. */
  label: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isLarge?: boolean;
  /** Keeps the character order of e-mail addresses, serials, passwords and codes. */
  isLeftToRight?: boolean;
}

export function Input({
  label,
  icon: Icon,
  trailing,
  isInvalid,
  isLarge,
  isLeftToRight,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = useScaledFontSize(isLarge ? 20 : 16);
  // A sheet rises above the keyboard only for its own input, which throws on blur in a browser.
  const isInNativeSheet = use(SheetContext) !== null && Platform.OS !== "web";
  const Control = (isInNativeSheet ? BottomSheetTextInput : InputField) as ComponentType<ControlProps>;
  return (
    <InputFrame
      isInvalid={isInvalid}
      style={StyleSheet.flatten([styles.frame, isFocused && styles.focused, isInvalid && styles.invalid])}
    >
      {Icon && (
        <View style={styles.icon}>
          <Icon color={colors.textSecondary} size={20} />
        </View>
      )}
      <Control
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.link}
        keyboardAppearance="dark"
        allowFontScaling={false}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={StyleSheet.flatten([
          styles.control,
          { fontSize, minHeight: fontSize + (isLarge ? 40 : 32) },
          isLarge && styles.large,
          (isLarge || props.value === "") && styles.rightToLeft,
          isLeftToRight && styles.leftToRight,
        ])}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
  icon: { paddingStart: spacing.md },
  control: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.bright,
    fontFamily: fonts.regular,
    textAlign: "right",
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  large: { fontFamily: fonts.bold },
  rightToLeft: { writingDirection: "rtl" },
  // Android has no `writingDirection`, and react-native-web rejects `direction`.
  leftToRight: { writingDirection: "ltr", ...Platform.select({ android: { direction: "ltr" } as const }) },
});
