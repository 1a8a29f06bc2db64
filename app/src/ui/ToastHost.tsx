import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit } from "./font-scale";
import { Toast } from "./gluestack";
import { IconButton } from "./IconButton";
import { columnStyles } from "./metrics";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { colors, radii, sizes, spacing, tones } from "./theme";
import { dismissToast, useToastStore, type ShownToast } from "./toast";
import { useAlertAnnouncement } from "./use-alert-announcement";

const KINDS = {
  info: { icon: Info, color: colors.onAccent, durationMs: 6000 },
  success: { icon: CircleCheck, color: tones.success.edge, durationMs: 3000 },
  error: { icon: CircleAlert, color: tones.danger.edge, durationMs: 10_000 },
};

export function ToastHost(): ReactElement {
  const { toasts, inset } = useToastStore();
  const marginBottom = useSafeAreaInsets().bottom + sizes.tabBar + inset + spacing.md;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={spacing.md - marginBottom} style={styles.host}>
      <View style={[columnStyles.readable, styles.stack, { marginBottom }]}>
        <FontScaleLimit>
          {toasts.map((toast) => (
            <ToastCard key={toast.id} {...toast} />
          ))}
        </FontScaleLimit>
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastCard({ id, message, kind = "info", icon, action }: ShownToast): ReactElement {
  const { t } = useTranslation();
  const { color, durationMs } = KINDS[kind];
  const Icon = icon ?? KINDS[kind].icon;

  useAlertAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs]);

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Toast role="alert" testID="toast" style={styles.toast}>
      <View style={styles.row}>
        <Icon color={color} size={sizes.icon} />
        <Text color={colors.onAccent} style={styles.message}>
          {message}
        </Text>
        <IconButton label={t("common.dismiss")} icon={X} color={colors.border} onPress={() => dismissToast(id)} />
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton label={action.label} color={tones.primary.edge} onPress={runAction} />
        </View>
      )}
    </Toast>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, justifyContent: "flex-end", pointerEvents: "box-none" },
  stack: { gap: spacing.sm, pointerEvents: "box-none" },
  toast: { borderRadius: radii.md, backgroundColor: colors.text, boxShadow: `0 4px 16px ${colors.backdrop}` },
  row: { flexDirection: "row", alignItems: "center", paddingStart: spacing.md },
  message: { flex: 1, paddingStart: spacing.md, paddingVertical: spacing.md },
  action: { alignSelf: "flex-start", marginStart: sizes.icon + spacing.lg, marginTop: -spacing.lg },
});
