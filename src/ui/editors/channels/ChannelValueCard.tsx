import type { ChannelFormValues } from "../../../app/channels/channelFormValues";
import {
  formatChannelNumber,
  formatChannelState,
  getValueCaption,
  isBinaryKind,
} from "../../../app/format/channelValues";
import type { Channel } from "../../../protocol/api/types";
import { Card } from "../../components/Card";
import { Subtitle } from "../../components/Subtitle";
import { ValueWithUnit } from "../../components/ValueWithUnit";

interface ChannelValueCardProps {
  readonly channel: Channel;
  readonly values: ChannelFormValues;
  readonly isLive: boolean;
}

/** The reported value, with the state texts as typed. */
export function ChannelValueCard({ channel, values, isLive }: ChannelValueCardProps) {
  const { value, on } = channel.state;
  const liveTone = on ? "accent" : "default";
  const tone = isLive ? liveTone : "secondary";
  const onText = values.onText.trim() || channel.onText;
  const offText = values.offText.trim() || channel.offText;
  return (
    <Card accessible>
      <Subtitle>{getValueCaption(isLive)}</Subtitle>
      {value === null || isBinaryKind(channel.kind) ? (
        <ValueWithUnit value={formatChannelState({ ...channel, onText, offText })} tone={tone} />
      ) : (
        <ValueWithUnit value={formatChannelNumber(channel, value)} unit={channel.unit} tone={tone} />
      )}
    </Card>
  );
}
