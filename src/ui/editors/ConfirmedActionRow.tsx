import { useState } from "react";

import { DestructiveRow } from "../components/DestructiveRow";
import type { IconName } from "../theme/icons";
import { ActionConfirmationDialog, type ConfirmedAction } from "./ActionConfirmationDialog";

interface ConfirmedActionRowProps extends ConfirmedAction {
  readonly label: string;
  readonly icon?: IconName;
  readonly disabled?: boolean;
}

export function ConfirmedActionRow({ label, icon, disabled, ...action }: ConfirmedActionRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <DestructiveRow label={label} icon={icon} disabled={disabled} onPress={() => setIsConfirming(true)} />
      <ActionConfirmationDialog {...action} visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
