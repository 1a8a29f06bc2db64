import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { useAlertAnnouncement } from "../../ui/use-alert-announcement";

interface FieldFrameProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint under it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  useAlertAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.frame}>
      <Text variant="smallLabel" color={colors.textSecondary}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color={colors.error}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
