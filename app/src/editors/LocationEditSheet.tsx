import { isolateName, locationInputSchema, type Location } from "@qabas/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createLocation, deleteLocation, renameLocation } from "../state/locations-store";
import { Sheet } from "../ui/Sheet";
import { useEditorForm } from "./components/use-editor-form";

interface LocationEditProps {
  /** Without it, the sheet creates a location. */
  location?: Location;
  stripCount?: number;
  onClose: () => void;
  /** Rows between the name and the buttons. */
  children?: ReactNode;
}

export function LocationEditSheet(props: LocationEditProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(props.location ? "locations.editTitle" : "locations.newTitle")} onClose={props.onClose}>
      <LocationForm {...props} />
    </Sheet>
  );
}

function LocationForm({ location, stripCount = 0, onClose, children }: LocationEditProps): ReactElement {
  const { t } = useTranslation();
  const form = useEditorForm({
    schema: locationInputSchema,
    defaultValues: { name: location?.name ?? "" },
    async onSave({ name }) {
      await (location ? renameLocation(location.id, name) : createLocation(name));
    },
    onSaved: onClose,
  });
  return (
    <form.AppForm>
      <form.DiscardGuard />
      <form.AppField name="name">
        {(field) => <field.NameField label={t("locations.name")} placeholder={t("locations.namePlaceholder")} />}
      </form.AppField>
      {children}
      <form.SaveButton />
      {location && (
        <form.DeleteButton
          label={t("locations.delete")}
          confirmation={{
            title: t("locations.deleteTitle", { name: isolateName(location.name) }),
            message: t("locations.deleteMessage", { count: stripCount }),
          }}
          onDelete={() => deleteLocation(location.id)}
          onDeleted={onClose}
        />
      )}
    </form.AppForm>
  );
}
