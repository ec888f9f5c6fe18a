import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatChannelNumber, NO_READING_TEXT } from "../../../../app/format/channelValues";
import { Icon } from "../../../components/Icon";
import { type ChartBar, MiniBarChart } from "../../../components/MiniBarChart";
import { ThemedText } from "../../../components/ThemedText";
import { ValueWithUnit } from "../../../components/ValueWithUnit";
import { CHANNEL_ICONS } from "../../../editors/alarmRules/channelIcons";
import type { RootNavigation } from "../../../navigation/routes";
import { SPACING } from "../../../theme/metrics";
import { TEXT_STYLES } from "../../../theme/typography";
import type { ChannelTileProps } from "./ChannelTileProps";
import { EDIT_ICON_INSET, InputCard } from "./InputCard";
import { getValueTone } from "./textAppearance";

/** How much fits beside the pencil at full size, in digit widths. A character of the unit is half as wide. */
const MAX_FULL_SIZE_WIDTH = 6;

interface MeasurementTileProps extends ChannelTileProps {
  /** The last 24 hours. */
  readonly bars?: readonly (ChartBar | null)[];
}

export const MeasurementTile = memo(function MeasurementTile({ bars = [], ...tileProps }: MeasurementTileProps) {
  const navigation = useNavigation<RootNavigation>();
  const { channel, availability } = tileProps;

  function openTrend(): void {
    navigation.navigate("Device", { deviceId: channel.deviceId, screen: "Trends", params: { channelId: channel.id } });
  }

  return (
    <InputCard {...tileProps} accessibilityHint="Opens its trend" editButtonBottom={32} onPress={openTrend}>
      <View style={styles.title}>
        {channel.state.inAlarm ? (
          <Icon name="warning" size={18} tone="danger" />
        ) : (
          <Icon name={CHANNEL_ICONS[channel.kind]} size={18} tone="secondary" />
        )}
        <ThemedText variant="caption" tone="secondary" style={styles.name}>
          {channel.name}
        </ThemedText>
      </View>
      <View style={styles.value}>
        <MeasuredValue {...tileProps} />
      </View>
      <MiniBarChart bars={bars} height={22} muted={availability !== "live"} />
    </InputCard>
  );
});

function MeasuredValue(props: ChannelTileProps) {
  const { channel } = props;
  const tone = getValueTone(props);
  if (channel.state.value === null) return <ValueWithUnit compact value={NO_READING_TEXT} tone={tone} />;

  const numberText = formatChannelNumber(channel, channel.state.value);
  const isLong = numberText.length + channel.unit.length / 2 > MAX_FULL_SIZE_WIDTH;
  return <ValueWithUnit compact={isLong} value={numberText} unit={channel.unit} tone={tone} />;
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
});
