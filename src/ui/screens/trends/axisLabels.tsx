import { StyleSheet, View } from "react-native";

import { buildTimeTicks } from "../../../app/trends/timeAxis";
import { isCurrentWindow, type TrendWindow } from "../../../app/trends/trendWindows";
import type { ValueAxis } from "../../../app/trends/valueAxis";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";
import { AXIS_LABEL_PROPS, PLOT_HEIGHT, TIME_AXIS_HEIGHT } from "./chartLayout";

const VALUE_LABEL_HEIGHT = 22;
const TIME_LABEL_WIDTH = 64;
// The least distance from a label's center to the start of the plot, and to its end while "Now" is shown there.
const START_CLEARANCE = 14;
const NOW_CLEARANCE = 58;

export function ValueAxisLabels({ axis }: { readonly axis: ValueAxis }) {
  return (
    <View style={styles.valueLabels}>
      {axis.labels.map((label) => (
        <View key={label} style={styles.valueLabel}>
          <ThemedText {...AXIS_LABEL_PROPS}>{label}</ThemedText>
        </View>
      ))}
    </View>
  );
}

interface TimeAxisLabelsProps {
  readonly window: TrendWindow;
  readonly now: number;
  readonly plotWidth: number;
}

export function TimeAxisLabels({ window, now, plotWidth }: TimeAxisLabelsProps) {
  const isCurrent = isCurrentWindow(window, now);
  const maxOffset = isCurrent ? plotWidth - NOW_CLEARANCE : plotWidth;
  const ticks = buildTimeTicks(window)
    .map(({ fraction, label }) => ({ offset: fraction * plotWidth, label }))
    .filter(({ offset }) => offset >= START_CLEARANCE && offset <= maxOffset);
  return (
    <View style={styles.timeLabels}>
      {ticks.map(({ offset, label }) => (
        <ThemedText key={offset} {...AXIS_LABEL_PROPS} align="center" style={[styles.timeLabel, { left: offset }]}>
          {label}
        </ThemedText>
      ))}
      {isCurrent && (
        <ThemedText {...AXIS_LABEL_PROPS} style={styles.nowLabel}>
          Now
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabels: {
    height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT,
    marginTop: -VALUE_LABEL_HEIGHT / 2,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  valueLabel: { height: VALUE_LABEL_HEIGHT, justifyContent: "center" },
  timeLabels: { height: TIME_AXIS_HEIGHT },
  timeLabel: { position: "absolute", top: SPACING.small, width: TIME_LABEL_WIDTH, marginLeft: -TIME_LABEL_WIDTH / 2 },
  nowLabel: { position: "absolute", top: SPACING.small, right: 0 },
});
