import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "./Button";
import type { IconComponent } from "./icons";
import { useIsTextOversized } from "./metrics";
import { Text } from "./Text";
import { colors, radii, sizes, spacing } from "./theme";

interface EmptyStateProps {
  icon: IconComponent;
  iconColor?: string;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon: Icon,
  iconColor = colors.accent,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const isTextOversized = useIsTextOversized();
  return (
    <View style={[styles.container, isTextOversized && styles.fullWidth]}>
      {!isTextOversized && (
        <View style={styles.emblem}>
          <Icon color={iconColor} size={40} strokeWidth={1.6} />
        </View>
      )}
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button tone="success" {...action} icon={isTextOversized ? undefined : action.icon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 340,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: sizes.touchTarget,
  },
  fullWidth: { paddingHorizontal: 0 },
  emblem: {
    alignSelf: "center",
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { marginTop: spacing.lg },
});
