import { type MutationKey, useMutation } from "@tanstack/react-query";

import type { Channel, Command } from "../../protocol/api/types";
import { removeRetainedMutations, useRetainedMutationState } from "../query/retainedMutations";
import { useServices } from "../services/ServicesProvider";
import type { CommandFailure, CommandOutcome } from "./CommandOutcome";
import { sendCommand } from "./sendCommand";

export interface ChannelCommandState {
  /** The requested value, while the channel's latest command is pending. */
  readonly pendingValue?: number;
  /** Stays until the channel's next command. */
  readonly failure?: CommandFailure;
}

export function getCommandType({ kind }: Channel): Command["type"] {
  if (kind === "dac") return "setAnalog";
  return kind === "ir" ? "irSend" : "set";
}

/** The state is in the mutation cache, so every screen that shows the channel has the same one. */
export function useChannelCommandState(channelId: string): ChannelCommandState {
  const latestState = useRetainedMutationState<CommandOutcome, number>(getMutationKey(channelId));
  if (latestState?.status === "pending") return { pendingValue: latestState.variables };
  const outcome = latestState?.data;
  return outcome?.status === "done" ? {} : { failure: outcome };
}

/**
 * Returns the function that sets an output channel to a value. That function does nothing while the channel has a
 * pending command. `onOutcome` is called even after the component has unmounted.
 */
export function useSendChannelCommand(
  channel: Channel,
  onOutcome: (outcome: CommandOutcome) => void,
): (value: number) => void {
  const services = useServices();
  const mutationKey = getMutationKey(channel.id);
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (value: number) =>
      sendCommand(services, channel.deviceId, { type: getCommandType(channel), channelId: channel.id, value }),
    onSuccess: (outcome) => onOutcome(outcome),
    gcTime: Infinity,
  });

  return (value) => {
    if (services.queryClient.isMutating({ mutationKey }) > 0) return;
    removeRetainedMutations(services.queryClient, mutationKey);
    mutate(value);
  };
}

function getMutationKey(channelId: string): MutationKey {
  return ["channelCommand", channelId];
}
