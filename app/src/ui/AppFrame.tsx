import { createConfig } from "@gluestack-style/react";
import { PortalProvider } from "@gorhom/portal";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useConfirmStore } from "./confirm";
import { ConfirmHost } from "./ConfirmHost";
import { FontScaleProvider } from "./font-scale";
import { GluestackUIProvider } from "./gluestack";
import { Layer } from "./Layer";
import { useIsSheetOpen } from "./Sheet";
import { colors } from "./theme";
import { ToastHost } from "./ToastHost";

// gluestack supplies behaviour only; every style comes from theme.ts.
const gluestackConfig = createConfig({ aliases: {}, tokens: {} });

// react-native-web resolves `start` and `end` from the nearest `dir`. Phones take their direction from the app config.
const webDirection = { dir: "rtl" };

/** Keeps `children` clear of the status bar and the keyboard, and stacks sheets, toasts and the dialog above them. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <View {...webDirection} style={styles.page}>
        <StatusBar style="light" />
        <SafeAreaProvider>
          <FontScaleProvider>
            <GluestackUIProvider config={gluestackConfig} colorMode="dark">
              <Layers>{children}</Layers>
              <ToastHost />
              <ConfirmHost />
            </GluestackUIProvider>
          </FontScaleProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

/**
 * Screen readers skip whatever a sheet or the dialog covers. This state stays below the view with `dir`, since in a
 * browser each render of that view renders every view under it.
 */
function Layers({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useIsSheetOpen();
  const isDialogOpen = useConfirmStore((state) => state.confirmation !== null);
  return (
    <Layer isInert={isDialogOpen}>
      <PortalProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView edges={["top", "left", "right"]} style={styles.fill}>
            <Layer isInert={isSheetOpen}>{children}</Layer>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </PortalProvider>
    </Layer>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page }, fill: { flex: 1 } });
