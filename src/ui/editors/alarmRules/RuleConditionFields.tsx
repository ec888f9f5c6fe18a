import { useState } from "react";

import {
  getApplicableCondition,
  hasThreshold,
  type RuleFormValues,
  sortRuleChannels,
} from "../../../app/alarmRules/ruleFormValues";
import { isThresholdBreached } from "../../../app/alarmRules/ruleSummary";
import { formatChannelState, getValueCaption, isBinaryKind } from "../../../app/format/channelValues";
import type { Form } from "../../../app/forms/useForm";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { AlarmRule, Channel, Device } from "../../../protocol/api/types";
import { ChoiceChips, type ChoiceOption } from "../../components/ChoiceChips";
import { FieldFrame } from "../../components/FieldFrame";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { NumberField } from "../../components/NumberField";
import { OptionSheet } from "../../components/OptionSheet";
import { CHANNEL_ICONS } from "./channelIcons";

export interface RuleFieldProps {
  readonly form: Form<RuleFormValues>;
  /** The selected channel. */
  readonly channel: Channel;
}

export function RuleConditionFields({ form, channel, device }: RuleFieldProps & { readonly device: Device }) {
  const { canControl: isLive } = useDeviceConnection(device.id);
  const [isChoosingChannel, setIsChoosingChannel] = useState(false);
  const { condition } = form.values;
  const isBreached = isLive && isThresholdBreached(form.values, channel);
  const channelOptions = sortRuleChannels(device.channels).map((option) => ({
    value: option.id,
    label: option.name,
    icon: CHANNEL_ICONS[option.kind],
    description: formatCurrentValue(option, isLive),
  }));

  function selectChannel(channelId: string): void {
    const selectedChannel = device.channels.find(({ id }) => id === channelId) ?? channel;
    form.setValue("channelId", selectedChannel.id);
    form.setValue("condition", getApplicableCondition(selectedChannel, condition));
  }

  return (
    <>
      <FieldFrame hideLabel label="Channel" error={form.fieldErrors.channelId}>
        <ListGroup>
          <ListRow
            chevron
            aria-label={`Channel: ${channel.name}, ${formatCurrentValue(channel, isLive)}`}
            title="Channel"
            subtitle={formatCurrentValue(channel, isLive)}
            value={channel.name}
            onPress={() => setIsChoosingChannel(true)}
          />
        </ListGroup>
      </FieldFrame>
      <OptionSheet
        visible={isChoosingChannel}
        title="Channel"
        options={channelOptions}
        value={channel.id}
        onChange={selectChannel}
        onClose={() => setIsChoosingChannel(false)}
      />
      <ChoiceChips
        label="Condition"
        options={listConditionOptions(channel)}
        value={condition}
        error={form.fieldErrors.condition}
        onChange={(value) => form.setValue("condition", value)}
      />
      {hasThreshold(condition) && (
        <NumberField
          {...form.getFieldProps("threshold")}
          label="Threshold"
          unit={channel.unit}
          hint={isBreached ? `${channel.name} is ${condition} this right now.` : undefined}
        />
      )}
    </>
  );
}

function listConditionOptions({ kind, onText, offText }: Channel): ChoiceOption<AlarmRule["condition"]>[] {
  if (isBinaryKind(kind))
    return [
      { value: "on", label: onText },
      { value: "off", label: offText },
    ];
  return [
    { value: "above", label: "Above" },
    { value: "below", label: "Below" },
  ];
}

function formatCurrentValue(channel: Channel, isLive: boolean): string {
  const valueText = formatChannelState(channel);
  return channel.state.value === null ? valueText : `${getValueCaption(isLive)} ${valueText}`;
}
