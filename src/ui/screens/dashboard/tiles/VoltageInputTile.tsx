import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatChannelState } from "../../../../app/format/channelValues";
import { Icon } from "../../../components/Icon";
import { ThemedText } from "../../../components/ThemedText";
import { RADII, SPACING } from "../../../theme/metrics";
import { useTheme } from "../../../theme/useTheme";
import type { ChannelTileProps } from "./ChannelTileProps";
import { EDIT_ICON_INSET, InputCard } from "./InputCard";
import { getValueTone, hasLongStateText } from "./textAppearance";

const INDICATOR_SIZE = 22;

export const VoltageInputTile = memo(function VoltageInputTile(props: ChannelTileProps) {
  return (
    <InputCard {...props}>
      <View style={styles.row}>
        <View style={styles.indicatorFrame}>
          <VoltageIndicator {...props} />
        </View>
        <View style={styles.texts}>
          <ThemedText variant="caption" tone="secondary">
            {props.channel.name}
          </ThemedText>
          <ThemedText
            variant={hasLongStateText(props.channel) ? "caption" : "name"}
            weight="semiBold"
            tone={getValueTone(props)}
          >
            {formatChannelState(props.channel)}
          </ThemedText>
        </View>
      </View>
    </InputCard>
  );
});

function VoltageIndicator(props: ChannelTileProps) {
  const { colors } = useTheme();
  const { on, inAlarm } = props.channel.state;
  if (inAlarm || on === null) return <Icon name={inAlarm ? "warning" : "help"} size={26} tone={getValueTone(props)} />;
  if (!on) return <View style={[styles.indicator, styles.outline, { borderColor: colors.controlBorder }]} />;
  const fillStyle = { backgroundColor: props.availability === "live" ? colors.highlight : colors.muted };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.glow, fillStyle]} />
      <View style={[styles.indicator, fillStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 6, marginRight: EDIT_ICON_INSET },
  texts: { flex: 1 },
  indicatorFrame: { width: 30, height: 30, marginLeft: -SPACING.tiny, alignItems: "center", justifyContent: "center" },
  indicator: { width: INDICATOR_SIZE, height: INDICATOR_SIZE, borderRadius: RADII.pill },
  outline: { borderWidth: 2 },
  glow: { borderRadius: RADII.pill, opacity: 0.25 },
});
