import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Fills its parent. While inert, as under a sheet or off screen, screen readers and the Tab key skip it. */
export function Layer({ isInert, children }: { isInert: boolean; children: ReactNode }): ReactElement {
  const webProps = { inert: isInert };
  return (
    <View aria-hidden={isInert} {...webProps} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
