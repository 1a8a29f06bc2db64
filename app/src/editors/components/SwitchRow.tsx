import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { IconComponent } from "../../ui/icons";
import { ListRow } from "../../ui/ListRow";
import { colors, radii, sizes, tones } from "../../ui/theme";
import { useFieldContext } from "./form-context";

interface SwitchProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

interface SwitchRowProps extends SwitchProps {
  hint?: string;
  icon?: IconComponent;
}

/** A setting's switch: round and blue, so that it is never taken for an outlet's toggle. */
export function Switch({ label, value, isDisabled, onChange }: SwitchProps): ReactElement {
  return (
    <SwitchTarget label={label} value={value} isDisabled={isDisabled} onChange={onChange}>
      <SwitchTrack value={value} />
    </SwitchTarget>
  );
}

/** A row that acts as one switch. */
export function SwitchRow({ icon, ...props }: SwitchRowProps): ReactElement {
  return (
    <SwitchTarget {...props}>
      <ListRow title={props.label} subtitle={props.hint} icon={icon} trailing={<SwitchTrack value={props.value} />} />
    </SwitchTarget>
  );
}

export function SwitchField(props: Omit<SwitchRowProps, "value" | "onChange">): ReactElement {
  const field = useFieldContext<boolean>();
  return <SwitchRow value={field.state.value} onChange={field.handleChange} {...props} />;
}

function SwitchTarget({
  label,
  hint,
  value,
  isDisabled,
  onChange,
  children,
}: SwitchRowProps & { children: ReactElement }): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.target, (pressed || isDisabled) && styles.dimmed]}
    >
      {children}
    </Pressable>
  );
}

function SwitchTrack({ value }: { value: boolean }): ReactElement {
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb}>{value && <Check color={tones.primary.edge} size={14} strokeWidth={3} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center", borderRadius: radii.md },
  dimmed: { opacity: 0.6 },
  track: { width: 50, padding: 3, alignItems: "flex-start", borderRadius: radii.pill, backgroundColor: tones.off.face },
  checkedTrack: { alignItems: "flex-end", backgroundColor: tones.primary.face },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.bright,
  },
});
