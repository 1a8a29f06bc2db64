import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDuration } from "../../text/format";
import { ChoiceTiles } from "../components/ChoiceTiles";
import { FieldFrame } from "../components/FieldFrame";
import { useFieldContext } from "../components/form-context";
import { parseDuration } from "./duration";
import { TimePicker } from "./TimePicker";

// A phone's picker stops at 23:59, so the longest duration is a preset.
const PRESETS = ["00:15", "00:30", "01:00", "02:00", "24:00"];
const CUSTOM = "custom";
const INITIAL_CUSTOM_DURATION = "00:45";

/** Edits an `HH:mm` duration, by preset or with the time picker. */
export function DurationField(): ReactElement {
  const { t } = useTranslation();
  const { state, handleChange } = useFieldContext<string>();
  const [isCustom, setIsCustom] = useState(false);
  const selectedChoice = isCustom ? CUSTOM : state.value;
  const options = PRESETS.map((value) => ({ value, label: formatDuration(parseDuration(value)) }));

  function selectChoice(choice: string): void {
    if (choice === selectedChoice) return;
    setIsCustom(choice === CUSTOM);
    handleChange(choice === CUSTOM ? INITIAL_CUSTOM_DURATION : choice);
  }

  return (
    <>
      <ChoiceTiles
        label={t("schedules.timer.duration")}
        options={[...options, { value: CUSTOM, label: t("schedules.timer.custom") }]}
        selectedValues={[selectedChoice]}
        onPress={selectChoice}
      />
      {isCustom && (
        <FieldFrame label={t("schedules.timer.customDuration")} error={state.meta.errors[0]}>
          <TimePicker label={t("schedules.timer.customDuration")} value={state.value} onChange={handleChange} />
        </FieldFrame>
      )}
    </>
  );
}
