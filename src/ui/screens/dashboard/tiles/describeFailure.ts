import type { CommandFailure } from "../../../../app/commands/CommandOutcome";
import { formatFailureMessage, formatFailureTitle } from "../../../../app/commands/commandMessages";
import { getCommandType } from "../../../../app/commands/useChannelCommand";
import type { Channel } from "../../../../protocol/api/types";

export function describeFailure(channel: Channel, failure: CommandFailure): { title: string; message: string } {
  // "Compressor failed" would read as a fault of the equipment.
  const subject = failure.status === "failed" ? `${channel.name} command` : channel.name;
  return {
    title: formatFailureTitle(subject, failure),
    message: formatFailureMessage(getCommandType(channel), failure),
  };
}
