import { useState } from "react";

import { hasErrorCode } from "../../protocol/api/ApiError";
import type { Channel, Device } from "../../protocol/api/types";
import { type Form, useForm } from "../forms/useForm";
import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";
import { type ChannelFormValues, createFormValues, parseChannelForm, validateChannelForm } from "./channelFormValues";
import { useCreateIrEntry, useUpdateChannel } from "./channelMutations";
import { type ChannelSettings, getChangedSettings, NEW_IR_ENTRY_SETTINGS } from "./channelSettings";

const TEXT_ERRORS = { invalid: "Remove tabs and line breaks." };

export interface ChannelForm extends Form<ChannelFormValues> {
  /** Set once the server has asked for a confirmation. The next `submit` gives it. */
  readonly isConfirmingRuleChange: boolean;
  readonly cancelRuleChange: () => void;
}

/** Without `channel`, the form adds an IR entry, which `onSaved` receives. */
export function useChannelForm(
  device: Device,
  channel: Channel | undefined,
  onSaved: (newEntry: Channel | undefined) => void,
): ChannelForm {
  const { localChannelTexts, queryClient } = useServices();
  const createIrEntry = useCreateIrEntry(device.id);
  const updateChannel = useUpdateChannel(device.id);
  const [initialSettings] = useState(channel ?? NEW_IR_ENTRY_SETTINGS);
  const [isConfirmingRuleChange, setIsConfirmingRuleChange] = useState(false);

  async function saveSettings(settings: ChannelSettings): Promise<Channel | undefined> {
    if (!channel) return createIrEntry.mutateAsync(settings);
    if (device.isShared) {
      await localChannelTexts.saveTexts(channel.id, settings);
    } else {
      const changes = getChangedSettings(channel.kind, initialSettings, settings);
      const body = { ...changes, confirmRuleChange: isConfirmingRuleChange };
      await updateChannel.mutateAsync({ id: channel.id, body });
    }
    return undefined;
  }

  async function submitValues(values: ChannelFormValues): Promise<void> {
    try {
      onSaved(await saveSettings(parseChannelForm(values)));
    } catch (error) {
      const requiresConfirmation = hasErrorCode(error, "ruleChangeUnconfirmed");
      if (requiresConfirmation) await refreshQueries(queryClient, queryKeys.alarmRules(device.id));
      setIsConfirmingRuleChange(requiresConfirmation);
      throw error;
    }
  }

  const form = useForm({
    initialValues: createFormValues(initialSettings),
    validate: validateChannelForm,
    onSubmit: submitValues,
    errorCodeMessages: {
      forbidden: "Only the owner has permission to make this change, because it affects alarm rules.",
      ruleChangeUnconfirmed: "This change affects alarm rules. Save again to review them.",
    },
    fieldErrorMessages: { name: TEXT_ERRORS, onText: TEXT_ERRORS, offText: TEXT_ERRORS, unit: TEXT_ERRORS },
  });
  return { ...form, isConfirmingRuleChange, cancelRuleChange: () => setIsConfirmingRuleChange(false) };
}
