import type { PlatformProvider } from "@qabas/contract";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { radii } from "../../ui/theme";
import { AppleMark, GoogleMark } from "./ProviderMarks";

const PROVIDER_MARKS = { apple: AppleMark, google: GoogleMark };

interface ProviderButtonProps {
  provider: PlatformProvider;
  isBusy: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, isBusy, onPress }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  // The system's button meets Apple's rules for the look of this control.
  if (provider === "apple" && Platform.OS === "ios") {
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.WHITE}
        cornerRadius={radii.md}
        onPress={onPress}
        style={[styles.systemButton, isBusy && styles.busy]}
      />
    );
  }
  return (
    <Button
      label={t(`account.platform.${provider}`)}
      icon={PROVIDER_MARKS[provider]}
      tone="surface"
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ systemButton: { height: 50 }, busy: { opacity: 0.5 } });
