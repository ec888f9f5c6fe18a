import { type MutationKey, useMutation, useMutationState } from "@tanstack/react-query";

import type { Channel, Command } from "../../protocol/api/types";
import type { Services } from "../services/createServices";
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
  const latestState = useMutationState({ filters: { mutationKey: getMutationKey(channelId) } }).at(-1);
  if (latestState?.status === "pending") return { pendingValue: latestState.variables as number };
  const outcome = latestState?.data as CommandOutcome | undefined;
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
    mutationFn: (value: number) => sendChannelCommand(services, channel, value),
    onSuccess: (outcome) => onOutcome(outcome),
    gcTime: Infinity,
  });

  return (value) => {
    if (services.queryClient.isMutating({ mutationKey }) > 0) return;
    const mutationCache = services.queryClient.getMutationCache();
    mutationCache.findAll({ mutationKey }).forEach((mutation) => mutationCache.remove(mutation));
    mutate(value);
  };
}

function getMutationKey(channelId: string): MutationKey {
  return ["channelCommand", channelId];
}

async function sendChannelCommand(services: Services, channel: Channel, value: number): Promise<CommandOutcome> {
  const type = getCommandType(channel);
  const outcome = await sendCommand(services, channel.deviceId, { type, channelId: channel.id, value });
  // State follows reports only. Without this wait, a control would show its old value between the ack and the report.
  if (outcome.status === "done" && type !== "irSend") await waitForReportedValue(services.queryClient, channel, value);
  return outcome;
}
