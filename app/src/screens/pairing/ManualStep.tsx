import type { Pairing } from "@qabas/contract";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DetailList } from "../../editors/strip/DetailList";
import { SwitchRow } from "../../editors/components/SwitchRow";
import { parseGatewayAddress } from "../../services/pairing/gateway-address";
import { createTasmotaConsoleCommand } from "../../services/pairing/tasmota-setup";
import { useCapabilities } from "../../state/capabilities-store";
import type { PairingFlow, StepNamed } from "../../state/pairing-flow";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { SectionHeading } from "../../ui/SectionHeading";
import { Shimmer } from "../../ui/Shimmer";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { colors } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { getGatewayFields } from "./gateway-fields";
import { RemainingTime } from "./RemainingTime";

/** Shows the gateway settings that the owner enters on the strip's own page. */
export function ManualStep({ flow, step }: { flow: PairingFlow; step: StepNamed<"manual"> }): ReactElement {
  const { t } = useTranslation();
  const hasPlainGateway = useCapabilities()?.plainGateway;
  const { target, supportsTls, pairing } = step;
  if (!pairing) return <Shimmer />;

  async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text);
    showToast({
      kind: isCopied ? "success" : "error",
      message: t(isCopied ? "pairing.manual.copied" : "pairing.manual.copyFailed"),
    });
  }

  const { gateway } = pairing;
  const isTasmota = target.protocol === "tasmota";
  const hasTlsChoice = isTasmota && hasPlainGateway && (!supportsTls || parseGatewayAddress(gateway).usesTls);
  const details = Object.entries(getGatewayFields(target.protocol, gateway)).map(([label, value]) => {
    if (typeof value === "boolean")
      return { label, value: t(value ? "pairing.manual.enabled" : "pairing.manual.disabled") };
    const copyLabel = t("pairing.manual.copy", { field: label });
    const trailing = <IconButton label={copyLabel} icon={Copy} color={colors.link} onPress={() => copyText(value)} />;
    return { label, value, trailing };
  });
  return (
    <>
      <SectionHeading title={t("pairing.manual.title")} />
      {hasTlsChoice && (
        <SwitchRow
          label={t("pairing.manual.withoutTls")}
          hint={t("pairing.manual.withoutTlsHint")}
          value={!supportsTls}
          onChange={(lacksTls) => flow.pairManually(target, !lacksTls)}
        />
      )}
      {isTasmota && (
        <>
          <Text>{t("pairing.manual.consoleCommand")}</Text>
          <Button
            label={t("pairing.manual.copyCommand")}
            icon={Copy}
            onPress={() => copyText(createTasmotaConsoleCommand(gateway))}
          />
        </>
      )}
      <Text>{t(`pairing.manual.instructions.${target.protocol}`)}</Text>
      <DetailList details={details} />
    </>
  );
}

export function ManualStepFooter({ pairing }: { pairing: Pairing }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow title={t("pairing.progress.waiting")} trailing={<Spinner />}>
      <RemainingTime serverDeadlineMs={Date.parse(pairing.expiresAt)} />
    </ListRow>
  );
}
