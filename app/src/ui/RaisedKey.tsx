import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radii, sizes, tones, type Tone } from "./theme";

export interface RaisedKeyProps {
  /** The name that a screen reader speaks. */
  label: string;
  tone: Tone;
  /** Includes the edge under the face. */
  height: number;
  /** Without it, the key fills its parent's width. */
  width?: number;
  role?: "button" | "switch" | "checkbox" | "radio";
  isChecked?: boolean | "mixed";
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A face above a darker edge. A press moves both down, which pushes the edge out of the key's bounds. */
export function RaisedKey({ role = "button", width, height, ...props }: RaisedKeyProps): ReactElement {
  const tone = tones[props.tone];
  return (
    <Pressable
      role={role}
      aria-label={props.label}
      aria-checked={props.isChecked}
      aria-busy={props.isBusy}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.target, { width: width ?? "100%", height }]}
      testID={props.testID}
    >
      {({ pressed }) => (
        <View style={[styles.key, pressed && styles.pressedKey]}>
          <View style={[styles.edge, { backgroundColor: tone.edge }]} />
          <View style={[styles.face, { backgroundColor: pressed ? tone.pressed : tone.face }, props.contentStyle]}>
            {props.children}
          </View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.md, outlineOffset: 2, overflow: "hidden" },
  key: { flex: 1, pointerEvents: "none" },
  pressedKey: { transform: [{ translateY: sizes.keyEdge }] },
  edge: { position: "absolute", top: sizes.keyEdge, bottom: 0, width: "100%", borderRadius: radii.md },
  face: {
    position: "absolute",
    top: 0,
    bottom: sizes.keyEdge,
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
