import { isolateName, stripInputSchema } from "@qabas/contract";
import LockOpen from "lucide-react-native/icons/lock-open";
import Wifi from "lucide-react-native/icons/wifi";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { useAppNavigation, useRouteParams } from "../navigation/routes";
import { isServerEncrypted } from "../state/connection";
import { locationChoiceSchema, resolveLocationId } from "../state/location-choice";
import { deleteStrip, editStrip } from "../state/strip-actions";
import { useStripDetails, type StripDetails } from "../state/strips-store";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SectionHeading } from "../ui/SectionHeading";
import { showToast } from "../ui/toast";
import { useEditorForm } from "./components/use-editor-form";
import { DetailList } from "./strip/DetailList";
import { LocationField } from "./strip/LocationField";
import { TimeZoneField } from "./strip/TimeZoneField";

const stripFormSchema = stripInputSchema.omit({ locationId: true }).extend({ location: locationChoiceSchema });

export function StripEditor(): ReactElement {
  const { t } = useTranslation();
  const currentStrip = useStripDetails(useRouteParams<"StripEditor">().stripId);
  // Keeps the form on screen between a delete and the end of the closing transition.
  const [openedStrip] = useState(currentStrip);
  const strip = currentStrip ?? openedStrip;
  return <Screen title={t("stripEditor.title")}>{strip && <StripForm strip={strip} />}</Screen>;
}

function StripForm({ strip }: { strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const defaultValues: z.infer<typeof stripFormSchema> = {
    name: strip.name,
    location: { kind: "existing", id: strip.locationId },
    timeZone: strip.timeZone,
  };
  const form = useEditorForm({
    schema: stripFormSchema,
    defaultValues,
    async onSave({ location, ...fields }) {
      await editStrip(strip.id, { ...fields, locationId: await resolveLocationId(location) });
      navigation.goBack();
    },
  });

  function closeDeletedStrip(): void {
    showToast({ kind: "success", message: t("stripEditor.deleted", { name: isolateName(strip.name) }) });
    navigation.popToTop();
  }

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <form.AppField name="name">{(field) => <field.NameField label={t("stripEditor.name")} />}</form.AppField>
      <form.AppField name="location">{() => <LocationField />}</form.AppField>
      <form.AppField name="timeZone">
        {() => <TimeZoneField savedOffsetMinutes={strip.utcOffsetMinutes} />}
      </form.AppField>
      <form.SaveButton />
      <SectionHeading title={t("stripEditor.device")} />
      {!strip.encrypted && isServerEncrypted() && (
        <Notice kind="warning" icon={LockOpen} message={t("strip.unencrypted")} />
      )}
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
        onDelete={() => deleteStrip(strip.id)}
        onDeleted={closeDeletedStrip}
      />
    </form.AppForm>
  );
}
