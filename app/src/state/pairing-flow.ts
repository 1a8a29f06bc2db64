import { TIMINGS, type Pairing } from "@qabas/contract";
import { useEffect, useRef, useState } from "react";
import { hasErrorCode } from "../api/client";
import type { FoundStrip, PairingTarget, PendingPairing, SetupStage } from "../services/pairing-service";
import { PairingError } from "../services/pairing/pairing-error";
import type { WifiDetails } from "../services/pairing/wifi-details";
import { getServices } from "../services/services";

export type PairingStep =
  | { name: "identify"; serial?: string }
  | { name: "guide"; target: PairingTarget }
  | { name: "wifi"; target: PairingTarget }
  /** `deadline` is the phone's time at which the `waiting` stage ends. */
  | { name: "connecting"; target: PairingTarget; stage: SetupStage | "waiting"; deadline?: number }
  /** `pairing` is `null` until the server has issued the login. */
  | { name: "manual"; target: PairingTarget; supportsTls: boolean; pairing: Pairing | null }
  /** `pairingId` is set when the strip has the details, so that it can still connect. */
  | { name: "failed"; target: PairingTarget; isManual: boolean; error: unknown; pairingId?: string }
  | ({ name: "found"; target: PairingTarget; isManual: boolean } & FoundStrip);

export type StepNamed<Name extends PairingStep["name"]> = Extract<PairingStep, { name: Name }>;

export interface PairingFlow {
  step: PairingStep;
  canJoinHotspot: boolean;
  /** Cancels the attempt in progress, as every other action does. */
  showStep(step: PairingStep): void;
  pairOverHotspot(target: PairingTarget, wifi: WifiDetails): void;
  pairManually(target: PairingTarget, supportsTls?: boolean): void;
  extendWait(target: PairingTarget, pairingId: string): void;
}

interface Attempt {
  signal: AbortSignal;
  /** Does nothing once the attempt is cancelled. */
  setStep: (step: PairingStep) => void;
}

/** Converts the server's refusals that end a pairing. Returns `null` for any other error. */
export function toPairingError(error: unknown): PairingError | null {
  if (error instanceof PairingError) return error;
  if (hasErrorCode(error, "serial_claimed")) return new PairingError("serialClaimed");
  if (hasErrorCode(error, "strip_not_found")) return new PairingError("expired");
  return null;
}

async function waitForConnection(attempt: Attempt, target: PairingTarget, pending: PendingPairing): Promise<void> {
  attempt.setStep({ name: "connecting", target, stage: "waiting", deadline: pending.deadline });
  try {
    const found = await getServices().pairing.waitForStrip(pending, attempt.signal);
    attempt.setStep({ name: "found", target, isManual: false, ...found });
  } catch (error) {
    attempt.setStep({ name: "failed", target, error, isManual: false, pairingId: pending.pairingId });
  }
}

async function runHotspotPairing(attempt: Attempt, target: PairingTarget, wifi: WifiDetails): Promise<void> {
  const { setUpStrip } = getServices().pairing;
  if (!setUpStrip) return runManualPairing(attempt, target, true);
  const onStage = (stage: SetupStage): void => attempt.setStep({ name: "connecting", target, stage });
  onStage("joiningHotspot");
  try {
    await waitForConnection(attempt, target, await setUpStrip(target, wifi, { signal: attempt.signal, onStage }));
  } catch (error) {
    attempt.setStep({ name: "failed", target, error, isManual: false });
  }
}

async function runManualPairing(attempt: Attempt, target: PairingTarget, supportsTls: boolean): Promise<void> {
  const service = getServices().pairing;
  attempt.setStep({ name: "manual", target, supportsTls, pairing: null });
  try {
    const pairing = await service.createManualPairing(target, supportsTls);
    attempt.setStep({ name: "manual", target, supportsTls, pairing });
    // Typing takes longer than 90 s, so only the pairing's expiry on the server ends this wait.
    const found = await service.waitForStrip({ pairingId: pairing.id, deadline: Infinity }, attempt.signal);
    attempt.setStep({ name: "found", target, isManual: true, ...found });
  } catch (error) {
    attempt.setStep({ name: "failed", target, error, isManual: true });
  }
}

/** The steps of Add Strip. Unmounting cancels the attempt in progress. */
export function usePairingFlow(initialStep: PairingStep): PairingFlow {
  const [step, setStep] = useState(initialStep);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startAttempt(): Attempt {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    return {
      signal,
      setStep(nextStep) {
        if (!signal.aborted) setStep(nextStep);
      },
    };
  }

  return {
    step,
    canJoinHotspot: getServices().pairing.setUpStrip !== null,
    showStep: (nextStep) => startAttempt().setStep(nextStep),
    pairOverHotspot: (target, wifi) => void runHotspotPairing(startAttempt(), target, wifi),
    pairManually: (target, supportsTls = true) => void runManualPairing(startAttempt(), target, supportsTls),
    extendWait(target, pairingId) {
      const deadline = Date.now() + TIMINGS.pairingSearchTimeoutMs;
      void waitForConnection(startAttempt(), target, { pairingId, deadline });
    },
  };
}
