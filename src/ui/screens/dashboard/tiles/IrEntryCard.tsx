import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { hasUsableIrCode } from "../../../../app/channels/irCodes";
import {
  formatIrState,
  formatIrStateSource,
  SWITCH_VALUES,
  type SwitchDirection,
} from "../../../../app/dashboard/channelControls";
import { Card } from "../../../components/Card";
import { RaisedSurface } from "../../../components/RaisedSurface";
import { Spinner } from "../../../components/Spinner";
import { ThemedText } from "../../../components/ThemedText";
import type { RootNavigation } from "../../../navigation/routes";
import { SPACING } from "../../../theme/metrics";
import { useIsNarrowerThan } from "../../useIsNarrowerThan";
import type { ChannelTileProps } from "./ChannelTileProps";
import { CommandFailureNote } from "./CommandFailureNote";
import { EditChannelButton } from "./EditChannelButton";
import { useChannelControl } from "./useChannelControl";

const BUTTONS = [
  { direction: "on", label: "On" },
  { direction: "off", label: "Off" },
] as const;

/** The least screen width, at the default text size, that fits the name and the buttons in one row. */
const MIN_ROW_LAYOUT_WIDTH = 340;

interface IrEntryCardProps extends ChannelTileProps {
  readonly canLearnCodes: boolean;
}

export const IrEntryCard = memo(function IrEntryCard({ channel, availability, canLearnCodes }: IrEntryCardProps) {
  const navigation = useNavigation<RootNavigation>();
  const { pendingValue, sendValue } = useChannelControl(channel);
  const isStacked = useIsNarrowerThan(MIN_ROW_LAYOUT_WIDTH);

  function handlePress(direction: SwitchDirection): void {
    if (canLearnCodes && !hasUsableIrCode(channel, direction)) {
      navigation.navigate("IrLearn", { deviceId: channel.deviceId, channelId: channel.id, slot: direction });
    } else {
      // The server decides "already on" and "already off", because only it knows whether the state has settled.
      sendValue(SWITCH_VALUES[direction]);
    }
  }

  return (
    <Card tone={channel.state.inAlarm ? "danger" : "default"} style={styles.stack}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={!isStacked && styles.fill}>
          <IrEntrySummary channel={channel} availability={availability} />
        </View>
        <View style={styles.buttons}>
          {BUTTONS.map(({ direction, label }) => (
            <RaisedSurface
              key={direction}
              accessibilityLabel={`Turn ${channel.name} ${direction}`}
              variant={direction === "on" && channel.state.on ? "primary" : "secondary"}
              selected={channel.state.value === SWITCH_VALUES[direction]}
              disabled={availability !== "live"}
              busy={pendingValue !== undefined}
              onPress={() => handlePress(direction)}
              style={isStacked ? styles.fill : styles.button}
            >
              {(color) => (
                <View style={styles.buttonContent}>
                  {pendingValue === SWITCH_VALUES[direction] ? (
                    <Spinner color={color} />
                  ) : (
                    <ThemedText variant="name" color={color}>
                      {label}
                    </ThemedText>
                  )}
                </View>
              )}
            </RaisedSurface>
          ))}
        </View>
      </View>
      {canLearnCodes && channel.irCodes.length === 0 && (
        <ThemedText variant="caption" tone="secondary">
          No codes yet. Press On or Off to learn that button from your remote.
        </ThemedText>
      )}
      <CommandFailureNote channel={channel} />
    </Card>
  );
});

function IrEntrySummary({ channel, availability }: ChannelTileProps) {
  const { on, inAlarm } = channel.state;
  const textTone = availability === "live" ? "default" : "secondary";
  const stateTone = on && availability === "live" ? "accent" : textTone;
  return (
    <>
      <View style={styles.title}>
        <ThemedText variant="name" tone={textTone} style={styles.name}>
          {channel.name}
        </ThemedText>
        <EditChannelButton channel={channel} availability={availability} style={styles.editButton} />
      </View>
      <ThemedText variant="caption" tone="secondary">
        <ThemedText variant="caption" weight="semiBold" tone={inAlarm ? "danger" : stateTone}>
          {formatIrState(channel, availability === "live")}
          {inAlarm && ", in alarm"}
        </ThemedText>
        {` · ${formatIrStateSource(channel)}`}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.tiny },
  fill: { flex: 1 },
  title: { flexDirection: "row", alignItems: "center", zIndex: 1 },
  name: { flexShrink: 1 },
  editButton: { marginVertical: -SPACING.gap, marginLeft: -SPACING.small },
  buttons: { flexDirection: "row", gap: 10 },
  button: { width: 62 },
  buttonContent: { alignItems: "center" },
});
