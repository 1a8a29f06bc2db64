import { useEffect, useEffectEvent } from "react";
import { useConfirmStore } from "./confirm";

/** Takes over the Escape key while the caller is mounted, unless a dialog above it is open. */
export function useBackAction(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== "Escape" || useConfirmStore.getState().confirmation) return;
      // `onBack` may open a dialog, which would close again on this same key press or its release.
      event.stopPropagation();
      window.addEventListener("keyup", (release) => release.stopPropagation(), { capture: true, once: true });
      handleBack();
    }
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, []);
}
