import type { PlatformProvider } from "@qabas/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { hasErrorCode } from "../../api/api-error";
import { signInWithPlatform, usePlatformProviders } from "../../state/sign-in-actions";
import { describeError } from "../../text/error-text";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { ProviderButton } from "./ProviderButton";

/** Signs in with Apple or Google, creating the account on first use. */
export function PlatformSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const providers = usePlatformProviders();
  const [busyProvider, setBusyProvider] = useState<PlatformProvider | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  if (providers.length === 0) return null;

  async function startSignIn(provider: PlatformProvider): Promise<void> {
    if (busyProvider) return;
    setBusyProvider(provider);
    setFailure(null);
    try {
      await signInWithPlatform(provider);
    } catch (error) {
      setFailure(hasErrorCode(error, "email_taken") ? t("account.platform.emailTaken") : describeError(error));
    }
    setBusyProvider(null);
  }

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color={colors.textSecondary}>
          {t("account.platform.divider")}
        </Text>
        <View style={styles.line} />
      </View>
      {failure !== null && <Notice kind="error" message={failure} />}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isBusy={provider === busyProvider}
          onPress={() => void startSignIn(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
});
