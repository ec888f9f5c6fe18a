import type { SwitchDirection } from "../../../../app/dashboard/channelControls";
import type { Channel } from "../../../../protocol/api/types";
import { BottomSheet } from "../../../components/BottomSheet";
import { ConfirmationDialog } from "../../../components/ConfirmationDialog";
import { RaisedButton } from "../../../components/RaisedButton";
import { ThemedText } from "../../../components/ThemedText";

/** "unknown" lets the user choose the direction. */
export type PromptDirection = SwitchDirection | "unknown";

interface RelayPromptProps {
  readonly channel: Channel;
  /** Fixed at the tap, so that a state change while the prompt is open cannot reverse it. */
  readonly direction: PromptDirection;
  readonly onSwitch: (direction: SwitchDirection) => void;
  readonly onCancel: () => void;
}

export function RelayPrompt({ channel, direction, onSwitch, onCancel }: RelayPromptProps) {
  if (direction === "unknown") {
    return (
      <BottomSheet visible title={`Switch ${channel.name}`} onClose={onCancel}>
        <ThemedText tone="secondary">
          The device isn’t reporting whether this output is on or off. Choose what it should be.
        </ThemedText>
        <RaisedButton label="Turn on" variant="secondary" onPress={() => onSwitch("on")} />
        <RaisedButton label="Turn off" variant="secondary" onPress={() => onSwitch("off")} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmationDialog
      visible
      title={`Turn ${channel.name} ${direction}?`}
      consequence={`It will switch to “${direction === "on" ? channel.onText : channel.offText}” right away.`}
      confirmLabel={`Turn ${direction}`}
      destructive={false}
      onConfirm={() => onSwitch(direction)}
      onCancel={onCancel}
    />
  );
}
