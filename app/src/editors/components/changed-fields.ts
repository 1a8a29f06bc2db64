/** Calls `savePatch` with the edited fields alone, so that a save cannot undo another phone's change to the rest. */
export async function saveChangedFields<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
  savePatch: (patch: Partial<Values>) => Promise<void>,
): Promise<void> {
  const changes = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[key as keyof Values]),
  );
  if (changes.length > 0) await savePatch(Object.fromEntries(changes) as Partial<Values>);
}
