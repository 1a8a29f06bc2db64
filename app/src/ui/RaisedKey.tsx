import "./absolute-fill-polyfill";
import AwesomeButton from "@rcaferati/react-native-awesome-button";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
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

// Colour is state, so it changes in the same frame as the text on it.
const KEY_MOTION = { animationDuration: 0, pressInAnimationDuration: 50 };

// The library stretches with `width: "100%"` inside a parent that has no width, which browsers resolve to zero.
const stretchStyle = Platform.select<object>({ web: { display: "grid", gridTemplateColumns: "100%" } });

export function RaisedKey({ role = "button", width, isDisabled, ...props }: RaisedKeyProps): ReactElement {
  const { face, pressed, edge } = tones[props.tone];
  return (
    <AwesomeButton
      accessibilityLabel={props.label}
      dangerouslySetPressableProps={{
        role,
        "aria-checked": props.isChecked,
        "aria-busy": props.isBusy,
        testID: props.testID,
        style: [styles.target, width === undefined ? stretchStyle : { width }],
      }}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      height={props.height}
      width={width}
      stretch={width === undefined}
      animateSize={false}
      buttonStyle={KEY_MOTION}
      raiseLevel={sizes.keyEdge}
      borderRadius={radii.md}
      paddingHorizontal={0}
      backgroundColor={face}
      backgroundActive={pressed}
      backgroundDarker={edge}
      backgroundShadow="transparent"
      // The library shrinks `children` to their own width; only `extra` can span the face.
      extra={<View style={[styles.face, props.contentStyle]}>{props.children}</View>}
    >
      <View />
    </AwesomeButton>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.md, outlineOffset: 2 },
  face: { position: "absolute", inset: 0, zIndex: 1, alignItems: "center", justifyContent: "center" },
});
