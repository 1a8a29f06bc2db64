import { useStore, type AnyFormState } from "@tanstack/react-form";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../text/error-text";
import { Button, type ButtonProps } from "../../ui/Button";
import { requestConfirmation, type Confirmation } from "../../ui/confirm";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { submitForm, useFormContext } from "./form-context";
import { useIsMounted } from "./use-is-mounted";

/** The green button that submits the form, with the reason for a failed save above it. */
export function SaveButton(props: Partial<Omit<ButtonProps, "onPress" | "isBusy">>): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const failure: unknown = useStore(form.store, (state) => state.errorMap.onSubmit);
  return (
    <View style={styles.save}>
      {typeof failure === "string" && !isSubmitting && <Notice kind="error" message={failure} />}
      <Button
        label={t("common.save")}
        tone="success"
        isBusy={isSubmitting}
        onPress={() => submitForm(form)}
        {...props}
      />
    </View>
  );
}

/** Ends a long form. It repeats the first field error, which may be scrolled out of view; the field announces it. */
export function SaveFooter(props: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const error: string | undefined = useStore(
    useFormContext().store,
    (state: AnyFormState) => Object.values(state.fieldMeta).flatMap((meta) => meta?.errors ?? [])[0],
  );
  return (
    <>
      {error !== undefined && (
        <Text aria-hidden variant="caption" color={colors.error} isCentered>
          {error === t("validation.required") ? t("common.requiredFieldAbove") : error}
        </Text>
      )}
      <SaveButton {...props} />
    </>
  );
}

interface DeleteButtonProps {
  label: string;
  confirmation: Pick<Confirmation, "title" | "message">;
  onDelete: () => Promise<unknown>;
  /** Closes the editor, unless the user already left it. Unsaved changes no longer hold it open. */
  onDeleted: () => void;
}

/** The red button that asks, deletes, and shows the reason for a failure above it. */
export function DeleteButton({ label, confirmation, onDelete, onDeleted }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isMounted = useIsMounted();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function confirmAndDelete(): Promise<void> {
    if (!(await requestConfirmation({ confirmLabel: t("common.delete"), ...confirmation }))) return;
    setFailure(null);
    setIsDeleting(true);
    try {
      await onDelete();
      if (!isMounted.current) return;
      form.reset();
      onDeleted();
    } catch (error) {
      setFailure(describeError(error));
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <View style={styles.delete}>
      {failure !== null && <Notice kind="error" message={failure} />}
      <Button label={label} icon={Trash} tone="danger" isBusy={isDeleting} onPress={confirmAndDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ save: { gap: spacing.md, marginTop: spacing.xs }, delete: { gap: spacing.md } });
