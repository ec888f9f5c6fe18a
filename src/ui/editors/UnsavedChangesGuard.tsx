import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmationDialog } from "../components/ConfirmationDialog";

/** Asks before the header's Back, the Android back button or the iOS swipe discards typed input. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { readonly hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationDialog
      visible={blockedAction !== null}
      title="Discard changes?"
      consequence="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
