import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Subtitle } from "./Subtitle";
import { Text } from "./Text";
import { spacing } from "./theme";

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, subtitle, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.sm },
  texts: { flex: 1 },
});
