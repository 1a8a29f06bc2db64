import { create } from "zustand";

export const useHomeStore = create<{ collapsedSectionIds: string[] }>(() => ({ collapsedSectionIds: [] }));

export function toggleSection(sectionId: string): void {
  useHomeStore.setState(({ collapsedSectionIds }) => ({
    collapsedSectionIds: collapsedSectionIds.includes(sectionId)
      ? collapsedSectionIds.filter((id) => id !== sectionId)
      : [...collapsedSectionIds, sectionId],
  }));
}
