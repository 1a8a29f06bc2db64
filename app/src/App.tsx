import "./text/i18n";
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useLayoutEffect, type ReactElement } from "react";
import { OutletEditSheet } from "./editors/OutletEditSheet";
import { navigationRef } from "./navigation/routes";
import { SignedOutStack } from "./navigation/SignedOutStack";
import { Tabs } from "./navigation/Tabs";
import { RunResultSheet } from "./screens/runs/RunResultSheet";
import { setServices, type AppServices } from "./services/services";
import { startPush } from "./state/push";
import { restoreSession, useSessionStore } from "./state/session-store";
import { startSync } from "./state/sync";
import { AppFrame } from "./ui/AppFrame";
import { answerConfirmation } from "./ui/confirm";
import { colors, fonts } from "./ui/theme";
import { dismissAllToasts } from "./ui/toast";

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = { [fonts.regular]: IBMPlexSansArabic_400Regular, [fonts.bold]: IBMPlexSansArabic_600SemiBold };

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.surface, text: colors.text },
};

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const status = useSessionStore((session) => session.status);
  const isReady = (areFontsLoaded || fontError !== null) && status !== "restoring";

  useLayoutEffect(() => {
    setServices(services);
    void restoreSession();
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationContainer ref={navigationRef} direction="rtl" theme={navigationTheme} documentTitle={{ enabled: false }}>
      <AppFrame>{status === "signedIn" ? <SignedInApp /> : <SignedOutStack />}</AppFrame>
    </NavigationContainer>
  );
}

/** Toasts and dialogs hold an account's names, which the next user of the phone must not see. */
function dismissOverlays(): void {
  dismissAllToasts();
  answerConfirmation(false);
}

function SignedInApp(): ReactElement {
  useEffect(() => startSync(), []);
  useEffect(() => startPush(), []);
  useEffect(() => dismissOverlays, []);
  return (
    <>
      <Tabs />
      <OutletEditSheet />
      <RunResultSheet />
    </>
  );
}
