import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  type DeviceMeasurement,
  formatCardStatus,
  formatMeasurement,
  getDeviceMeasurements,
} from "../../../app/devices/deviceCardTexts";
import { NO_READING_TEXT } from "../../../app/format/channelValues";
import { formatCount } from "../../../app/format/numbers";
import type { DeviceSummary } from "../../../protocol/api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { type ChartBar, hasTrend, MiniBarChart } from "../../components/MiniBarChart";
import { OnlineStatus } from "../../components/OnlineStatus";
import { Subtitle } from "../../components/Subtitle";
import { ThemedText } from "../../components/ThemedText";
import { ValueWithUnit } from "../../components/ValueWithUnit";
import { SPACING } from "../../theme/metrics";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { joinLabelParts } from "../joinLabelParts";

const NEVER_CONNECTED_HINT = "Power the module and set up its connection to see readings.";

export interface DeviceCardProps {
  readonly device: DeviceSummary;
  readonly isFresh: boolean;
  readonly now: number;
  /** The temperature of the last 24 hours. */
  readonly bars?: readonly (ChartBar | null)[];
  readonly onOpen: (deviceId: string) => void;
}

export const DeviceCard = memo(function DeviceCard({ device, isFresh, now, bars, onOpen }: DeviceCardProps) {
  const isLargeText = useIsLargeText();
  const isLive = isFresh && device.online;
  const status = formatCardStatus(device, isFresh, now);
  const alarmText = device.activeAlarmCount > 0 && formatCount(device.activeAlarmCount, "alarm");
  const badge = alarmText && <Badge label={alarmText} />;
  const measurements = device.lastSeen === null ? null : getDeviceMeasurements(device);
  const spokenDetails = measurements?.map((measurement) => `${measurement.label} ${formatMeasurement(measurement)}`);

  return (
    <Card
      aria-label={joinLabelParts([device.name, alarmText, status, ...(spokenDetails ?? [NEVER_CONNECTED_HINT])])}
      onPress={() => onOpen(device.id)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <ThemedText variant="name" tone={device.online ? "default" : "secondary"}>
            {device.name}
          </ThemedText>
          <OnlineStatus online={isLive} label={status} />
          {isLargeText && <View style={styles.stackedBadge}>{badge}</View>}
        </View>
        {!isLargeText && badge}
        <Icon name="chevron_right" tone="secondary" />
      </View>
      {measurements ? (
        <View style={styles.measurements}>
          {measurements.map((measurement) => (
            <MeasurementValue key={measurement.label} {...measurement} isLive={isLive} />
          ))}
          {bars && hasTrend(bars) && <MiniBarChart bars={bars} height={28} muted={!isLive} style={styles.chart} />}
        </View>
      ) : (
        <ThemedText variant="note">{NEVER_CONNECTED_HINT}</ThemedText>
      )}
    </Card>
  );
});

function MeasurementValue({
  label,
  numberText,
  unit,
  inAlarm,
  isLive,
}: DeviceMeasurement & { readonly isLive: boolean }) {
  if (numberText === null) {
    return (
      <View>
        <Subtitle>{label}</Subtitle>
        <ThemedText variant="label" tone={isLive ? "warning" : "secondary"}>
          {NO_READING_TEXT}
        </ThemedText>
      </View>
    );
  }
  const liveTone = inAlarm ? "danger" : "default";
  return <ValueWithUnit value={numberText} unit={unit} tone={isLive ? liveTone : "secondary"} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingBottom: SPACING.gap },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  titles: { flex: 1 },
  stackedBadge: { alignSelf: "flex-start" },
  measurements: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.gap },
  chart: { flexGrow: 1, flexBasis: 56, maxWidth: 104, marginLeft: "auto", gap: 1 },
});
