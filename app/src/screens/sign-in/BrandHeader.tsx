import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { Logo } from "../../ui/Logo";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";

const LOGO_SIZE = 88;
const GLOW_SIZE = 180;
/** A window taller than this has room to centre the sign-in form. */
const FULL_FORM_HEIGHT = 860;

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  // From the window, not the content, so that fields stay still when a message or a provider appears.
  const marginTop = Math.max(0, (useWindowDimensions().height - FULL_FORM_HEIGHT) / 2);
  return (
    <View style={[styles.header, { marginTop }]}>
      <View aria-hidden style={styles.mark}>
        <Svg width={GLOW_SIZE} height={GLOW_SIZE} style={styles.glow}>
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
              <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.1} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="50%" cy="50%" r="50%" fill="url(#glow)" />
        </Svg>
        <Logo size={LOGO_SIZE} />
      </View>
      <Text variant="title" role="heading" color={colors.bright} isCentered style={styles.name}>
        {t("common.appName")}
      </Text>
      <Text color={colors.textSecondary} isCentered>
        {t("account.tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: (GLOW_SIZE - LOGO_SIZE) / 2, paddingBottom: spacing.md },
  mark: { alignItems: "center", justifyContent: "center" },
  glow: { position: "absolute" },
  name: { fontSize: 40, lineHeight: 64 },
});
