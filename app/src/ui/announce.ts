import { AccessibilityInfo } from "react-native";

/** Makes the screen reader speak `message`, without showing it. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
