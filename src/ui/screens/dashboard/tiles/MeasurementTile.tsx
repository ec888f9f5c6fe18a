import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { FirstLineIcon } from "../../../components/FirstLineIcon";
import { type ChartBar, hasTrend, MiniBarChart } from "../../../components/MiniBarChart";
import { Subtitle } from "../../../components/Subtitle";
import { ThemedText } from "../../../components/ThemedText";
import { ValueWithUnit } from "../../../components/ValueWithUnit";
import { CHANNEL_ICONS } from "../../../editors/alarmRules/channelIcons";
import { formatValueParts } from "../../../editors/channels/formatValueParts";
import type { RootNavigation } from "../../../navigation/routes";
import { SPACING } from "../../../theme/metrics";
import { TEXT_STYLES } from "../../../theme/typography";
import type { ChannelTileProps } from "./ChannelTileProps";
import { EDIT_ICON_INSET, InputCard } from "./InputCard";
import { getValueTone } from "./textAppearance";

/** How much fits beside the pencil at full size, in digit widths. A character of the unit is half as wide. */
const MAX_FULL_SIZE_WIDTH = 6;
const CHART_HEIGHT = 22;

interface MeasurementTileProps extends ChannelTileProps {
  /** The last 24 hours. */
  readonly bars?: readonly (ChartBar | null)[];
}

export const MeasurementTile = memo(function MeasurementTile({ bars, ...tileProps }: MeasurementTileProps) {
  const navigation = useNavigation<RootNavigation>();
  const { channel, availability } = tileProps;

  function openTrend(): void {
    navigation.navigate("Device", { deviceId: channel.deviceId, screen: "Trends", params: { channelId: channel.id } });
  }

  return (
    <InputCard {...tileProps} accessibilityHint="Opens its trend" editButtonBottom={32} onPress={openTrend}>
      <View style={styles.title}>
        {channel.state.inAlarm ? (
          <FirstLineIcon textVariant="caption" name="warning" size={18} tone="danger" />
        ) : (
          <FirstLineIcon textVariant="caption" name={CHANNEL_ICONS[channel.kind]} size={18} tone="secondary" />
        )}
        <ThemedText variant="caption" tone="secondary" style={styles.name}>
          {channel.name}
        </ThemedText>
      </View>
      <View style={styles.value}>
        <MeasuredValue {...tileProps} />
      </View>
      <View style={styles.chart}>
        {bars && !hasTrend(bars) ? (
          <Subtitle>No trend yet</Subtitle>
        ) : (
          <MiniBarChart bars={bars ?? []} height={CHART_HEIGHT} muted={availability !== "live"} />
        )}
      </View>
    </InputCard>
  );
});

function MeasuredValue(props: ChannelTileProps) {
  const { value, unit = "" } = formatValueParts(props.channel);
  const isLong = value.length + unit.length / 2 > MAX_FULL_SIZE_WIDTH;
  return <ValueWithUnit compact={isLong} value={value} unit={unit} tone={getValueTone(props)} />;
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexDirection: "row", gap: SPACING.tiny },
  name: { flex: 1 },
  value: {
    minHeight: TEXT_STYLES.value.lineHeight,
    justifyContent: "center",
    marginRight: EDIT_ICON_INSET,
    marginBottom: SPACING.tiny,
  },
  chart: { minHeight: CHART_HEIGHT, justifyContent: "flex-end" },
});
