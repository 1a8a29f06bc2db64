import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { IconComponent } from "./icons";
import { LineIcon } from "./LineIcon";
import { useIsTextOversized } from "./metrics";
import { Subtitle } from "./Subtitle";
import { Text } from "./Text";
import { colors, radii, sizes, spacing } from "./theme";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  iconColor?: string;
  titleColor?: string;
  /** A control or value at the row's end, outside the pressable area. Without it, a pressable row ends in a chevron. */
  trailing?: ReactNode;
  /** Makes a pressable row a radio button, which has no chevron. */
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  iconColor = colors.textSecondary,
  trailing,
  isSelected,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  // Very large text leaves room for one thing beside it: the control, or else the icon.
  const isTextOversized = useIsTextOversized();
  const content = (
    <>
      {Icon && !isTextOversized && <Icon color={iconColor} size={sizes.icon} />}
      {Icon && isTextOversized && !trailing && (
        <LineIcon icon={Icon} color={iconColor} size={sizes.icon} variant="label" />
      )}
      <View style={styles.texts}>
        <Text variant="label" color={props.titleColor}>
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
        {props.children}
      </View>
    </>
  );
  return (
    <View style={styles.row} testID={props.testID}>
      {onPress ? (
        <Pressable
          role={isRadio ? "radio" : "button"}
          aria-checked={isSelected}
          aria-label={props.accessibilityLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
          {!trailing && !isRadio && !isTextOversized && <ChevronLeft color={colors.textSecondary} size={18} />}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", borderRadius: radii.md, backgroundColor: colors.surface },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1 },
  trailing: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingEnd: spacing.md },
});
