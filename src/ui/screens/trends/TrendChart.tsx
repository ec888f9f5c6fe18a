import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getRecordedDecimalCount } from "../../../app/format/recordedValues";
import type { TrendInterval } from "../../../app/trends/buildTrend";
import { describeStatistics, formatTimeSpan, formatWindow } from "../../../app/trends/trendTexts";
import { buildValueAxis } from "../../../app/trends/valueAxis";
import { useLayoutSize } from "../../components/useLayoutSize";
import { SPACING } from "../../theme/metrics";
import { TimeAxisLabels, ValueAxisLabels } from "./axisLabels";
import type { ChartData } from "./ChartData";
import { PLOT_MARGIN_TOP } from "./chartLayout";
import { TrendPlot } from "./TrendPlot";

const SCRUB_DELAY_MS = 200;
const MAX_TAP_DISTANCE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface TrendChartProps extends ChartData {
  readonly inspectedInterval: TrendInterval | undefined;
  readonly onInspect: (time: number) => void;
  readonly onScrubChange: (isScrubbing: boolean) => void;
}

export function TrendChart({
  channel,
  trend,
  summary,
  thresholds,
  now,
  inspectedInterval,
  onInspect,
  onScrubChange,
}: TrendChartProps) {
  const [size, handleLayout] = useLayoutSize();
  const { intervals, window } = trend;
  const decimalCount = getRecordedDecimalCount(channel, summary.maximum, summary.unit);
  const axis = buildValueAxis(
    summary,
    thresholds.map(({ value }) => value),
    decimalCount,
  );
  const inspectedText =
    inspectedInterval &&
    `${formatTimeSpan(inspectedInterval, now, "to")}: ${describeStatistics(channel, inspectedInterval.statistics)}`;

  function inspectIndex(index: number): void {
    const interval = intervals[Math.min(intervals.length - 1, Math.max(0, index))];
    if (interval && interval !== inspectedInterval) onInspect((interval.startTime + interval.endTime) / 2);
  }

  function inspectPosition({ x }: { readonly x: number }): void {
    if (size) inspectIndex(Math.floor((x / size.width) * intervals.length));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const index = inspectedInterval ? intervals.indexOf(inspectedInterval) : intervals.length;
    inspectIndex(actionName === "increment" ? index + 1 : index - 1);
  }

  // A drag that starts without a hold belongs to the tab swipe or to the scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("trend-scrub")
      .runOnJS(true)
      .activateAfterLongPress(SCRUB_DELAY_MS)
      .onStart((event) => {
        onScrubChange(true);
        inspectPosition(event);
      })
      .onUpdate(inspectPosition)
      .onEnd(() => onScrubChange(false)),
    Gesture.Tap().withTestId("trend-tap").runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(inspectPosition),
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`Chart of ${channel.name}. ${formatWindow(window, now)}: ${describeStatistics(channel, summary)}`}
      aria-valuetext={inspectedText ?? "No time selected"}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.chart}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="trend-plot" collapsable={false} onLayout={handleLayout} style={styles.plotColumn}>
          <TrendPlot trend={trend} axis={axis} thresholds={thresholds} inspectedInterval={inspectedInterval} />
          <TimeAxisLabels window={window} now={now} plotWidth={size?.width ?? 0} />
        </View>
      </GestureDetector>
      <ValueAxisLabels axis={axis} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACING.small, marginTop: PLOT_MARGIN_TOP },
  plotColumn: { flex: 1 },
});
