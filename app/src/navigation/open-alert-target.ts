import { navigationRef, openTab } from "./routes";

/** Opens what a tapped notification is about: its strip, or the history if it covers several strips. */
export function openAlertTarget(stripId: string | null): void {
  if (!navigationRef.isReady()) {
    // The tap launched the app.
    const removeListener = navigationRef.addListener("ready", () => {
      removeListener();
      openAlertTarget(stripId);
    });
  } else if (stripId === null) {
    openTab("Alerts");
  } else {
    navigationRef.navigate("AlertsTab", { screen: "StripDetail", params: { stripId }, initial: false });
  }
}
