import { useChannelCommandState } from "../../../../app/commands/useChannelCommand";
import type { Channel } from "../../../../protocol/api/types";
import { InlineError } from "../../../components/InlineError";
import { describeFailure } from "./describeFailure";

export function CommandFailureNote({ channel }: { readonly channel: Channel }) {
  const { failure } = useChannelCommandState(channel.id);
  if (!failure) return null;
  const { title, message } = describeFailure(channel, failure);
  return <InlineError message={`${title}. ${message}`} />;
}
