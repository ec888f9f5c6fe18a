import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { appendUnit } from "../../../app/format/numbers";
import { formatDateTime } from "../../../app/format/times";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { TrendInterval } from "../../../app/trends/buildTrend";
import { formatStatistics, formatTimeSpan } from "../../../app/trends/trendTexts";
import type { Channel } from "../../../protocol/api/types";
import { IconButton } from "../../components/IconButton";
import { Subtitle } from "../../components/Subtitle";
import { ValueWithUnit } from "../../components/ValueWithUnit";
import { formatValueParts } from "../../editors/channels/formatValueParts";
import { SPACING } from "../../theme/metrics";

const BLANK_LINE = "\u00a0";

interface CurrentValueReadoutProps {
  readonly channel: Channel;
  readonly lastSeen: string | null;
  readonly hasBars: boolean;
  readonly now: number;
}

export function CurrentValueReadout({ channel, lastSeen, hasBars, now }: CurrentValueReadoutProps) {
  const isLive = useDeviceConnection(channel.deviceId).canControl;
  const { value, inAlarm } = channel.state;
  const liveCaption = inAlarm ? "Now · in alarm" : "Now";
  const staleCaption = lastSeen === null ? "Never connected" : `Last known · ${formatDateTime(lastSeen, now)}`;
  const liveTone = inAlarm ? "danger" : "default";
  return (
    <Readout
      caption={isLive ? liveCaption : staleCaption}
      detail={hasBars ? "Tap a bar, or hold and slide" : BLANK_LINE}
    >
      <ValueWithUnit {...formatValueParts(channel)} tone={isLive && value !== null ? liveTone : "secondary"} />
    </Readout>
  );
}

interface IntervalReadoutProps {
  readonly channel: Channel;
  readonly interval: TrendInterval;
  readonly now: number;
  readonly onClose: () => void;
}

export function IntervalReadout({ channel, interval, now, onClose }: IntervalReadoutProps) {
  const texts = interval.statistics && formatStatistics(channel, interval.statistics);
  const unit = interval.statistics?.unit ?? "";
  const detail = texts
    ? `Low ${appendUnit(texts.low, unit)} · High ${appendUnit(texts.high, unit)}`
    : "Nothing was recorded";
  return (
    <View style={styles.intervalReadout}>
      <Readout caption={formatTimeSpan(interval, now)} detail={detail}>
        {texts ? (
          <ValueWithUnit value={texts.average} unit={`${unit} average`.trim()} />
        ) : (
          <ValueWithUnit value="No data" tone="secondary" />
        )}
      </Readout>
      <IconButton icon="close" label="Show the current value" tone="secondary" onPress={onClose} style={styles.close} />
    </View>
  );
}

interface ReadoutProps {
  readonly caption: string;
  readonly detail: string;
  readonly children: ReactNode;
}

/** Both readouts have three lines, so that the chart does not move under a finger. */
function Readout({ caption, detail, children }: ReadoutProps) {
  return (
    <View accessible>
      <Subtitle>{caption}</Subtitle>
      {children}
      <Subtitle>{detail}</Subtitle>
    </View>
  );
}

const styles = StyleSheet.create({
  intervalReadout: { paddingRight: SPACING.large },
  close: { position: "absolute", top: -SPACING.card, right: -SPACING.card },
});
