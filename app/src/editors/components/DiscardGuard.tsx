import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore, type AnyFormState } from "@tanstack/react-form";
import { use, useEffect, type ReactElement } from "react";
import { confirmDiscard } from "../../ui/confirm";
import { SheetContext } from "../../ui/sheet-context";
import { useFormContext } from "./form-context";

function hasUnsavedChanges(state: AnyFormState): boolean {
  return !state.isDefaultValue && !state.isSubmitting && !state.isSubmitSuccessful;
}

/** Asks before the enclosing sheet or screen closes with unsaved changes. */
export function DiscardGuard(): ReactElement | null {
  const sheet = use(SheetContext);
  const isGuarding = useStore(useFormContext().store, hasUnsavedChanges);

  useEffect(() => {
    sheet?.setHasUnsavedChanges(isGuarding);
    return () => sheet?.setHasUnsavedChanges(false);
  }, [sheet, isGuarding]);

  return sheet ? null : <ScreenGuard isGuarding={isGuarding} />;
}

function ScreenGuard({ isGuarding }: { isGuarding: boolean }): null {
  const form = useFormContext();
  const navigation = useNavigation();
  usePreventRemove(isGuarding, async ({ data }) => {
    // `isGuarding` is one render behind when the form is reset just before leaving.
    if (!hasUnsavedChanges(form.state) || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return null;
}
