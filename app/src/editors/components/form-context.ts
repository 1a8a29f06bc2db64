import { createFormHookContexts, type AnyFormApi } from "@tanstack/react-form";

export const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** Validates and saves `form`, unless a save is already in progress. */
export function submitForm(form: Pick<AnyFormApi, "state" | "handleSubmit">): void {
  if (!form.state.isSubmitting) void form.handleSubmit();
}
