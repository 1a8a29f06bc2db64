import type { ReactElement } from "react";
import { SegmentedChoice, type Choice } from "../../ui/SegmentedChoice";
import { ChoiceTiles } from "./ChoiceTiles";
import { FieldFrame } from "./FieldFrame";
import { useFieldContext } from "./form-context";

interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly Choice<Value>[];
}

interface TileFieldProps<Value> extends ChoiceFieldProps<Value> {
  columnCount?: number;
}

export function ChoiceField<Value>(props: TileFieldProps<Value>): ReactElement {
  const { state, handleChange } = useFieldContext<Value>();
  return (
    <ChoiceTiles<Value> selectedValues={[state.value]} error={state.meta.errors[0]} onPress={handleChange} {...props} />
  );
}

export function MultiChoiceField<Value>(props: TileFieldProps<Value>): ReactElement {
  const { state, handleChange } = useFieldContext<Value[]>();

  function toggleValue(toggled: Value): void {
    handleChange((values) =>
      values.includes(toggled) ? values.filter((value) => value !== toggled) : [...values, toggled],
    );
  }

  return (
    <ChoiceTiles
      isMultiple
      selectedValues={state.value}
      error={state.meta.errors[0]}
      onPress={toggleValue}
      {...props}
    />
  );
}

export function SegmentedField<Value>({ label, hint, options }: ChoiceFieldProps<Value>): ReactElement {
  const { state, handleChange } = useFieldContext<Value>();
  return (
    <FieldFrame label={label} hint={hint} error={state.meta.errors[0]}>
      <SegmentedChoice<Value> label={label} options={options} value={state.value} onChange={handleChange} />
    </FieldFrame>
  );
}
