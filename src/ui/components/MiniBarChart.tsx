import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "../theme/useTheme";

const MIN_BAR_HEIGHT = 6;
const MIN_TREND_BAR_COUNT = 2;

export interface ChartBar {
  readonly minimum: number;
  readonly maximum: number;
  readonly danger?: boolean;
}

interface MiniBarChartProps {
  /** Oldest first. An interval with no data is null. */
  readonly bars: readonly (ChartBar | null)[];
  readonly height?: number;
  readonly muted?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/**
 * Each solid bar spans its interval's minimum to maximum, over a faint column down to the baseline. An interval with
 * no data has a mark on the baseline, so that the first bars of a new device read as the start of a chart.
 */
export function MiniBarChart({ bars, height = 24, muted = false, style }: MiniBarChartProps) {
  const { colors } = useTheme();
  const values = bars.flatMap((bar) => (bar ? [bar.minimum, bar.maximum] : []));
  const lowestValue = Math.min(...values);
  const valueRange = Math.max(...values) - lowestValue;

  function getOffset(value: number): number {
    return valueRange > 0 ? ((value - lowestValue) / valueRange) * (height - MIN_BAR_HEIGHT) : 0;
  }

  function renderBar({ minimum, maximum, danger }: ChartBar) {
    const activeColor = danger ? colors.chartDanger : colors.chart;
    const backgroundColor = muted ? colors.muted : activeColor;
    const bottom = getOffset(minimum);
    const top = getOffset(maximum) + MIN_BAR_HEIGHT;
    return (
      <>
        <View style={[styles.bar, styles.column, { backgroundColor, height: top }]} />
        <View style={[styles.bar, { backgroundColor, bottom, height: top - bottom }]} />
      </>
    );
  }

  return (
    <View aria-hidden style={[styles.chart, { height }, style]}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.interval}>
          {bar ? renderBar(bar) : <View style={[styles.bar, styles.emptyMark, { backgroundColor: colors.border }]} />}
        </View>
      ))}
    </View>
  );
}

export function hasTrend(bars: MiniBarChartProps["bars"]): boolean {
  return bars.filter(Boolean).length >= MIN_TREND_BAR_COUNT;
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 2 },
  interval: { flex: 1 },
  bar: { position: "absolute", left: 0, right: 0, borderRadius: 2 },
  emptyMark: { bottom: 0, height: 2 },
  column: { bottom: 0, opacity: 0.55 },
});
