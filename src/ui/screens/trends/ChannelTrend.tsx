import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useChannelRules } from "../../../app/channels/useChannelRules";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import { findInterval } from "../../../app/trends/buildTrend";
import { listThresholds } from "../../../app/trends/thresholds";
import { useTrend } from "../../../app/trends/useTrend";
import { Card } from "../../components/Card";
import { RaisedButton } from "../../components/RaisedButton";
import { ScrollContainer } from "../../components/ScrollContainer";
import type { DeviceTabProps } from "../../navigation/routes";
import { StaleDataBanner } from "../StaleDataBanner";
import { ChartPlaceholder } from "./ChartPlaceholder";
import { PeriodStepper } from "./PeriodStepper";
import { CurrentValueReadout, IntervalReadout } from "./readouts";
import { TrendChart } from "./TrendChart";
import { TrendControls, type TrendControlsProps } from "./TrendControls";
import { TrendSummary } from "./TrendSummary";

export function ChannelTrend(props: TrendControlsProps) {
  const { device, channel, selection, onChange } = props;
  const navigation = useNavigation<DeviceTabProps<"Trends">["navigation"]>();
  const now = useCurrentTime();
  const trendQuery = useTrend(channel.id, selection.period, useIsFocused());
  const rules = useChannelRules(device.id, channel.id);
  const trend = trendQuery.data;
  const inspectedInterval = trend && findInterval(trend, selection.inspectedTime);
  // A threshold is in the channel's current unit.
  const thresholds = trend?.summary?.unit === channel.unit ? listThresholds(rules) : [];
  const chartData = trend?.summary && { channel, trend, summary: trend.summary, thresholds, now };
  const inspectTime = (inspectedTime: number | undefined): void => onChange({ inspectedTime });

  return (
    <ScrollContainer onRefresh={trendQuery.refetch}>
      <StaleDataBanner query={trendQuery} />
      <TrendControls {...props} />
      <Card style={styles.card}>
        {inspectedInterval ? (
          <IntervalReadout
            channel={channel}
            interval={inspectedInterval}
            now={now}
            onClose={() => inspectTime(undefined)}
          />
        ) : (
          <CurrentValueReadout channel={channel} lastSeen={device.lastSeen} hasBars={Boolean(chartData)} now={now} />
        )}
        {chartData ? (
          <TrendChart
            {...chartData}
            inspectedInterval={inspectedInterval}
            onInspect={inspectTime}
            onScrubChange={(isScrubbing) => navigation.setOptions({ swipeEnabled: !isScrubbing })}
          />
        ) : (
          <ChartPlaceholder query={trendQuery} hasConnected={device.lastSeen !== null} />
        )}
        <PeriodStepper
          period={selection.period}
          now={now}
          onChange={(period) => onChange({ period, inspectedTime: undefined })}
        />
      </Card>
      {chartData && <TrendSummary {...chartData} />}
      {!device.isShared && (
        <RaisedButton
          label="Export records"
          icon="download"
          variant="secondary"
          onPress={() => navigation.navigate("Export", { deviceId: device.id })}
        />
      )}
    </ScrollContainer>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});
