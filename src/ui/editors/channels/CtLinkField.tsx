import { formatHardwareLabel, listCtChannels } from "../../../app/channels/channelSettings";
import type { ChannelForm } from "../../../app/channels/useChannelForm";
import { formatChannelState } from "../../../app/format/channelValues";
import type { Device } from "../../../protocol/api/types";
import { SelectField } from "../../components/SelectField";

export interface CtLinkProps {
  readonly form: ChannelForm;
  readonly device: Device;
  readonly isLive: boolean;
}

interface CtLinkFieldProps extends CtLinkProps {
  readonly hint?: string;
  readonly disabled?: boolean;
}

export function CtLinkField({ form, device, isLive, ...fieldProps }: CtLinkFieldProps) {
  const ctOptions = listCtChannels(device).map((ct) => ({
    value: ct.index,
    label: ct.name,
    description: isLive ? `${formatHardwareLabel(ct)} · ${formatChannelState(ct)}` : formatHardwareLabel(ct),
  }));
  return (
    <SelectField<number | null>
      {...fieldProps}
      label="Current sensor"
      options={[{ value: null, label: "None" }, ...ctOptions]}
      value={form.values.linkedCtIndex}
      error={form.fieldErrors.linkedCtIndex}
      onChange={(index) => form.setValue("linkedCtIndex", index)}
    />
  );
}
