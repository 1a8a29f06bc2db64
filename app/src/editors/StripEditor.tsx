import { isolateName, stripInputSchema } from "@qabas/contract";
import Wifi from "lucide-react-native/icons/wifi";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { useAppNavigation, useRouteParams } from "../navigation/routes";
import { MissingStripScreen } from "../screens/strip/MissingStripScreen";
import { UnencryptedNotice } from "../screens/strip/UnencryptedNotice";
import { locationChoiceSchema, resolveLocationId } from "../state/location-choice";
import { deleteStrip, editStrip } from "../state/strip-actions";
import { useStripDetails, type StripDetails } from "../state/strips-store";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { SectionHeading } from "../ui/SectionHeading";
import { showToast } from "../ui/toast";
import { saveChangedFields } from "./components/changed-fields";
import { useEditorForm } from "./components/use-editor-form";
import { DetailList } from "./strip/DetailList";
import { LocationField } from "./strip/LocationField";
import { TimeZoneField } from "./strip/TimeZoneField";

const stripFormSchema = stripInputSchema.omit({ locationId: true }).extend({ location: locationChoiceSchema });

export function StripEditor(): ReactElement {
  const currentStrip = useStripDetails(useRouteParams<"StripEditor">().stripId);
  // Keeps the form on screen from this phone's own delete to the end of the closing transition.
  const [deletedStrip, setDeletedStrip] = useState<StripDetails>();
  const strip = currentStrip ?? deletedStrip;
  return strip ? <StripForm strip={strip} onDeleteStart={() => setDeletedStrip(strip)} /> : <MissingStripScreen />;
}

function StripForm({ strip, onDeleteStart }: { strip: StripDetails; onDeleteStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialStrip] = useState(strip);
  const defaultValues: z.infer<typeof stripFormSchema> = {
    name: initialStrip.name,
    location: { kind: "existing", id: initialStrip.locationId },
    timeZone: initialStrip.timeZone,
  };
  const form = useEditorForm({
    schema: stripFormSchema,
    defaultValues,
    async onSave({ location, ...fields }) {
      const values = { ...fields, locationId: await resolveLocationId(location) };
      await saveChangedFields(values, initialStrip, (patch) => editStrip(strip.id, patch));
    },
    onSaved: navigation.goBack,
  });

  async function removeStrip(): Promise<void> {
    onDeleteStart();
    await deleteStrip(strip.id);
    showToast({ kind: "success", message: t("stripEditor.deleted", { name: isolateName(strip.name) }) });
  }

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <Screen title={t("stripEditor.title")} footer={<form.SaveFooter />}>
        <form.AppField name="name">{(field) => <field.NameField label={t("stripEditor.name")} />}</form.AppField>
        <form.AppField name="location">{() => <LocationField />}</form.AppField>
        <form.AppField name="timeZone">
          {() => <TimeZoneField savedOffsetMinutes={strip.utcOffsetMinutes} />}
        </form.AppField>
        <SectionHeading title={t("stripEditor.device")} />
        <UnencryptedNotice strip={strip} />
        <DetailList
          details={[
            { label: t("stripEditor.family"), value: t(`pairing.families.${strip.protocol}`) },
            { label: t("stripEditor.serial"), value: strip.serial },
            { label: t("stripEditor.firmware"), value: strip.firmware || t("stripEditor.unknownFirmware") },
          ]}
        />
        <ListRow
          title={t("pairing.changeWifiTitle")}
          subtitle={t("stripEditor.changeWifiHint")}
          icon={Wifi}
          onPress={() => navigation.navigate("AddStrip", { stripId: strip.id })}
        />
        <form.DeleteButton
          label={t("stripEditor.delete")}
          confirmation={{
            title: t("stripEditor.deleteTitle", { name: isolateName(strip.name) }),
            message: t("stripEditor.deleteMessage"),
          }}
          onDelete={removeStrip}
          onDeleted={navigation.popToTop}
        />
      </Screen>
    </form.AppForm>
  );
}
