import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatChannelNumber, NO_READING_TEXT } from "../../../../app/format/channelValues";
import type { ChannelKind } from "../../../../protocol/api/types";
import { Icon } from "../../../components/Icon";
import { type ChartBar, MiniBarChart } from "../../../components/MiniBarChart";
import { ThemedText } from "../../../components/ThemedText";
import { ValueWithUnit } from "../../../components/ValueWithUnit";
import type { RootNavigation } from "../../../navigation/routes";
import type { IconName } from "../../../theme/icons";
import { SPACING } from "../../../theme/metrics";
import { TEXT_STYLES } from "../../../theme/typography";
import type { ChannelTileProps } from "./ChannelTileProps";
import { getValueTone } from "./getValueTone";
import { EDIT_ICON_INSET, InputCard } from "./InputCard";

const SENSOR_ICONS: Partial<Record<ChannelKind, IconName>> = { temp: "thermostat", hum: "water_drop", ct: "bolt" };

interface MeasurementTileProps extends ChannelTileProps {
  /** The last 24 hours. */
  readonly bars?: readonly (ChartBar | null)[];
}

export const MeasurementTile = memo(function MeasurementTile({ bars = [], ...tileProps }: MeasurementTileProps) {
  const navigation = useNavigation<RootNavigation>();
  const { channel, availability } = tileProps;
  const { value, inAlarm } = channel.state;
  const tone = getValueTone(tileProps);

  function openTrend(): void {
    navigation.navigate("Device", { deviceId: channel.deviceId, screen: "Trends", params: { channelId: channel.id } });
  }

  return (
    <InputCard {...tileProps} accessibilityHint="Opens its trend" onPress={openTrend}>
      <View style={styles.title}>
        {inAlarm ? (
          <Icon name="warning" size={18} tone="danger" />
        ) : (
          <Icon name={SENSOR_ICONS[channel.kind] ?? "speed"} size={18} tone="secondary" />
        )}
        <ThemedText variant="caption" tone="secondary" style={styles.name}>
          {channel.name}
        </ThemedText>
      </View>
      <View style={styles.value}>
        {value === null ? (
          <ThemedText variant="title" tone={tone}>
            {NO_READING_TEXT}
          </ThemedText>
        ) : (
          <ValueWithUnit value={formatChannelNumber(channel, value)} unit={channel.unit} tone={tone} />
        )}
      </View>
      <MiniBarChart bars={bars} height={22} muted={availability !== "live"} />
    </InputCard>
  );
});

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexDirection: "row", gap: SPACING.tiny },
  name: { flex: 1 },
  value: {
    minHeight: TEXT_STYLES.value.lineHeight,
    justifyContent: "center",
    marginRight: EDIT_ICON_INSET,
    marginBottom: SPACING.tiny,
  },
});
