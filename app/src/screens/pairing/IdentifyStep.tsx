import { serialSchema } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useEditorForm } from "../../editors/components/use-editor-form";
import type { PairingTarget } from "../../services/pairing-service";
import { ButtonRow } from "../../ui/ButtonRow";
import { useFontScale } from "../../ui/font-scale";
import { RaisedKey } from "../../ui/RaisedKey";
import { SectionHeading } from "../../ui/SectionHeading";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { LITERAL_INPUT } from "./literal-input";
import { SerialScanner } from "./SerialScanner";

const FAMILY_KEY_HEIGHT = 76;
const FAMILIES_WITHOUT_QR_CODE = ["tasmota", "shelly"] as const;
const serialFormSchema = z.object({ serial: serialSchema });

interface IdentifyStepProps {
  serial?: string;
  onSelect: (target: PairingTarget) => void;
}

export function IdentifyStep({ serial = "", onSelect }: IdentifyStepProps): ReactElement {
  const { t } = useTranslation();
  const keyHeight = FAMILY_KEY_HEIGHT * useFontScale();
  const selectSerial = (selectedSerial: string): void => onSelect({ protocol: "qabas", serial: selectedSerial });
  const form = useEditorForm({
    schema: serialFormSchema,
    defaultValues: { serial },
    onSave: (input) => selectSerial(input.serial),
  });
  return (
    <>
      <SerialScanner onScan={selectSerial} />
      <form.AppField name="serial">
        {(field) => (
          <field.TextField
            {...LITERAL_INPUT}
            label={t("pairing.identify.serial")}
            placeholder={t("pairing.identify.serialPlaceholder")}
            isLeftToRight
            autoCapitalize="characters"
            enterKeyHint="next"
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SaveButton label={t("common.next")} />
      </form.AppForm>
      <SectionHeading title={t("pairing.identify.otherKinds")} />
      <ButtonRow>
        {FAMILIES_WITHOUT_QR_CODE.map((protocol) => (
          <RaisedKey
            key={protocol}
            label={t("pairing.identify.family", { family: t(`pairing.families.${protocol}`) })}
            tone="surface"
            height={keyHeight}
            onPress={() => onSelect({ protocol })}
          >
            <Text variant="label">{t(`pairing.families.${protocol}`)}</Text>
            <Text variant="caption" color={colors.textSecondary} isCentered>
              {t(`pairing.familyExamples.${protocol}`)}
            </Text>
          </RaisedKey>
        ))}
      </ButtonRow>
    </>
  );
}
