import { isolateName } from "@qabas/contract";
import ZapOff from "lucide-react-native/icons/zap-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { getOutletChoices } from "../../editors/schedule/choices";
import { useRouteParams } from "../../navigation/routes";
import { useStripDetails, type StripDetails } from "../../state/strips-store";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { FontScaleLimit } from "../../ui/font-scale";
import { Screen } from "../../ui/Screen";
import { colors, sizes, spacing } from "../../ui/theme";
import { MissingStripScreen } from "../strip/MissingStripScreen";
import { RangeTabs } from "./RangeTabs";

export function ConsumptionScreen(): ReactElement {
  const { t } = useTranslation();
  const strip = useStripDetails(useRouteParams<"Consumption">().stripId);
  if (!strip) return <MissingStripScreen />;
  return (
    <Screen title={t("energy.title")} subtitle={isolateName(strip.name)} isScrollable={!strip.supportsMetering}>
      {strip.supportsMetering ? (
        <MeteredConsumption strip={strip} />
      ) : (
        <EmptyState
          icon={ZapOff}
          iconColor={colors.textSecondary}
          title={t("errors.not_supported")}
          message={t("energy.notSupportedHint")}
        />
      )}
    </Screen>
  );
}

function MeteredConsumption({ strip }: { strip: StripDetails }): ReactElement {
  const { t } = useTranslation();
  const [outletIndex, setOutletIndex] = useState<number | null>(null);
  const sources = [{ value: null, label: t("energy.wholeStrip") }, ...getOutletChoices(strip)];
  return (
    <View style={styles.column}>
      {strip.metersOutlets && (
        <View role="radiogroup" aria-label={t("energy.source")}>
          <ScrollView horizontal contentContainerStyle={styles.sources}>
            <FontScaleLimit>
              {sources.map(({ value, label }) => (
                <Chip
                  key={String(value)}
                  role="radio"
                  label={label}
                  isSelected={value === outletIndex}
                  onPress={() => setOutletIndex(value)}
                />
              ))}
            </FontScaleLimit>
          </ScrollView>
        </View>
      )}
      <RangeTabs strip={strip} outletIndex={outletIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
  sources: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
