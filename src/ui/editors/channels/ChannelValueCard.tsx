import type { ChannelFormValues } from "../../../app/channels/channelFormValues";
import { getValueCaption } from "../../../app/format/channelValues";
import type { Channel } from "../../../protocol/api/types";
import { Card } from "../../components/Card";
import { Subtitle } from "../../components/Subtitle";
import { ValueWithUnit } from "../../components/ValueWithUnit";
import { formatValueParts } from "./formatValueParts";

interface ChannelValueCardProps {
  readonly channel: Channel;
  readonly values: ChannelFormValues;
  readonly isLive: boolean;
}

/** The reported value, with the state texts as typed. */
export function ChannelValueCard({ channel, values, isLive }: ChannelValueCardProps) {
  const liveTone = channel.state.on ? "accent" : "default";
  const tone = isLive ? liveTone : "secondary";
  const onText = values.onText.trim() || channel.onText;
  const offText = values.offText.trim() || channel.offText;
  return (
    <Card accessible>
      <Subtitle>{getValueCaption(isLive)}</Subtitle>
      <ValueWithUnit {...formatValueParts({ ...channel, onText, offText })} tone={tone} />
    </Card>
  );
}
