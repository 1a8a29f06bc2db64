import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsStacked } from "./metrics";
import { spacing } from "./theme";

/** Gives each child an equal share of one row, or with large text a row of its own. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsStacked()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  cell: { flex: 1 },
  stack: { gap: spacing.sm },
});
