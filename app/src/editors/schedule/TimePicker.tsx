import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { colors } from "../../ui/theme";
import type { TimePickerProps } from "./time-picker-props";

/** Wheels on iOS, and a key that opens the system's dialog on Android. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  // The picker works in UTC, so that the phone's own zone cannot shift or skip the picked time.
  const pickerProps = {
    mode: "time",
    display: "spinner",
    timeZoneName: "UTC",
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date): void => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === "ios") {
    // This locale gives Western digits and a 24-hour wheel, and shows no words.
    return (
      <DateTimePicker
        {...pickerProps}
        locale="en_GB"
        themeVariant="dark"
        textColor={colors.bright}
        accessibilityLabel={label}
        style={styles.wheels}
      />
    );
  }

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      positiveButton: { label: t("common.done") },
      negativeButton: { label: t("common.cancel") },
    });
  }

  return (
    <Button label={value} accessibilityLabel={`${label}: ${value}`} icon={Clock} tone="surface" onPress={openDialog} />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
