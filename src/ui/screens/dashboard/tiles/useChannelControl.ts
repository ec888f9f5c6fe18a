import type { CommandOutcome } from "../../../../app/commands/CommandOutcome";
import {
  type ChannelCommandState,
  useChannelCommandState,
  useSendChannelCommand,
} from "../../../../app/commands/useChannelCommand";
import type { Channel } from "../../../../protocol/api/types";
import { showToast } from "../../../components/showToast";
import { describeFailure } from "./describeFailure";

interface ChannelControl extends ChannelCommandState {
  readonly sendValue: (value: number) => void;
}

export function useChannelControl(channel: Channel): ChannelControl {
  const state = useChannelCommandState(channel.id);
  const sendValue = useSendChannelCommand(channel, (outcome) => showOutcomeToast(channel, outcome));
  return { ...state, sendValue };
}

function showOutcomeToast(channel: Channel, outcome: CommandOutcome): void {
  if (outcome.status !== "done") {
    showToast({
      ...describeFailure(channel, outcome),
      tone: "danger",
      icon: outcome.status === "timeout" ? "timer_off" : "error",
    });
  } else if (outcome.command.skipReason) {
    const stateText = outcome.command.skipReason === "alreadyOn" ? "on" : "off";
    showToast({ title: `${channel.name} is already ${stateText}`, message: "No signal was sent." });
  }
}
