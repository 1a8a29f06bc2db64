import { currentPasswordSchema, isolateLeftToRight, passwordChangeSchema } from "@qabas/contract";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { useAppNavigation } from "../../navigation/routes";
import { changePassword } from "../../state/account-store";
import { useSessionStore } from "../../state/session-store";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { describePasswordFailure, getNewPasswordInput, NEXT_KEY } from "./credential-inputs";

const schemaWithCurrentPassword = passwordChangeSchema.extend({ currentPassword: currentPasswordSchema });

/** Also sets the first password of an account that was created by platform sign-in. */
export function ChangePasswordScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useSessionStore((session) => session.user);
  const newPasswordInput = useRef<TextInput>(null);
  const form = useEditorForm({
    schema: user?.hasPassword ? schemaWithCurrentPassword : passwordChangeSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    async onSave(input) {
      await changePassword(input);
      showToast({ kind: "success", message: t("account.changePassword.saved") });
    },
    onSaved: navigation.goBack,
    describeFailure: (error) => describePasswordFailure(error, "currentPassword"),
  });
  if (!user) return null;

  return (
    <Screen title={t(user.hasPassword ? "account.changePassword.title" : "account.changePassword.firstTitle")}>
      {user.hasPassword ? (
        <form.AppField name="currentPassword">
          {(field) => (
            <field.PasswordField
              label={t("account.currentPassword")}
              autoComplete="current-password"
              {...NEXT_KEY}
              onSubmitEditing={() => newPasswordInput.current?.focus()}
            />
          )}
        </form.AppField>
      ) : (
        <Text>{t("account.changePassword.firstNote", { email: isolateLeftToRight(user.email) })}</Text>
      )}
      <form.AppField name="newPassword">
        {(field) => (
          <field.PasswordField ref={newPasswordInput} label={t("account.newPassword")} {...getNewPasswordInput()} />
        )}
      </form.AppField>
      <Notice message={t("account.changePassword.otherDevicesNote")} />
      <form.AppForm>
        <form.DiscardGuard />
        <form.SaveButton />
      </form.AppForm>
    </Screen>
  );
}
