import { isolateName, type Strip } from "@qabas/contract";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePairingFlow, type PairingStep } from "../../state/pairing-flow";
import { useAppNavigation, useRouteParams } from "../../navigation/routes";
import type { PairingTarget } from "../../services/pairing-service";
import type { WifiDetails } from "../../services/pairing/wifi-details";
import { useStripDetails, type StripDetails } from "../../state/strips-store";
import { Screen } from "../../ui/Screen";
import { showToast } from "../../ui/toast";
import { MissingStripScreen } from "../strip/MissingStripScreen";
import { FailureStep } from "./FailureStep";
import { GuideStep } from "./GuideStep";
import { IdentifyStep } from "./IdentifyStep";
import { ManualStep, ManualStepFooter } from "./ManualStep";
import { NamingStep } from "./NamingStep";
import { ProgressStep } from "./ProgressStep";
import { StepIndicator } from "./StepIndicator";
import { useStepBack } from "./use-step-back";
import { WifiStep } from "./WifiStep";

/** With the route's `stripId`, it changes that strip's Wi-Fi, and skips the first and last steps. */
export function AddStripScreen(): ReactElement {
  const { stripId } = useRouteParams<"AddStrip">();
  const ownStrip = useStripDetails(stripId ?? "");
  return stripId && !ownStrip ? <MissingStripScreen /> : <PairingSteps ownStrip={ownStrip} />;
}

function PairingSteps({ ownStrip }: { ownStrip: StripDetails | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isChangingWifi = ownStrip !== undefined;
  const firstStep: PairingStep = ownStrip
    ? { name: "guide", target: { protocol: ownStrip.protocol, serial: ownStrip.serial } }
    : { name: "identify" };
  const flow = usePairingFlow(firstStep);
  const { step } = flow;
  // Both are reused for the next strip, and exist only while this screen is open.
  const [wifi, setWifi] = useState<WifiDetails>({ ssid: "", password: "" });
  const [previousStrip, setPreviousStrip] = useState<Strip | null>(null);
  useStepBack(flow, firstStep);

  const reconnectedStripId = step.name === "found" ? step.stripId : undefined;
  useEffect(() => {
    if (reconnectedStripId === undefined) return;
    showToast({ kind: "success", message: t("pairing.reconnected") });
    if (isChangingWifi) navigation.goBack();
    else navigation.replace("StripDetail", { stripId: reconnectedStripId });
  }, [reconnectedStripId, isChangingWifi, navigation, t]);

  function selectTarget(target: PairingTarget): void {
    if (flow.canJoinHotspot) flow.showStep({ name: target.protocol === "qabas" ? "wifi" : "guide", target });
    else flow.pairManually(target);
  }

  function addAnother(strip: Strip): void {
    showToast({ kind: "success", message: t("pairing.naming.added", { name: isolateName(strip.name) }) });
    setPreviousStrip(strip);
    flow.showStep({ name: "identify" });
  }

  function renderStep(): ReactElement | null {
    switch (step.name) {
      case "identify":
        return <IdentifyStep serial={step.serial} onSelect={selectTarget} />;
      case "guide":
        return <GuideStep flow={flow} target={step.target} />;
      case "wifi":
        return <WifiStep flow={flow} target={step.target} wifi={wifi} onLeave={setWifi} />;
      case "connecting":
        return <ProgressStep step={step} onCancel={navigation.goBack} />;
      case "manual":
        return <ManualStep flow={flow} step={step} />;
      case "failed":
        return <FailureStep flow={flow} failure={step} wifi={wifi} firstStep={firstStep} />;
      case "found":
        return step.stripId ? null : (
          <NamingStep flow={flow} step={step} previousStrip={previousStrip} onAddAnother={addAnother} />
        );
    }
  }

  return (
    <Screen
      // Each step opens scrolled to its top.
      key={step.name}
      title={t(ownStrip ? "pairing.changeWifiTitle" : "pairing.title")}
      subtitle={ownStrip && isolateName(ownStrip.name)}
      footer={step.name === "manual" && step.pairing && <ManualStepFooter pairing={step.pairing} />}
    >
      {!isChangingWifi && <StepIndicator stepName={step.name} />}
      {renderStep()}
    </Screen>
  );
}
