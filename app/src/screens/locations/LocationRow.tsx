import { isolateName } from "@qabas/contract";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";

interface LocationRowProps {
  name: string;
  stripCount: number;
  onPress: () => void;
}

export function LocationRow({ name, stripCount, onPress }: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t("locations.editTitle")}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {isolateName(name)}
        </Text>
        <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {t("locations.stripCount", { count: stripCount })}
        </Text>
      </View>
      <Pencil color={colors.link} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingEnd: spacing.lg },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
