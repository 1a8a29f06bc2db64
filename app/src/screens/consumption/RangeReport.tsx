import { formatWatts, type EnergyQuery, type EnergyReport } from "@qabas/contract";
import { useFocusEffect } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useEnergyReport } from "../../state/energy-store";
import type { StripDetails } from "../../state/strips-store";
import { formatKilowattHours, joinDetails } from "../../text/format";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { LoadPlaceholder } from "../../ui/LoadPlaceholder";
import { listContentStyles } from "../../ui/metrics";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { TimeZoneNotice } from "../schedules/TimeZoneNotice";
import { createChartModel, formatPeriodDate } from "./chart-model";
import { EnergyChart } from "./EnergyChart";

const REFRESH_INTERVAL_MS = 10_000;

interface RangeReportProps {
  strip: StripDetails;
  query: EnergyQuery;
}

export function RangeReport(props: RangeReportProps): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[listContentStyles.readable, styles.content]}>
      <ReportContent {...props} />
    </ScrollView>
  );
}

function ReportContent({ strip, query }: RangeReportProps): ReactElement {
  const { t } = useTranslation();
  const { data: report, error, reload } = useEnergyReport(strip.id, query);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(reload, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [reload]),
  );

  if (!report) return <LoadPlaceholder error={error} onRetry={reload} count={2} height={180} />;
  const chartModel = createChartModel(report, query.range);
  if (!chartModel)
    return <EmptyState icon={ChartLine} title={t("energy.empty.title")} message={t("energy.empty.message")} />;
  return (
    <>
      <Totals report={report} />
      <Card>
        <View>
          <Text variant="label">{`${chartModel.title} (${chartModel.unit})`}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {chartModel.highestText}
          </Text>
        </View>
        <EnergyChart model={chartModel} />
        {chartModel.hasGap && (
          <Text variant="caption" color={colors.textSecondary}>
            {t("energy.gapHint")}
          </Text>
        )}
      </Card>
      {!strip.metersOutlets && <Notice message={t("strip.wholeStripMeter")} />}
      <TimeZoneNotice strip={strip} />
    </>
  );
}

function Totals({ report }: { report: EnergyReport }): ReactElement {
  const { t } = useTranslation();
  const dates = report.periods.map(formatPeriodDate);
  const [first = "", last = ""] = [dates[0], dates.at(-1)];
  const powerFigures = [
    { id: "average", watts: report.avgW },
    { id: "peak", watts: report.peakW },
  ] as const;
  return (
    <Card>
      <View accessible testID="energy-total">
        <Text variant="caption" color={colors.textSecondary}>
          {joinDetails(t("energy.total"), first === last ? first : t("energy.dateRange", { first, last }))}
        </Text>
        <Text variant="title" color={colors.accent} style={styles.total}>
          {formatKilowattHours(report.energyWh)}
        </Text>
      </View>
      <View style={styles.figures}>
        {powerFigures.map(({ id, watts }) => (
          <View key={id} accessible testID={`energy-${id}`} style={styles.figure}>
            <Text variant="caption" color={colors.textSecondary}>
              {t(`energy.${id}`)}
            </Text>
            <Text variant="heading">{formatWatts(watts)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  total: { fontSize: 32, lineHeight: 44 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  figure: { flexGrow: 1, minWidth: "45%" },
});
