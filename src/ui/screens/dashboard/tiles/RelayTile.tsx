import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatLinkedCurrent, SWITCH_VALUES, type SwitchDirection } from "../../../../app/dashboard/channelControls";
import { formatChannelState } from "../../../../app/format/channelValues";
import type { Channel } from "../../../../protocol/api/types";
import { Icon } from "../../../components/Icon";
import { RaisedSurface } from "../../../components/RaisedSurface";
import { Spinner } from "../../../components/Spinner";
import { ThemedText } from "../../../components/ThemedText";
import type { IconName } from "../../../theme/icons";
import type { ChannelTileProps } from "./ChannelTileProps";
import { CORNER_STRIP_OVERLAP, RelayCornerButtons } from "./RelayCornerButtons";
import { type PromptDirection, RelayPrompt } from "./RelayPrompt";
import { hasLongStateText } from "./textAppearance";
import { useChannelControl } from "./useChannelControl";

export const RELAY_TILE_HEIGHT = 118;

const ICON_SIZE = 28;
const NARROW_SCREEN_WIDTH = 340;

export const RelayTile = memo(function RelayTile({ channel, availability }: ChannelTileProps) {
  const { pendingValue, failure, sendValue } = useChannelControl(channel);
  const [promptDirection, setPromptDirection] = useState<PromptDirection | null>(null);
  const { on } = channel.state;
  const isDisabled = availability !== "live";
  const isPending = pendingValue !== undefined;
  if (isDisabled && promptDirection) setPromptDirection(null);

  function switchRelay(direction: SwitchDirection): void {
    setPromptDirection(null);
    sendValue(SWITCH_VALUES[direction]);
  }

  function handlePress(): void {
    const direction = on ? "off" : "on";
    if (on === null) setPromptDirection("unknown");
    else if (channel.confirmBeforeSwitching) setPromptDirection(direction);
    else switchRelay(direction);
  }

  return (
    <>
      <RaisedSurface
        // A screen reader would announce a switch with no state as off.
        role={on === null ? "button" : "switch"}
        checked={on ?? undefined}
        accessibilityLabel={channel.name}
        accessibilityHint={getStateLines(channel, isPending).join(", ")}
        variant={on ? "primary" : "secondary"}
        disabled={isDisabled}
        busy={isPending}
        minHeight={RELAY_TILE_HEIGHT}
        verticalAlign="top"
        onPress={handlePress}
        style={styles.surface}
      >
        {(color) => (
          <RelayFace channel={channel} color={color} isPending={isPending} hasFailed={failure !== undefined} />
        )}
      </RaisedSurface>
      <RelayCornerButtons channel={channel} availability={availability} />
      {promptDirection && (
        <RelayPrompt
          channel={channel}
          direction={promptDirection}
          onSwitch={switchRelay}
          onCancel={() => setPromptDirection(null)}
        />
      )}
    </>
  );
});

interface RelayFaceProps {
  readonly channel: Channel;
  readonly color: string;
  readonly isPending: boolean;
  readonly hasFailed: boolean;
}

function RelayFace({ channel, color, isPending, hasFailed }: RelayFaceProps) {
  const nameVariant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? "label" : "body";
  const stateVariant = hasLongStateText(channel) ? "caption" : "label";
  return (
    <View style={styles.content}>
      <View style={styles.icon}>
        {isPending ? (
          <Spinner size={ICON_SIZE} color={color} />
        ) : (
          <Icon name={hasFailed ? "error" : getStateIcon(channel)} size={ICON_SIZE} color={color} />
        )}
      </View>
      <ThemedText variant={nameVariant} weight="semiBold" align="center" color={color}>
        {channel.name}
      </ThemedText>
      {getStateLines(channel, isPending).map((line, index) => (
        <ThemedText key={index} variant={index === 0 ? stateVariant : "caption"} align="center" color={color}>
          {line}
        </ThemedText>
      ))}
    </View>
  );
}

function getStateLines(channel: Channel, isPending: boolean): string[] {
  const lines = [isPending ? "Switching…" : formatChannelState(channel)];
  if (channel.linkedCtIndex !== null) lines.push(formatLinkedCurrent(channel) ?? "Load unknown");
  if (channel.state.inAlarm) lines.push("In alarm");
  return lines;
}

function getStateIcon({ state }: Channel): IconName {
  if (state.inAlarm) return "warning";
  return state.on === null ? "help" : "power_settings_new";
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1 },
  content: { paddingTop: 10, paddingBottom: CORNER_STRIP_OVERLAP - 6, paddingHorizontal: 2 },
  icon: { alignSelf: "center", marginBottom: 2 },
});
