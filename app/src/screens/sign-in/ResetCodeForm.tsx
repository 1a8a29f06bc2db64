import { ACCOUNT_LIMITS, isolateLeftToRight, passwordResetSchema } from "@qabas/contract";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { hasErrorCode } from "../../api/api-error";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { requestResetCode, resetPassword } from "../../state/sign-in-actions";
import { describeError } from "../../text/error-text";
import { Notice } from "../../ui/Notice";
import { TextButton } from "../../ui/TextButton";
import { showToast } from "../../ui/toast";
import { getNewPasswordInput, NEXT_KEY } from "../account/credential-inputs";

/** The second step of a password reset: the mailed code and the new password. */
export function ResetCodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const [isResending, setIsResending] = useState(false);
  const form = useEditorForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: "", password: "" },
    async onSave(input) {
      await resetPassword(input);
      showToast({ kind: "success", message: t("account.changePassword.saved") });
    },
    describeFailure: (error) =>
      hasErrorCode(error, "wrong_code") ? { field: "code", message: t("account.reset.wrongCode") } : undefined,
  });

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await requestResetCode(email);
      form.resetField("code");
      showToast({ message: t("account.reset.resent") });
    } catch (error) {
      const message = hasErrorCode(error, "too_many_requests") ? t("account.reset.tooManyCodes") : describeError(error);
      showToast({ kind: "error", message });
    }
    setIsResending(false);
  }

  return (
    <>
      <Notice icon={MailCheck} message={t("account.reset.codeSent", { email: isolateLeftToRight(email) })} />
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label={t("account.reset.code")}
            hint={t("account.reset.codeHint", {
              length: ACCOUNT_LIMITS.resetCodeLength,
              minutes: ACCOUNT_LIMITS.resetCodeLifetimeMinutes,
            })}
            inputMode="numeric"
            autoComplete="one-time-code"
            isLarge
            isLeftToRight
            {...NEXT_KEY}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField ref={passwordInput} label={t("account.newPassword")} {...getNewPasswordInput()} />
        )}
      </form.AppField>
      <form.AppForm>
        <form.DiscardGuard />
        <form.SaveButton label={t("account.reset.submit")} />
      </form.AppForm>
      <TextButton label={t("account.reset.resend")} isDisabled={isResending} onPress={() => void resendCode()} />
    </>
  );
}
