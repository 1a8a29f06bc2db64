import { create } from "zustand";
import type { IconComponent } from "./icons";

const MAXIMUM_TOAST_COUNT = 3;

interface ToastOptions {
  message: string;
  kind?: "info" | "success" | "error";
  /** Replaces the icon of `kind`. */
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export interface ShownToast extends ToastOptions {
  id: number;
}

export const useToastStore = create<{ toasts: ShownToast[]; inset: number }>(() => ({ toasts: [], inset: 0 }));

/** Raises toasts by `inset`, the height of whatever is docked above the tab bar. */
export function setToastInset(inset: number): void {
  useToastStore.setState({ inset });
}

let nextId = 0;

/** Replaces any toast with the same message, and returns the id that `dismissToast` takes. */
export function showToast(options: ToastOptions): number {
  const id = nextId++;
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ message }) => message !== options.message), { ...options, id }].slice(
      -MAXIMUM_TOAST_COUNT,
    ),
  }));
  return id;
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}
