import { useState } from "react";

import { DestructiveRow } from "../components/DestructiveRow";
import type { IconName } from "../theme/icons";
import { ActionConfirmationDialog, type ConfirmedAction } from "./ActionConfirmationDialog";

interface ConfirmedActionRowProps extends ConfirmedAction {
  readonly label: string;
  readonly icon?: IconName;
}

export function ConfirmedActionRow({ label, icon, ...action }: ConfirmedActionRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <DestructiveRow label={label} icon={icon} onPress={() => setIsConfirming(true)} />
      <ActionConfirmationDialog {...action} visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
