import { create } from "zustand";

export const useHomeStore = create<{ foldedSectionIds: string[] }>(() => ({ foldedSectionIds: [] }));

export function toggleSection(sectionId: string): void {
  useHomeStore.setState(({ foldedSectionIds }) => ({
    foldedSectionIds: foldedSectionIds.includes(sectionId)
      ? foldedSectionIds.filter((id) => id !== sectionId)
      : [...foldedSectionIds, sectionId],
  }));
}
