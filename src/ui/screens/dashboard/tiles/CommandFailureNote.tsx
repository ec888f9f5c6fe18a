import { formatFailureMessage, formatFailureTitle } from "../../../../app/commands/commandMessages";
import { getCommandType, useChannelCommandState } from "../../../../app/commands/useChannelCommand";
import type { Channel } from "../../../../protocol/api/types";
import { InlineError } from "../../../components/InlineError";

export function CommandFailureNote({ channel }: { readonly channel: Channel }) {
  const { failure } = useChannelCommandState(channel.id);
  if (!failure) return null;
  const title = formatFailureTitle(channel.name, failure);
  return <InlineError message={`${title}. ${formatFailureMessage(getCommandType(channel), failure)}`} />;
}
