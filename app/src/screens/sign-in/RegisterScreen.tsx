import { registerInputSchema } from "@qabas/contract";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import UserRound from "lucide-react-native/icons/user-round";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { hasErrorCode } from "../../api/api-error";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { useRouteParams } from "../../navigation/routes";
import { registerAccount } from "../../state/sign-in-actions";
import { describeError } from "../../text/error-text";
import { Logo } from "../../ui/Logo";
import { Screen } from "../../ui/Screen";
import { sizes } from "../../ui/theme";
import { EMAIL_INPUT, getNewPasswordInput, NEXT_KEY } from "../account/credential-inputs";
import { PlatformSignIn } from "./PlatformSignIn";

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = "" } = useRouteParams<"Register">();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const form = useEditorForm({
    schema: registerInputSchema,
    defaultValues: { displayName: "", email, password: "" },
    onSave: registerAccount,
    describeFailure: (error) =>
      hasErrorCode(error, "email_taken") ? { field: "email", message: describeError(error) } : undefined,
  });

  return (
    <Screen
      title={t("account.register.title")}
      subtitle={t("account.register.subtitle")}
      actions={<Logo size={sizes.touchTarget} />}
    >
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t("account.register.displayName")}
            icon={UserRound}
            autoComplete="name"
            {...NEXT_KEY}
            onSubmitEditing={() => emailInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            ref={emailInput}
            {...EMAIL_INPUT}
            {...NEXT_KEY}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            ref={passwordInput}
            label={t("account.password")}
            icon={LockKeyhole}
            {...getNewPasswordInput()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.DiscardGuard />
        <form.SaveButton label={t("account.register.submit")} />
      </form.AppForm>
      <PlatformSignIn />
    </Screen>
  );
}
