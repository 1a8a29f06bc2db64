import { useState, type ReactElement } from "react";

interface NumberFieldProps {
  label: string;
  value: number;
  onCommit: (value: number) => Promise<void>;
}

/** Commits on Enter or blur. While it is being edited, polling does not overwrite the text. */
export function NumberField({ label, value, onCommit }: NumberFieldProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);

  async function commitDraft(): Promise<void> {
    if (draft) await onCommit(Number(draft));
    setDraft(null);
  }

  return (
    <input
      type="number"
      min={0}
      step="any"
      aria-label={label}
      value={draft ?? value}
      onChange={(event) => setDraft(event.target.value)}
      onBlur={commitDraft}
      onKeyDown={(event) => event.key === "Enter" && event.currentTarget.blur()}
    />
  );
}
