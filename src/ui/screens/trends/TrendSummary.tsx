import { StyleSheet } from "react-native";

import { describeGaps, describeOtherUnits, describeThresholds, formatStatistics } from "../../../app/trends/trendTexts";
import { Card } from "../../components/Card";
import { LabeledValue } from "../../components/LabeledValue";
import { Subtitle } from "../../components/Subtitle";
import { SPACING } from "../../theme/metrics";
import type { ChartData } from "./ChartData";

/** The figures of a trend, and in words what the chart shows only by shape or color. */
export function TrendSummary({ channel, trend, summary, thresholds, now }: ChartData) {
  const { low, average, high } = formatStatistics(channel, summary);
  const notes = [
    summary.unit !== channel.unit && "The bars are in the unit that this input had at the time.",
    describeOtherUnits(trend),
    describeGaps(trend, now),
    describeThresholds(thresholds, summary.unit),
  ]
    .filter(Boolean)
    .join("\n");
  return (
    <>
      <Card style={styles.figures}>
        <LabeledValue label="Low" value={low} unit={summary.unit} />
        <LabeledValue label="Average" value={average} unit={summary.unit} />
        <LabeledValue label="High" value={high} unit={summary.unit} />
      </Card>
      {notes !== "" && <Subtitle>{notes}</Subtitle>}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});
