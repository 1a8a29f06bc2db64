import { isolateName, scheduleInputSchema, WEEKDAYS, type Schedule, type ScheduleInput } from "@qabas/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation, useRouteParams } from "../navigation/routes";
import { TimeZoneNotice } from "../screens/schedules/TimeZoneNotice";
import { MissingStripScreen } from "../screens/strip/MissingStripScreen";
import { createSchedule, deleteSchedule, editSchedule, useSchedules } from "../state/schedules-store";
import { useStripDetails, type StripDetails } from "../state/strips-store";
import { describeSchedule } from "../text/schedule-text";
import { LoadPlaceholder } from "../ui/LoadPlaceholder";
import { Screen } from "../ui/Screen";
import { saveChangedFields } from "./components/changed-fields";
import { FieldFrame } from "./components/FieldFrame";
import { useEditorForm } from "./components/use-editor-form";
import { ACTION_CHOICES, getOutletChoices, WEEKDAY_CHOICES } from "./schedule/choices";
import { ProtectedOutletsNotice } from "./schedule/ProtectedOutletsNotice";
import { describeSaveFailure } from "./schedule/save-failure";
import { TimePicker } from "./schedule/TimePicker";

const NEW_SCHEDULE: ScheduleInput = {
  outletIndexes: [],
  action: "on",
  time: "07:00",
  days: [...WEEKDAYS],
  enabled: true,
};

export function ScheduleEditor(): ReactElement {
  const { t } = useTranslation();
  const { stripId, scheduleId } = useRouteParams<"ScheduleEditor">();
  const strip = useStripDetails(stripId);
  const { data: schedules, error, reload } = useSchedules(stripId);
  const storedSchedule = schedules?.find(({ id }) => id === scheduleId);
  // Kept as first read, so that neither a deletion nor a change on another phone replaces what is being edited.
  const [schedule, setSchedule] = useState(storedSchedule);
  if (storedSchedule && !schedule) setSchedule(storedSchedule);

  if (!strip) return <MissingStripScreen />;
  if (schedule || scheduleId === undefined) return <ScheduleForm strip={strip} schedule={schedule} />;
  return <Screen title={t("schedules.editor.editTitle")}>{<LoadPlaceholder error={error} onRetry={reload} />}</Screen>;
}

function ScheduleForm({ strip, schedule }: { strip: StripDetails; schedule: Schedule | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const defaultValues = schedule ? scheduleInputSchema.parse(schedule) : NEW_SCHEDULE;
  const form = useEditorForm({
    schema: scheduleInputSchema,
    defaultValues,
    onSave: (input) =>
      schedule
        ? saveChangedFields(input, defaultValues, (patch) => editSchedule(schedule, patch))
        : createSchedule(strip.id, input),
    onSaved: navigation.goBack,
    describeFailure: (error) => ({ message: describeSaveFailure(error, strip) }),
  });

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <Screen
        title={t(schedule ? "schedules.editor.editTitle" : "schedules.editor.newTitle")}
        subtitle={isolateName(strip.name)}
        footer={<form.SaveFooter />}
      >
        <TimeZoneNotice strip={strip} />
        <form.AppField name="time">
          {({ state, handleChange }) => (
            <FieldFrame label={t("schedules.editor.time")} error={state.meta.errors[0]}>
              <TimePicker label={t("schedules.editor.time")} value={state.value} onChange={handleChange} />
            </FieldFrame>
          )}
        </form.AppField>
        <form.AppField name="action">
          {(field) => <field.SegmentedField label={t("schedules.editor.action")} options={ACTION_CHOICES} />}
        </form.AppField>
        <form.AppField name="outletIndexes">
          {(field) => (
            <field.MultiChoiceField
              label={t("schedules.editor.outlets")}
              options={getOutletChoices(strip)}
              columnCount={2}
            />
          )}
        </form.AppField>
        <form.Subscribe selector={(state) => state.values}>
          {(values) => <ProtectedOutletsNotice strip={strip} {...values} />}
        </form.Subscribe>
        <form.AppField name="days">
          {(field) => (
            <field.MultiChoiceField label={t("schedules.editor.days")} options={WEEKDAY_CHOICES} columnCount={4} />
          )}
        </form.AppField>
        <form.AppField name="enabled">
          {(field) => <field.SwitchField label={t("schedules.editor.enabled")} />}
        </form.AppField>
        {schedule && (
          <form.DeleteButton
            label={t("schedules.editor.delete")}
            confirmation={{
              title: t("schedules.editor.deleteTitle"),
              message: describeSchedule(schedule, strip.outlets),
            }}
            onDelete={() => deleteSchedule(schedule)}
            onDeleted={navigation.goBack}
          />
        )}
      </Screen>
    </form.AppForm>
  );
}
