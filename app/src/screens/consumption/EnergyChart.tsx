import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
// The package's index would bundle every kind of chart.
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { SECTION_COUNT, type ChartModel } from "./chart-model";

const PLOT_HEIGHT = 180;
/** The room that LineChart leaves above its top rule. */
const PLOT_TOP = 10;
const PLOT_INSET = 12;
const AXIS_WIDTH = 36;
const LABEL = { width: 48, height: 20 };

// On a phone, LineChart mirrors itself for right-to-left. In a browser it needs a left-to-right parent, mirrored whole.
// The axis labels are drawn outside it, so that they are never mirrored.
const mirrorProps = Platform.select({ web: { dir: "ltr", style: { transform: [{ scaleX: -1 }] } } });

/** Time runs from right to left. */
export function EnergyChart({ model }: { model: ChartModel }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t("energy.chartLabel", { title: model.title })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > AXIS_WIDTH && <Plot key={width} model={model} width={width - AXIS_WIDTH} />}
    </View>
  );
}

function Plot({ model, width }: { model: ChartModel; width: number }): ReactElement {
  const slotWidth = (width - 2 * PLOT_INSET) / (model.slots.length - 1);
  const data = model.slots.map(({ value }, index) =>
    index === model.highestIndex ? { value, dataPointRadius: 5, dataPointColor: colors.bright } : { value },
  );
  return (
    <>
      <View style={[styles.plot, { width }]}>
        <View {...mirrorProps}>
          <LineChart
            data={data}
            interpolateMissingValues={false}
            width={width}
            height={PLOT_HEIGHT}
            spacing={slotWidth}
            initialSpacing={PLOT_INSET}
            endSpacing={0}
            disableScroll
            maxValue={model.axisMaximum}
            noOfSections={SECTION_COUNT}
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={PLOT_TOP}
            xAxisColor={colors.border}
            rulesType="solid"
            rulesColor={colors.divider}
            color={colors.accent}
            thickness={2}
            dataPointsColor={colors.accent}
            dataPointsRadius={2.5}
          />
        </View>
      </View>
      {model.axisLabels.map((label, index) => (
        <AxisLabel
          key={label}
          text={label}
          position={{
            start: 0,
            width: AXIS_WIDTH,
            top: PLOT_TOP + PLOT_HEIGHT * (1 - index / SECTION_COUNT) - LABEL.height / 2,
          }}
        />
      ))}
      {model.slots.map(
        ({ label }, index) =>
          label !== undefined && (
            <AxisLabel
              key={index}
              text={label}
              position={{
                start: AXIS_WIDTH + PLOT_INSET + index * slotWidth - LABEL.width / 2,
                width: LABEL.width,
                bottom: 0,
              }}
            />
          ),
      )}
    </>
  );
}

function AxisLabel({ text, position }: { text: string; position: ViewStyle }): ReactElement {
  return (
    <View style={[styles.label, position]}>
      <Text variant="caption" color={colors.textSecondary} isCentered allowFontScaling={false} style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_TOP + PLOT_HEIGHT + spacing.sm + LABEL.height },
  plot: { position: "absolute", top: 0, start: AXIS_WIDTH, pointerEvents: "none" },
  label: { position: "absolute" },
  labelText: { fontSize: 12, lineHeight: LABEL.height },
});
