import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks the text of a `role="alert"` element on iOS and Android. Browsers do so unasked, and ignore this call. */
export function useAlertAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
