import { isolateName, modeInputSchema, type ModeInput } from "@qabas/contract";
import { useStore } from "@tanstack/react-form";
import Plug from "lucide-react-native/icons/plug";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type FlatList } from "react-native";
import * as z from "zod";
import { useAppNavigation, useRouteParams } from "../navigation/routes";
import { StripsPlaceholder } from "../screens/home/StripsPlaceholder";
import { deleteMode, modesStore, saveMode } from "../state/modes-store";
import { getStrip, useStripList } from "../state/strips-store";
import { joinDetails } from "../text/format";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { useEditorForm } from "./components/use-editor-form";
import { summarizeChoices } from "./mode/choice-summary";
import { OutletPicker } from "./mode/OutletPicker";

// Another phone can delete a strip while the editor is open, and its entries can then no longer be seen or cleared.
const modeFormSchema = z.preprocess(
  ({ name, entries }: ModeInput) => ({ name, entries: entries.filter((entry) => getStrip(entry.stripId)) }),
  modeInputSchema,
);

export function ModeEditor(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { modeId } = useRouteParams<"ModeEditor">();
  const strips = useStripList();
  const [mode] = useState(() => modesStore.getData()?.find(({ id }) => id === modeId));
  const form = useEditorForm({
    schema: modeFormSchema,
    defaultValues: { name: mode?.name ?? "", entries: mode?.entries ?? [] },
    onSave: (input) => saveMode(input, mode?.id),
    onSaved: navigation.goBack,
  });

  // The save button is always in view, and the name field with its error may be far above.
  const listRef = useRef<FlatList>(null);
  const rejectedSaveCount = useStore(form.store, (state) =>
    state.fieldMeta.name?.errors.length ? state.submissionAttempts : 0,
  );
  useEffect(() => {
    if (rejectedSaveCount > 0) listRef.current?.scrollToOffset({ offset: 0 });
  }, [rejectedSaveCount]);

  const nameField = (
    <form.AppField name="name">
      {(field) => (
        <field.NameField
          label={t("modes.editor.name")}
          placeholder={t("modes.editor.namePlaceholder")}
          onSubmitEditing={Keyboard.dismiss}
        />
      )}
    </form.AppField>
  );
  const deleteButton = mode && (
    <form.DeleteButton
      label={t("modes.editor.delete")}
      confirmation={{
        title: t("modes.editor.deleteTitle", { name: isolateName(mode.name) }),
        message: t("modes.editor.deleteMessage"),
      }}
      onDelete={() => deleteMode(mode.id)}
      onDeleted={navigation.goBack}
    />
  );
  const summary = (
    <form.Subscribe selector={(state) => state.values.entries}>
      {(entries) =>
        joinDetails(...summarizeChoices(entries.map((entry) => entry.state))) || t("modes.editor.noneSelected")
      }
    </form.Subscribe>
  );
  const hasStrips = strips !== undefined && strips.length > 0;
  return (
    <form.AppForm>
      <form.DiscardGuard />
      <Screen
        title={t(mode ? "modes.editor.title" : "modes.new")}
        subtitle={hasStrips && summary}
        isScrollable={!hasStrips}
        footer={hasStrips && <form.SaveButton />}
      >
        {strips === undefined && <StripsPlaceholder shape="rows" />}
        {strips?.length === 0 && (
          <>
            <EmptyState
              icon={Plug}
              title={t("modes.editor.noStrips")}
              message={t("modes.editor.noStripsHint")}
              action={{ label: t("pairing.title"), icon: Plus, onPress: () => navigation.navigate("AddStrip") }}
            />
            {deleteButton}
          </>
        )}
        {hasStrips && (
          <form.AppField name="entries">
            {() => <OutletPicker strips={strips} header={nameField} footer={deleteButton} listRef={listRef} />}
          </form.AppField>
        )}
      </Screen>
    </form.AppForm>
  );
}
