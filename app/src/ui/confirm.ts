import { create } from "zustand";
import { t } from "../text/i18n";
import type { Tone } from "./theme";

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The colour of the confirming button. Red by default. */
  tone?: Tone;
}

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ confirmation: OpenConfirmation | null }>(() => ({ confirmation: null }));

/** Resolves to `false` if the user cancels, or if another confirmation replaces this one. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmStore.setState({ confirmation: { ...confirmation, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmStore.setState({ confirmation: null });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
  });
}
