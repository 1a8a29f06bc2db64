import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";

interface Detail {
  label: string;
  value: string;
  trailing?: ReactNode;
}

/** Technical values that can be selected and copied, so they carry no direction marks. */
export function DetailList({ details }: { details: Detail[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {details.map(({ label, value, trailing }, index) => (
        <View key={label} role="group" aria-label={label} style={[styles.row, index > 0 && styles.divided]}>
          <View style={styles.texts}>
            <Text variant="caption" color={colors.textSecondary}>
              {label}
            </Text>
            <Text selectable testID="detail-value" style={styles.value}>
              {value}
            </Text>
          </View>
          {trailing}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm, paddingStart: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  texts: { flex: 1 },
  value: { writingDirection: "ltr" },
});
