import type { OutletState } from "@qabas/contract";
import Minus from "lucide-react-native/icons/minus";
import Power from "lucide-react-native/icons/power";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useRelativeWidth } from "./metrics";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { colors, radii, spacing, tones } from "./theme";

const KNOB_SIZE = 34;
/** As tall as a row of two lines, so the rows below do not move when a pending command adds its line. */
const TARGET_HEIGHT = 70;
/** Below this width the state is written under the track, which leaves the row to the outlet's name. */
const NARROW_WINDOW_WIDTH = 350;

interface OutletToggleProps {
  name: string;
  /** The confirmed state. A press never moves the knob by itself. */
  state: OutletState;
  isPending: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function OutletToggle({ name, state, isPending, isDisabled, onPress }: OutletToggleProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useRelativeWidth() < NARROW_WINDOW_WIDTH;
  const isUnknown = state === "unknown";
  const Icon = isUnknown ? Minus : Power;
  return (
    <Pressable
      role="switch"
      // A switch has no third value, and an unknown outlet must not be spoken as merely off.
      aria-label={isUnknown ? `${name}، ${t("common.state.unknown")}` : name}
      aria-checked={state === "on"}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.target, isNarrow && styles.narrowTarget]}
    >
      {({ pressed }) => (
        <>
          <Text variant="caption" color={isDisabled ? colors.textSecondary : colors.text}>
            {isUnknown ? t("strip.outlet.unknown") : t(`common.state.${state}`)}
          </Text>
          <View style={[styles.track, trackStyles[state], isDisabled && styles.disabled]}>
            <View style={[styles.knob, pressed && styles.pressedKnob]}>
              {isPending ? <Spinner color={colors.onAccent} /> : <Icon color={colors.onAccent} size={18} />}
            </View>
          </View>
        </>
      )}
    </Pressable>
  );
}

const trackStyles = StyleSheet.create({
  on: { alignItems: "flex-end", backgroundColor: tones.on.face, borderTopColor: tones.on.edge },
  off: { alignItems: "flex-start", backgroundColor: tones.off.face, borderTopColor: tones.off.edge },
  unknown: { alignItems: "center", backgroundColor: colors.inputBackground, borderTopColor: colors.inputBackground },
});

const styles = StyleSheet.create({
  target: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: TARGET_HEIGHT },
  narrowTarget: {
    flexDirection: "column-reverse",
    justifyContent: "center",
    gap: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  track: {
    width: 2 * KNOB_SIZE + spacing.xs,
    padding: spacing.xs,
    paddingTop: 2,
    borderTopWidth: 2,
    borderRadius: radii.md,
  },
  disabled: { opacity: 0.45 },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.bright,
  },
  pressedKnob: { transform: [{ scale: 0.88 }] },
});
