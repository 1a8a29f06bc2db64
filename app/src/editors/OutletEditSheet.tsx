import { isolateName, OUTLET_ICONS, outletInputSchema, type OutletIcon } from "@qabas/contract";
import { useStore } from "@tanstack/react-form";
import Shield from "lucide-react-native/icons/shield";
import Star from "lucide-react-native/icons/star";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { closeOutletEditor, useOutletEditorStore, type OutletAddress } from "../state/outlet-editor-store";
import { editOutlet } from "../state/strip-actions";
import { useStripDetails, type OutletDetails } from "../state/strips-store";
import { joinDetails } from "../text/format";
import { outletIcons } from "../ui/icons";
import { Sheet } from "../ui/Sheet";
import { showToast } from "../ui/toast";
import { saveChangedFields } from "./components/changed-fields";
import { useEditorForm } from "./components/use-editor-form";
import { QuickTimer } from "./QuickTimer";

/** Picking one of these icons offers protection ticked. */
const ESSENTIAL_ICONS: OutletIcon[] = ["router", "fridge"];

export function OutletEditSheet(): ReactElement | null {
  const address = useOutletEditorStore((state) => state.address);
  return address && <OpenSheet {...address} />;
}

function OpenSheet({ stripId, outletIndex }: OutletAddress): ReactElement | null {
  const { t } = useTranslation();
  const strip = useStripDetails(stripId);
  const outlet = strip?.outlets[outletIndex];
  const isDeleted = outlet === undefined;

  useEffect(() => {
    if (!isDeleted) return;
    closeOutletEditor();
    showToast({ message: t("strip.missing.toast") });
  }, [isDeleted, t]);

  return strip && outlet ? <OutletFormSheet key={outlet.id} outlet={outlet} stripName={strip.name} /> : null;
}

function OutletFormSheet({ outlet, stripName }: { outlet: OutletDetails; stripName: string }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState({
    name: outlet.name,
    icon: outlet.icon,
    favourite: outlet.favourite,
    protected: outlet.protected,
  });
  const form = useEditorForm({
    schema: outletInputSchema,
    defaultValues,
    onSave: (values) =>
      saveChangedFields(values, defaultValues, (patch) => editOutlet(outlet.stripId, outlet.index, patch)),
    onSaved: closeOutletEditor,
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);

  // Never overrides the owner's own choice, and never removes protection that was saved.
  function offerProtection({ value: icon }: { value: OutletIcon }): void {
    if (form.getFieldMeta("protected")?.isDirty) return;
    form.setFieldValue("protected", defaultValues.protected || ESSENTIAL_ICONS.includes(icon), {
      dontUpdateMeta: true,
    });
  }

  const iconOptions = OUTLET_ICONS.map((icon) => ({
    value: icon,
    label: t(`strip.outletEditor.icons.${icon}`),
    icon: outletIcons[icon],
  }));
  return (
    <Sheet
      title={t("strip.outletEditor.title")}
      subtitle={joinDetails(isolateName(stripName), t("strip.outlet.position", { number: outlet.index + 1 }))}
      onClose={closeOutletEditor}
      // Shown from the start, it would be taken for the timer's button.
      footer={
        hasChanges && (
          <form.AppForm>
            <form.SaveFooter label={t("strip.outletEditor.save")} />
          </form.AppForm>
        )
      }
    >
      <form.AppField name="name">
        {(field) => <field.NameField label={t("strip.outletEditor.name")} selectTextOnFocus />}
      </form.AppField>
      <form.AppField name="icon" listeners={{ onChange: offerProtection }}>
        {(field) => <field.ChoiceField label={t("strip.outletEditor.icon")} options={iconOptions} />}
      </form.AppField>
      <form.AppField name="protected">
        {(field) => (
          <field.SwitchField
            label={t("strip.outlet.protected")}
            hint={t("strip.outletEditor.protectedHint")}
            icon={Shield}
          />
        )}
      </form.AppField>
      <form.AppField name="favourite">
        {(field) => <field.SwitchField label={t("strip.outletEditor.favourite")} icon={Star} />}
      </form.AppField>
      <form.AppForm>
        <form.DiscardGuard />
      </form.AppForm>
      <QuickTimer stripId={outlet.stripId} outletIndex={outlet.index} />
    </Sheet>
  );
}
