import { isolateLeftToRight, isolateName, type User } from "@qabas/contract";
import Pencil from "lucide-react-native/icons/pencil";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { IconKey } from "../../ui/IconKey";
import { useIsTextOversized } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { colors, radii, sizes, spacing } from "../../ui/theme";

export function AccountCard({ user, onEdit }: { user: User; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const isTextOversized = useIsTextOversized();
  return (
    <Card style={styles.card}>
      {!isTextOversized && (
        <View style={styles.avatar}>
          <UserRound color={colors.accent} size={sizes.icon} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading">{isolateName(user.displayName)}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {isolateLeftToRight(user.email)}
        </Text>
      </View>
      <IconKey label={t("account.displayName.title")} icon={Pencil} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingHorizontal: spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.inputBackground,
  },
  texts: { flex: 1 },
});
