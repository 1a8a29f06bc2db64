import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PairingStep } from "../../state/pairing-flow";
import { FontScaleLimit } from "../../ui/font-scale";
import { Text } from "../../ui/Text";
import { colors, radii, spacing, tones } from "../../ui/theme";

const STEP_KEYS = ["strip", "network", "name"] as const;

const STEP_INDEXES = {
  identify: 0,
  guide: 0,
  wifi: 1,
  connecting: 1,
  manual: 1,
  failed: 1,
  found: 2,
} as const satisfies Record<PairingStep["name"], number>;

export function StepIndicator({ stepName }: { stepName: PairingStep["name"] }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STEP_INDEXES[stepName];
  const label = t("pairing.stepOf", { step: currentIndex + 1, name: t(`pairing.steps.${STEP_KEYS[currentIndex]}`) });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STEP_KEYS.map((key, index) => (
        <View key={key} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <FontScaleLimit>
            <Text variant="caption" color={index === currentIndex ? colors.accent : colors.textSecondary}>
              {t(`pairing.steps.${key}`)}
            </Text>
          </FontScaleLimit>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  reachedBar: { backgroundColor: tones.on.face },
});
