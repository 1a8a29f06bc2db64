import "./absolute-fill-polyfill";
import AwesomeButton from "@rcaferati/react-native-awesome-button";
import { memo, type ReactElement, type ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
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
const KEY_MOTION = { animationDuration: 0 };

// The library stretches with `width: "100%"` inside a parent that has no width, which browsers resolve to zero.
const stretchStyle = Platform.select<object>({ web: { display: "grid", gridTemplateColumns: "100%" } });

/** The library only draws the key: it would call `onPress` three frames after the tap, and has no setting for that. */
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
          <KeyShape faceColor={pressed ? tone.pressed : tone.face} edgeColor={tone.edge} height={height} />
          <View style={[styles.face, props.contentStyle]}>{props.children}</View>
        </View>
      )}
    </Pressable>
  );
}

const KeyShape = memo(function KeyShape(props: { faceColor: string; edgeColor: string; height: number }): ReactElement {
  return (
    <View aria-hidden>
      <AwesomeButton
        disabled
        dangerouslySetPressableProps={{ role: "none", style: stretchStyle }}
        stretch
        height={props.height}
        animateSize={false}
        buttonStyle={KEY_MOTION}
        raiseLevel={sizes.keyEdge}
        borderRadius={radii.md}
        paddingHorizontal={0}
        backgroundColor={props.faceColor}
        backgroundDarker={props.edgeColor}
        backgroundShadow="transparent"
      >
        {/* Without a child, the library draws a loading placeholder. */}
        <View />
      </AwesomeButton>
    </View>
  );
});

const styles = StyleSheet.create({
  target: { borderRadius: radii.md, outlineOffset: 2, overflow: "hidden" },
  key: { pointerEvents: "none" },
  pressedKey: { transform: [{ translateY: sizes.keyEdge }] },
  face: {
    position: "absolute",
    top: 0,
    bottom: sizes.keyEdge,
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
});
