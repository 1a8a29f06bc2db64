import { create } from "zustand";

export interface OutletAddress {
  stripId: string;
  outletIndex: number;
}

export const useOutletEditorStore = create<{ address: OutletAddress | null }>(() => ({ address: null }));

export function openOutletEditor(address: OutletAddress): void {
  useOutletEditorStore.setState({ address });
}

export function closeOutletEditor(): void {
  useOutletEditorStore.setState({ address: null });
}
