import type { UseQueryResult } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../app/errors/errorMessages";
import { Icon } from "../../components/Icon";
import { RaisedButton } from "../../components/RaisedButton";
import { SkeletonBlock } from "../../components/SkeletonBlock";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";
import { CHART_HEIGHT, PLOT_HEIGHT, PLOT_MARGIN_TOP } from "./chartLayout";

interface ChartPlaceholderProps {
  readonly query: UseQueryResult;
  readonly hasConnected: boolean;
}

/** The loading, error and empty states. Each has the chart's height, so that the buttons below stay in position. */
export function ChartPlaceholder({ query, hasConnected }: ChartPlaceholderProps) {
  if (query.isPending) {
    return (
      <View accessible role="progressbar" aria-busy aria-label="Loading the chart" style={styles.skeleton}>
        <SkeletonBlock height={PLOT_HEIGHT} />
        <SkeletonBlock height={10} />
      </View>
    );
  }
  const isFailed = query.isLoadingError;
  const emptyMessage = hasConnected
    ? "Try a longer range, or step to another time."
    : "Readings are recorded once the device connects.";
  return (
    <View style={styles.message}>
      <Icon name={isFailed ? "error" : "bar_chart"} size={40} tone={isFailed ? "warning" : "accent"} />
      <ThemedText role="heading" variant="name" align="center">
        {isFailed ? "Couldn’t load the chart" : "No readings in this period"}
      </ThemedText>
      <ThemedText variant="note" tone="secondary" align="center">
        {isFailed ? getErrorMessage(query.error) : emptyMessage}
      </ThemedText>
      {isFailed && <RaisedButton label="Retry" icon="refresh" compact onPress={() => void query.refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: CHART_HEIGHT, gap: SPACING.gap, paddingTop: PLOT_MARGIN_TOP },
  message: {
    minHeight: CHART_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    paddingVertical: SPACING.gap,
  },
});
