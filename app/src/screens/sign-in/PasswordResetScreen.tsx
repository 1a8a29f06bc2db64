import { resetCodeRequestSchema } from "@qabas/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/api-error";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { useRouteParams } from "../../navigation/routes";
import { requestResetCode } from "../../state/sign-in-actions";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { EMAIL_INPUT } from "../account/credential-inputs";
import { ResetCodeForm } from "./ResetCodeForm";

export function PasswordResetScreen(): ReactElement {
  const { t } = useTranslation();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  return (
    <Screen title={t("account.reset.title")}>
      {requestedEmail ? <ResetCodeForm email={requestedEmail} /> : <CodeRequestForm onRequested={setRequestedEmail} />}
    </Screen>
  );
}

function CodeRequestForm({ onRequested }: { onRequested: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { email: initialEmail = "" } = useRouteParams<"PasswordReset">();
  const form = useEditorForm({
    schema: resetCodeRequestSchema,
    defaultValues: { email: initialEmail },
    async onSave({ email }) {
      try {
        await requestResetCode(email);
      } catch (error) {
        // Past the limit of mails the latest code is still valid, so the user must be able to enter it.
        if (!hasErrorCode(error, "too_many_requests")) throw error;
        showToast({ message: t("account.reset.tooManyCodes") });
      }
      onRequested(email);
    },
  });

  return (
    <>
      <Text>{t("account.reset.introduction")}</Text>
      <form.AppField name="email">{(field) => <field.TextField {...EMAIL_INPUT} enterKeyHint="send" />}</form.AppField>
      <form.AppForm>
        <form.SaveButton label={t("account.reset.sendCode")} tone="primary" />
      </form.AppForm>
    </>
  );
}
