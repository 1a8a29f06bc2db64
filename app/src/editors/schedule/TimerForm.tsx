import { timerInputSchema, toAction, type Action } from "@qabas/contract";
import TimerIcon from "lucide-react-native/icons/timer";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { getStrip, type StripDetails } from "../../state/strips-store";
import { startTimer } from "../../state/timers-store";
import { formatDuration } from "../../text/format";
import { describeSwitching } from "../../text/schedule-text";
import { showToast } from "../../ui/toast";
import { useEditorForm } from "../components/use-editor-form";
import { ACTION_CHOICES } from "./choices";
import { parseDuration } from "./duration";
import { DurationField } from "./DurationField";
import { ProtectedOutletsNotice } from "./ProtectedOutletsNotice";

const timerFormSchema = timerInputSchema.extend({
  minutes: z.preprocess(parseDuration, timerInputSchema.shape.minutes),
});

interface TimerFormProps {
  strip: StripDetails;
  outletIndex: number;
  hasActiveTimer: boolean;
  onStarted?: () => void;
}

function getDefaultAction(stripId: string, outletIndex: number): Action {
  return toAction(getStrip(stripId)?.outlets[outletIndex]?.state === "off");
}

export function TimerForm({ strip, outletIndex, hasActiveTimer, onStarted }: TimerFormProps): ReactElement {
  const { t } = useTranslation();
  const outletIndexes = [outletIndex];
  const [initialAction] = useState(() => getDefaultAction(strip.id, outletIndex));
  const form = useEditorForm({
    schema: timerFormSchema,
    defaultValues: { action: initialAction, minutes: "00:30" },
    async onSave(input) {
      await startTimer(strip.id, outletIndex, input);
      const switching = describeSwitching({ action: input.action, outletIndexes }, strip.outlets);
      showToast({
        kind: "success",
        message: t("schedules.timer.started", { switching, duration: formatDuration(input.minutes) }),
      });
    },
    onSaved: onStarted,
  });

  // The default follows the selected outlet but not its reports, which could change it just before the press.
  useEffect(() => {
    if (form.getFieldMeta("action")?.isDirty) return;
    form.setFieldValue("action", getDefaultAction(strip.id, outletIndex), { dontUpdateMeta: true });
  }, [form, strip.id, outletIndex]);

  return (
    <form.AppForm>
      <form.AppField name="action">
        {(field) => <field.SegmentedField label={t("schedules.editor.action")} options={ACTION_CHOICES} />}
      </form.AppField>
      <form.Subscribe selector={(state) => state.values.action}>
        {(action) => <ProtectedOutletsNotice strip={strip} action={action} outletIndexes={outletIndexes} />}
      </form.Subscribe>
      <form.AppField name="minutes">{() => <DurationField />}</form.AppField>
      <form.SaveButton
        label={t(hasActiveTimer ? "schedules.timer.replace" : "schedules.timer.start")}
        icon={TimerIcon}
        tone="primary"
      />
    </form.AppForm>
  );
}
