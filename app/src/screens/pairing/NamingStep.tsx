import { stripInputSchema, type Strip } from "@qabas/contract";
import { getCalendars } from "expo-localization";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import * as z from "zod";
import { useEditorForm } from "../../editors/components/use-editor-form";
import { LocationField } from "../../editors/strip/LocationField";
import { useAppNavigation } from "../../navigation/routes";
import { locationChoiceSchema, resolveLocationId } from "../../state/location-choice";
import { toPairingError, type PairingFlow, type StepNamed } from "../../state/pairing-flow";
import { claimStrip } from "../../state/strip-actions";
import { announceMessage } from "../../ui/announce";
import { Notice } from "../../ui/Notice";

const namingFormSchema = stripInputSchema
  .pick({ name: true })
  .extend({ location: locationChoiceSchema, shouldAddAnother: z.boolean() });
type NamingInput = z.infer<typeof namingFormSchema>;
type NamingResult = { strip: Strip; shouldAddAnother: boolean } | { error: unknown };

interface NamingStepProps {
  flow: PairingFlow;
  step: StepNamed<"found">;
  /** The strip that was just added with "add another". */
  previousStrip: Strip | null;
  onAddAnother: (strip: Strip) => void;
}

export function NamingStep({ flow, step, previousStrip, onAddAnother }: NamingStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useEffect(() => announceMessage(t("pairing.naming.connected")), [t]);

  async function saveStrip({ name, location, shouldAddAnother }: NamingInput): Promise<NamingResult> {
    try {
      const strip = await claimStrip({
        pairingId: step.pairingId,
        name,
        locationId: await resolveLocationId(location),
        timeZone: getCalendars()[0].timeZone ?? "UTC",
      });
      return { strip, shouldAddAnother };
    } catch (error) {
      // The form shows a failure that another save can overcome. A pairing error ends the pairing.
      if (!toPairingError(error)) throw error;
      return { error };
    }
  }

  function leaveStep(result: NamingResult): void {
    if ("error" in result) flow.showStep({ name: "failed", target: step.target, isManual: step.isManual, ...result });
    else if (result.shouldAddAnother) onAddAnother(result.strip);
    else navigation.replace("StripDetail", { stripId: result.strip.id });
  }

  const defaultValues: NamingInput = {
    name: "",
    location: { kind: "existing", id: previousStrip?.locationId ?? null },
    shouldAddAnother: previousStrip !== null,
  };
  const form = useEditorForm({ schema: namingFormSchema, defaultValues, onSave: saveStrip, onSaved: leaveStep });
  return (
    <>
      <Notice kind="success" message={t("pairing.naming.connected")} />
      <form.AppField name="name">
        {(field) => (
          <field.NameField
            label={t("stripEditor.name")}
            placeholder={t("stripEditor.namePlaceholder")}
            onSubmitEditing={Keyboard.dismiss}
          />
        )}
      </form.AppField>
      <form.AppField name="location">{() => <LocationField />}</form.AppField>
      <form.AppField name="shouldAddAnother">
        {(field) => (
          <field.SwitchField
            label={t("pairing.naming.addAnother")}
            hint={t("pairing.naming.addAnotherHint")}
            icon={Plus}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SaveFooter />
      </form.AppForm>
    </>
  );
}
