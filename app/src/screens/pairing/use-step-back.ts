import { usePreventRemove } from "@react-navigation/native";
import { useAppNavigation } from "../../navigation/routes";
import type { PairingFlow, PairingStep } from "../../state/pairing-flow";
import { t } from "../../text/i18n";
import { requestConfirmation } from "../../ui/confirm";

/** The header's key and Android's button dispatch GO_BACK, and the iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

function getPreviousStep(step: PairingStep, firstStep: PairingStep): PairingStep {
  if (step.name === "connecting" || (step.name === "failed" && !step.isManual)) {
    return { name: "wifi", target: step.target };
  }
  if (step.name !== "wifi") return firstStep;
  const hasGuide = firstStep.name === "guide" || step.target.protocol !== "qabas";
  return hasGuide ? { name: "guide", target: step.target } : { name: "identify", serial: step.target.serial };
}

function confirmLeaving(): Promise<boolean> {
  return requestConfirmation({
    title: t("pairing.naming.leaveTitle"),
    message: t("pairing.naming.leaveMessage"),
    confirmLabel: t("pairing.naming.leave"),
  });
}

/** Makes "back" return to the previous step, and asks before a connected strip is left unclaimed. */
export function useStepBack({ step, showStep }: PairingFlow, firstStep: PairingStep): void {
  const navigation = useAppNavigation();
  const isFinished = step.name === "found" && step.stripId !== undefined;
  usePreventRemove(step.name !== firstStep.name && !isFinished, async ({ data: { action } }) => {
    if (step.name === "found") {
      // A saved strip replaces this screen with Strip Detail.
      if (action.type === "REPLACE" || (await confirmLeaving())) navigation.dispatch(action);
    } else if (BACK_ACTION_TYPES.includes(action.type)) {
      showStep(getPreviousStep(step, firstStep));
    } else {
      navigation.dispatch(action);
    }
  });
}
