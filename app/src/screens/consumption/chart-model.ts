import { formatWatts, type EnergyRange, type EnergyReport, type Weekday } from "@qabas/contract";
import { formatDate, formatKilowattHours } from "../../text/format";
import { t } from "../../text/i18n";
import { formatClockTime } from "../../text/schedule-text";

export const SECTION_COUNT = 4;

type Period = EnergyReport["periods"][number];

export interface ChartModel {
  title: string;
  unit: "W" | "kWh";
  /** One per period. `value` is absent in a gap, and `label` between the labelled periods. */
  slots: { value: number | undefined; label: string | undefined }[];
  highestIndex: number;
  highestText: string;
  hasGap: boolean;
  axisMaximum: number;
  /** From zero upward. */
  axisLabels: string[];
}

/** The smallest round step of which `SECTION_COUNT` reach `highestValue`. */
function findAxisStep(highestValue: number, minimumStep: number): number {
  const exactStep = Math.max(highestValue / SECTION_COUNT, minimumStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return magnitude * ([1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].find((factor) => factor * magnitude >= exactStep) ?? 10);
}

function getPeriodLabel({ periodStart, utcOffsetMinutes }: Period, range: EnergyRange): string | undefined {
  const localTime = new Date(Date.parse(periodStart) + utcOffsetMinutes * 60_000);
  switch (range) {
    case "day":
      return localTime.getUTCHours() % 6 === 0 ? formatClockTime(periodStart, utcOffsetMinutes) : undefined;
    case "week":
      return t(`energy.shortWeekdays.${localTime.getUTCDay() as Weekday}`);
    case "month":
      return [1, 5, 10, 15, 20, 25, 30].includes(localTime.getUTCDate()) ? String(localTime.getUTCDate()) : undefined;
  }
}

export function formatPeriodDate({ periodStart, utcOffsetMinutes }: Period): string {
  return formatDate(periodStart, periodStart, utcOffsetMinutes);
}

/** Hours are drawn as average watts, so that the running hour does not dip; days as energy. `null` without points. */
export function createChartModel({ periods, points }: EnergyReport, range: EnergyRange): ChartModel | null {
  const isHourly = range === "day";
  const values = periods.map(({ periodStart }) => {
    const point = points.find((candidate) => candidate.periodStart === periodStart);
    return point && (isHourly ? point.avgW : point.energyWh / 1000);
  });
  const highestValue = Math.max(...values.map((value) => value ?? 0));
  const highestIndex = values.indexOf(highestValue);
  const highestPeriod = periods[highestIndex];
  if (!highestPeriod) return null;

  const axisStep = findAxisStep(highestValue, isHourly ? 1 : 0.01);
  const lineCount = values.filter((value, index) => value !== undefined && values[index - 1] === undefined).length;
  return {
    title: t(isHourly ? "energy.hourlyChart.title" : "energy.dailyChart.title"),
    unit: isHourly ? "W" : "kWh",
    slots: periods.map((period, index) => ({ value: values[index], label: getPeriodLabel(period, range) })),
    highestIndex,
    highestText: isHourly
      ? t("energy.hourlyChart.highest", {
          period: formatClockTime(highestPeriod.periodStart, highestPeriod.utcOffsetMinutes),
          value: formatWatts(highestValue),
        })
      : t("energy.dailyChart.highest", {
          period: formatPeriodDate(highestPeriod),
          value: formatKilowattHours(Math.max(...points.map((point) => point.energyWh))),
        }),
    hasGap: lineCount > 1,
    axisMaximum: axisStep * SECTION_COUNT,
    axisLabels: Array.from({ length: SECTION_COUNT + 1 }, (_, index) => String(Number((index * axisStep).toFixed(3)))),
  };
}
