import { useState } from "react";

import type { Device } from "../../protocol/api/types";
import type { CommandRequest } from "../commands/sendCommand";
import { useCommand } from "../commands/useCommand";
import { type Form, useForm } from "../forms/useForm";
import { validateSsid, validateWifiPassword } from "./deviceValidation";
import { useFollowedWifiCommand, type WifiProgress } from "./useFollowedWifiCommand";

export interface WifiValues {
  readonly connType: Device["connType"];
  readonly ssid: string;
  readonly password: string;
}

interface WifiForm {
  readonly form: Form<WifiValues>;
  /** Undefined until a `config` command is sent, or found to be pending. */
  readonly progress: WifiProgress | undefined;
}

export function useWifiForm({ id, connType, wifiConfig }: Device): WifiForm {
  const command = useCommand(id);
  const sentCommandId = command.data && "command" in command.data ? command.data.command.id : null;

  // A command that this screen did not send. The id is kept because the device drops it when the command ends.
  const [followedCommandId, setFollowedCommandId] = useState<string | null>(null);
  const followedProgress = useFollowedWifiCommand(followedCommandId);

  const form = useForm<WifiValues>({
    initialValues: { connType, ssid: wifiConfig.ssid ?? "", password: "" },
    validate: (values) =>
      values.connType === "ap"
        ? { ssid: validateSsid(values.ssid), password: validateWifiPassword(values.password) }
        : {},
    onSubmit: async (values) => {
      setFollowedCommandId(null);
      const outcome = await command.mutateAsync(buildConfigRequest(values));
      if (outcome.status === "refused") throw outcome.error;
    },
  });

  if (!form.isSubmitting && !command.isPending) {
    const isNewCommand = ![null, sentCommandId, followedCommandId].includes(wifiConfig.pendingCommandId);
    if (isNewCommand) setFollowedCommandId(wifiConfig.pendingCommandId);
  }

  if (command.isPending) return { form, progress: { status: "pending", startedAt: command.submittedAt } };
  const outcome = command.data?.status === "refused" ? undefined : command.data;
  return { form, progress: followedProgress ?? outcome };
}

function buildConfigRequest({ connType, ssid, password }: WifiValues): CommandRequest {
  return connType === "ap" ? { type: "config", connType, ssid, password } : { type: "config", connType };
}
