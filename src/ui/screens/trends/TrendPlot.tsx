import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Trend, TrendInterval } from "../../../app/trends/buildTrend";
import { exceedsThreshold, type Threshold } from "../../../app/trends/thresholds";
import { getTimeFraction } from "../../../app/trends/timeAxis";
import type { TimeSpan } from "../../../app/trends/trendWindows";
import { getValueFraction, type ValueAxis } from "../../../app/trends/valueAxis";
import { useTheme } from "../../theme/useTheme";
import { convertToPercent, PLOT_HEIGHT } from "./chartLayout";

const MIN_BAR_HEIGHT = 4;
const DASH_INDEXES = Array.from({ length: 40 }, (_, index) => index);

interface TrendPlotProps {
  readonly trend: Trend;
  readonly axis: ValueAxis;
  readonly thresholds: readonly Threshold[];
  readonly inspectedInterval: TrendInterval | undefined;
}

export function TrendPlot({ trend, axis, thresholds, inspectedInterval }: TrendPlotProps) {
  const { colors } = useTheme();
  const thresholdFractions = thresholds
    .map(({ value }) => getValueFraction(axis, value))
    .filter((fraction) => fraction >= 0 && fraction <= 1);

  function getSpanStyle({ startTime, endTime }: TimeSpan): ViewStyle {
    return {
      left: convertToPercent(getTimeFraction(trend.window, startTime)),
      right: convertToPercent(1 - getTimeFraction(trend.window, endTime)),
    };
  }

  function renderBar({ statistics }: TrendInterval) {
    if (!statistics) return null;
    // The axis does not apply to another unit, so a mark below the plot only shows that readings exist.
    if (statistics.unit !== trend.summary?.unit) {
      return <View style={[styles.bar, styles.otherUnitMark, { backgroundColor: colors.muted }]} />;
    }
    const bottom = getValueFraction(axis, statistics.minimum) * PLOT_HEIGHT;
    const top = getValueFraction(axis, statistics.maximum) * PLOT_HEIGHT;
    const height = Math.max(MIN_BAR_HEIGHT, top - bottom);
    const backgroundColor = exceedsThreshold(statistics, thresholds) ? colors.chartDanger : colors.chart;
    return <View style={[styles.bar, { bottom: (bottom + top - height) / 2, height, backgroundColor }]} />;
  }

  return (
    <View style={styles.plot}>
      {trend.gaps.map((gap) => (
        <View key={gap.startTime} style={[styles.gap, getSpanStyle(gap), { backgroundColor: colors.pressed }]} />
      ))}
      {axis.labels.map((label) => (
        <View key={label} style={[styles.gridLine, { backgroundColor: colors.border }]} />
      ))}
      <View style={[StyleSheet.absoluteFill, styles.intervals]}>
        {trend.intervals.map((interval) => (
          <View key={interval.startTime} style={styles.interval}>
            {interval === inspectedInterval && <View style={[styles.cursor, { backgroundColor: colors.text }]} />}
            {renderBar(interval)}
          </View>
        ))}
      </View>
      {thresholdFractions.map((fraction, index) => (
        <ThresholdLine key={index} fraction={fraction} />
      ))}
    </View>
  );
}

// iOS draws a dashed border only if all four sides have one.
function ThresholdLine({ fraction }: { readonly fraction: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.thresholdLine, { bottom: fraction * (PLOT_HEIGHT - 1) }]}>
      {DASH_INDEXES.map((index) => (
        <View key={index} style={[styles.dash, { backgroundColor: colors.danger }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, justifyContent: "space-between" },
  gap: { position: "absolute", top: 0, bottom: 0, opacity: 0.6 },
  gridLine: { height: 1 },
  intervals: { flexDirection: "row" },
  interval: { flex: 1, alignItems: "center" },
  cursor: { flex: 1, width: 1.5, marginVertical: -4 },
  bar: { position: "absolute", left: "15%", right: "15%", borderRadius: 2 },
  otherUnitMark: { bottom: -6, height: MIN_BAR_HEIGHT },
  thresholdLine: { position: "absolute", left: 0, right: 0, flexDirection: "row", justifyContent: "space-between" },
  dash: { width: "1.4%", height: 1 },
});
