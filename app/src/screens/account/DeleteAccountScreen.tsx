import { accountDeletionSchema, currentPasswordSchema, isolateLeftToRight } from "@qabas/contract";
import Bell from "lucide-react-native/icons/bell";
import ChartLine from "lucide-react-native/icons/chart-line";
import Layers from "lucide-react-native/icons/layers";
import Plug from "lucide-react-native/icons/plug";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { deleteAccount } from "../../state/account-store";
import { useSessionStore } from "../../state/session-store";
import { Card } from "../../ui/Card";
import { requestConfirmation } from "../../ui/confirm";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { describePasswordFailure } from "./credential-inputs";

const schemaWithPassword = accountDeletionSchema.extend({ password: currentPasswordSchema });

const REMOVED_DATA = [
  { name: "strips", Icon: Plug },
  { name: "automation", Icon: Layers },
  { name: "history", Icon: ChartLine },
  { name: "alerts", Icon: Bell },
] as const;

export function DeleteAccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const user = useSessionStore((session) => session.user);
  const form = useEditorForm({
    schema: user?.hasPassword ? schemaWithPassword : accountDeletionSchema,
    defaultValues: { password: "" },
    async onSave(input) {
      const isConfirmed = await requestConfirmation({
        title: t("account.deletion.confirmTitle"),
        message: t("account.deletion.confirmMessage"),
        confirmLabel: t("common.delete"),
      });
      if (isConfirmed) await deleteAccount(input);
    },
    describeFailure: (error) => describePasswordFailure(error, "password"),
  });
  if (!user) return null;

  return (
    <Screen title={t("account.deletion.title")} subtitle={isolateLeftToRight(user.email)}>
      <Card>
        <Text variant="label" role="heading" aria-level={2}>
          {t("account.deletion.removedHeading")}
        </Text>
        {REMOVED_DATA.map(({ name, Icon }) => (
          <View key={name} style={styles.item}>
            <Icon color={colors.error} size={18} />
            <Text style={styles.itemText}>{t(`account.deletion.${name}`)}</Text>
          </View>
        ))}
      </Card>
      <Notice kind="warning" message={t("account.deletion.outletsNote")} />
      {user.hasPassword && (
        <form.AppField name="password">
          {(field) => (
            <field.PasswordField
              label={t("account.password")}
              hint={t("account.deletion.passwordHint")}
              autoComplete="current-password"
              enterKeyHint="done"
            />
          )}
        </form.AppField>
      )}
      <form.AppForm>
        <form.SaveButton label={t("account.deletion.submit")} icon={Trash} tone="danger" />
      </form.AppForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  itemText: { flex: 1 },
});
