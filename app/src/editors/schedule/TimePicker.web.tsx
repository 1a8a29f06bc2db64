import { normalizeTypedInput } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "../../ui/Text";
import { colors, fonts, radii, spacing } from "../../ui/theme";
import type { TimePickerProps } from "./time-picker-props";

/** Two number fields. A browser's own time input follows the browser's language, in its digits and its AM and PM. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [hours = "", minutes = ""] = value.split(":");
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <TimePart label={t("schedules.editor.hours")} value={hours} onChange={(text) => onChange(`${text}:${minutes}`)} />
      <Text aria-hidden style={styles.digits}>
        :
      </Text>
      <TimePart
        label={t("schedules.editor.minutes")}
        value={minutes}
        onChange={(text) => onChange(`${hours}:${text}`)}
      />
    </View>
  );
}

function TimePart({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <View>
      <TextInput
        aria-label={label}
        value={value}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={(text) => onChange(normalizeTypedInput(text).replace(/:/g, ""))}
        onBlur={() => /^\d$/.test(value) && onChange(`0${value}`)}
        style={[styles.digits, styles.input]}
      />
      <Text aria-hidden variant="caption" color={colors.textSecondary} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hours come first from the left in Arabic too.
  row: { flexDirection: "row-reverse", justifyContent: "center", gap: spacing.sm },
  digits: { color: colors.bright, fontFamily: fonts.bold, fontSize: 36, lineHeight: 64 },
  input: {
    width: 96,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.inputBackground,
    outlineColor: colors.link,
    textAlign: "center",
  },
});
