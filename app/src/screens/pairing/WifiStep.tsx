import { isolateLeftToRight } from "@qabas/contract";
import Lock from "lucide-react-native/icons/lock";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useEditorForm } from "../../editors/components/use-editor-form";
import type { PairingTarget } from "../../services/pairing-service";
import { wifiDetailsSchema, type WifiDetails } from "../../services/pairing/wifi-details";
import type { PairingFlow } from "../../state/pairing-flow";
import { Notice } from "../../ui/Notice";
import { SectionHeading } from "../../ui/SectionHeading";
import { TextButton } from "../../ui/TextButton";
import { LITERAL_INPUT } from "./literal-input";

interface WifiStepProps {
  flow: PairingFlow;
  target: PairingTarget;
  wifi: WifiDetails;
  /** Receives what was typed when the step closes, sent or not. Its identity must be stable. */
  onLeave: (wifi: WifiDetails) => void;
}

export function WifiStep({ flow, target, wifi, onLeave }: WifiStepProps): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const form = useEditorForm({
    schema: wifiDetailsSchema,
    defaultValues: wifi,
    onSave: (details) => flow.pairOverHotspot(target, details),
  });
  useEffect(() => () => onLeave(form.state.values), [form, onLeave]);

  return (
    <>
      <SectionHeading
        title={t("pairing.wifi.title")}
        subtitle={target.serial && t("pairing.wifi.serial", { serial: isolateLeftToRight(target.serial) })}
      />
      <form.AppField name="ssid">
        {(field) => (
          <field.TextField
            {...LITERAL_INPUT}
            label={t("pairing.wifi.ssid")}
            hint={t(
              field.state.value === field.state.value.trim() ? "pairing.wifi.ssidHint" : "pairing.wifi.outerSpace",
            )}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            {...LITERAL_INPUT}
            ref={passwordRef}
            label={t("pairing.wifi.password")}
            hint={t("pairing.wifi.passwordHint")}
            enterKeyHint="go"
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SaveButton label={t("pairing.wifi.send")} />
      </form.AppForm>
      <Notice icon={Lock} message={t("pairing.wifi.privacy")} />
      <TextButton label={t("pairing.guide.alreadyOnWifi")} onPress={() => flow.pairManually(target)} />
    </>
  );
}
