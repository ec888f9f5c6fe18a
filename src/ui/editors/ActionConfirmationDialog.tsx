import type { ReactNode } from "react";

import { useForm } from "../../app/forms/useForm";
import { ConfirmationDialog } from "../components/ConfirmationDialog";

export interface ConfirmedAction {
  readonly title: string;
  readonly consequence: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => Promise<unknown>;
  /** Shown below `consequence`. */
  readonly children?: ReactNode;
}

interface ActionConfirmationDialogProps extends ConfirmedAction {
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** Stays open while `onConfirm` runs, and shows its error if it rejects. */
export function ActionConfirmationDialog({ visible, ...dialogProps }: ActionConfirmationDialogProps) {
  // Unmounting discards the error of the previous attempt.
  return visible ? <OpenDialog {...dialogProps} /> : null;
}

function OpenDialog({ onConfirm, onClose, ...texts }: Omit<ActionConfirmationDialogProps, "visible">) {
  const form = useForm({ initialValues: {}, onSubmit: () => onConfirm().then(onClose) });
  return (
    <ConfirmationDialog
      {...texts}
      visible
      busy={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submit}
      onCancel={onClose}
    />
  );
}
