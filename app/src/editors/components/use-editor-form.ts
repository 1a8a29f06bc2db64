import { createFormHook, revalidateLogic } from "@tanstack/react-form";
import type * as z from "zod";
import { describeError } from "../../text/error-text";
import { t } from "../../text/i18n";
import { describeIssue } from "../../text/issue-text";
import { showToast } from "../../ui/toast";
import { ChoiceField, MultiChoiceField, SegmentedField } from "./ChoiceFields";
import { DiscardGuard } from "./DiscardGuard";
import { fieldContext, formContext } from "./form-context";
import { DeleteButton, SaveButton, SaveFooter } from "./FormButtons";
import { SwitchField } from "./SwitchRow";
import { NameField, PasswordField, TextField } from "./TextFields";
import { useIsMounted } from "./use-is-mounted";

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField, NameField, PasswordField, SwitchField, ChoiceField, MultiChoiceField, SegmentedField },
  formComponents: { SaveButton, SaveFooter, DeleteButton, DiscardGuard },
});

interface SaveFailure<Values> {
  message: string;
  /** Shows `message` beside this field, and blocks the save until the field changes. */
  field?: keyof Values & string;
}

interface EditorFormOptions<Values, Output, Result> {
  schema: z.ZodType<Output>;
  defaultValues: Values;
  /** Receives the values as `schema` parsed them. If it throws, the form shows why and keeps what was typed. */
  onSave: (input: Output) => Result | Promise<Result>;
  /** Closes the editor. Not called if the user left during the save, when it would close another screen or sheet. */
  onSaved?: (result: Result) => void;
  /** Overrides the standard message for an error that `onSave` threw. */
  describeFailure?: (error: unknown) => SaveFailure<Values> | undefined;
}

interface FormErrors {
  form?: string;
  fields: Record<string, string>;
}

/** The first issue of each top-level field, in Arabic. */
function validateValues(schema: z.ZodType, values: unknown): FormErrors | undefined {
  const { error } = schema.safeParse(values);
  if (!error) return undefined;
  const fields: FormErrors["fields"] = {};
  for (const issue of error.issues) fields[String(issue.path[0])] ??= describeIssue(issue);
  return { fields };
}

/** A form that validates on submit, and on every change after that. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the library's form type can only be inferred
export function useEditorForm<Values, Output, Result>({
  schema,
  defaultValues,
  onSave,
  onSaved,
  describeFailure,
}: EditorFormOptions<Values, Output, Result>) {
  const isMounted = useIsMounted();

  async function saveValues(values: Values): Promise<FormErrors | undefined> {
    try {
      const result = await onSave(schema.parse(values));
      if (isMounted.current) onSaved?.(result);
      return undefined;
    } catch (error) {
      const { message, field } = describeFailure?.(error) ?? { message: describeError(error) };
      // The user left while the save was in progress, so the form cannot show the failure.
      if (!isMounted.current) showToast({ kind: "error", message: t("common.saveFailed", { reason: message }) });
      return field ? { fields: { [field]: message } } : { form: message, fields: {} };
    }
  }

  return useAppForm({
    defaultValues,
    // A save that failed for lack of network can be repeated unchanged.
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => validateValues(schema, value),
      onSubmitAsync: async ({ value }) => (schema.safeParse(value).success ? saveValues(value) : undefined),
    },
  });
}
