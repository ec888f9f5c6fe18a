import type { Command, HistoryEntry, Schemas } from "../../protocol/api/types";
import { formatChannelValue } from "../format/channelValues";

export type CommandResultCode = Command["status"] | Schemas["CommandSkipReason"];

const RESULT_TEXTS: Record<CommandResultCode, string> = {
  pending: "Pending",
  done: "Done",
  failed: "Failed",
  timeout: "Timed out",
  alreadyOn: "Already on",
  alreadyOff: "Already off",
};

const FAILURE_CAUSES: Record<Schemas["CommandFailure"], string> = {
  canceled: "canceled",
  deviceError: "the device reported an error",
  deviceOffline: "the device was offline",
  irCodeMissing: "no remote code was saved",
  irCodeNotCaptured: "no signal came from the remote",
  irStateUnchanged: "the appliance didn’t switch",
  irStateUnknown: "the appliance’s state was unknown",
  relayServerUnavailable: "the device couldn’t be reached",
};

export function getResultCode({ skipReason, status }: Command): CommandResultCode {
  return skipReason ?? status;
}

/** "Done", "Already on" or "Failed: the device was offline". */
export function formatCommandResult(command: Command): string {
  const resultText = RESULT_TEXTS[getResultCode(command)];
  const cause = command.error && FAILURE_CAUSES[command.error];
  return cause ? `${resultText}: ${cause}` : resultText;
}

/** What was requested: "Compressor: Running" or "Evaporator fan: 65 %". */
export function formatCommandAction({ command, channel }: HistoryEntry): string {
  if (!command) return "Command";
  if (!channel) return command.connType === "modem" ? "Connect by mobile modem" : `Connect to Wi-Fi “${command.ssid}”`;
  const action = command.type === "irLearn" ? "Learn a code" : formatChannelValue(channel, command.value);
  return `${channel.name}: ${action}`;
}
