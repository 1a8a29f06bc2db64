import { accountUpdateSchema } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { useAppNavigation } from "../../navigation/routes";
import { updateAccount } from "../../state/account-store";
import { useSessionStore } from "../../state/session-store";
import { Screen } from "../../ui/Screen";

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const displayName = useSessionStore((session) => session.user?.displayName ?? "");
  const form = useEditorForm({
    schema: accountUpdateSchema,
    defaultValues: { displayName },
    onSave: updateAccount,
    onSaved: navigation.goBack,
  });

  return (
    <Screen title={t("account.displayName.title")}>
      <form.AppField name="displayName">
        {(field) => <field.NameField label={t("account.displayName.label")} autoComplete="name" autoFocus />}
      </form.AppField>
      <form.AppForm>
        <form.DiscardGuard />
        <form.SaveButton />
      </form.AppForm>
    </Screen>
  );
}
