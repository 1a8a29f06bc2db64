import { create } from "zustand";

/** `live`: the socket is up and its snapshot has arrived. `interrupted`: an attempt failed, and more will follow. */
export type ConnectionPhase = "connecting" | "live" | "interrupted";
export type ConnectionStatus = ConnectionPhase | "noNetwork";

interface ConnectionState {
  phase: ConnectionPhase;
  /** False while the phone has no network interface at all, as in airplane mode. */
  hasNetwork: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ phase: "connecting", hasNetwork: true }));

/** Whether the shown states are current. Every control that switches an outlet is disabled otherwise. */
export function isLive(): boolean {
  return useConnectionStore.getState().phase === "live";
}

export function useIsLive(): boolean {
  return useConnectionStore((state) => state.phase === "live");
}

/** A working socket outranks the operating system's opinion of the network. */
export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore((state) => (state.phase === "live" || state.hasNetwork ? state.phase : "noNetwork"));
}
