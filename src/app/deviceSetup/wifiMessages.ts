import type { Command } from "../../protocol/api/types";
import { formatFailureMessage } from "../commands/commandMessages";
import type { CommandFailure } from "../commands/CommandOutcome";
import { CONNECTION_TYPE_LABELS } from "../format/deviceStatus";

/** "Wi-Fi · Warehouse-2G", "Wi-Fi" for an unknown SSID, or "Mobile modem". */
export function formatConnection({ connType, ssid }: Pick<Command, "connType" | "ssid">): string {
  if (connType === "modem") return CONNECTION_TYPE_LABELS.modem;
  return ssid === null ? CONNECTION_TYPE_LABELS.ap : `${CONNECTION_TYPE_LABELS.ap} · ${ssid}`;
}

export function formatWifiFailure(failure: CommandFailure): string {
  const message = formatFailureMessage("config", failure);
  if (!("command" in failure)) return message;

  const subject = failure.command.connType === "modem" ? "the modem and its SIM card" : "the network name and password";
  if (failure.status === "timeout") return `${message} Check ${subject}, then send again.`;
  if (failure.command.error === "deviceError") return `The module couldn’t connect. Check ${subject}, then send again.`;
  return message;
}
