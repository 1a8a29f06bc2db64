import { createContext } from "react";

interface SheetControls {
  /** While `true`, the sheet asks before it closes. */
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

/** `null` outside a Sheet. */
export const SheetContext = createContext<SheetControls | null>(null);
