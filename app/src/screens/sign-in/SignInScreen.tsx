import { signInInputSchema } from "@qabas/contract";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { useAppNavigation } from "../../navigation/routes";
import { useCapabilities } from "../../state/capabilities-store";
import { useSessionStore } from "../../state/session-store";
import { signIn } from "../../state/sign-in-actions";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TextButton } from "../../ui/TextButton";
import { colors, sizes, spacing } from "../../ui/theme";
import { describePasswordFailure, EMAIL_INPUT, NEXT_KEY } from "../account/credential-inputs";
import { BrandHeader } from "./BrandHeader";
import { PlatformSignIn } from "./PlatformSignIn";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const capabilities = useCapabilities();
  const endReason = useSessionStore((session) => session.endReason);
  const passwordInput = useRef<TextInput>(null);
  const form = useEditorForm({
    schema: signInInputSchema,
    defaultValues: { email: "", password: "" },
    onSave: signIn,
    describeFailure: (error) => describePasswordFailure(error, "password"),
  });

  function openWithEmail(routeName: "Register" | "PasswordReset"): void {
    navigation.navigate(routeName, { email: form.getFieldValue("email") });
  }

  return (
    <Screen>
      <BrandHeader />
      {endReason === "expired" && <Notice kind="warning" message={t("errors.unauthorized")} />}
      {endReason === "accountDeleted" && <Notice kind="success" message={t("account.deletion.deleted")} />}
      <form.AppField name="email">
        {(field) => (
          <field.TextField {...EMAIL_INPUT} {...NEXT_KEY} onSubmitEditing={() => passwordInput.current?.focus()} />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            ref={passwordInput}
            label={t("account.password")}
            icon={LockKeyhole}
            autoComplete="current-password"
            enterKeyHint="go"
          />
        )}
      </form.AppField>
      <View style={styles.resetLink}>
        {capabilities?.passwordReset && (
          <TextButton label={t("account.signIn.forgotPassword")} onPress={() => openWithEmail("PasswordReset")} />
        )}
      </View>
      <form.AppForm>
        <form.SaveButton label={t("account.signIn.submit")} tone="on" />
      </form.AppForm>
      <View style={styles.registerLink}>
        <Text color={colors.textSecondary}>{t("account.signIn.noAccount")}</Text>
        <TextButton label={t("account.register.title")} onPress={() => openWithEmail("Register")} />
      </View>
      <PlatformSignIn />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps its height while empty, so that the button does not move when the capabilities arrive.
  resetLink: {
    minHeight: sizes.touchTarget,
    alignItems: "flex-end",
    marginVertical: -spacing.md,
    marginEnd: -spacing.sm,
  },
  registerLink: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: -spacing.sm,
  },
});
