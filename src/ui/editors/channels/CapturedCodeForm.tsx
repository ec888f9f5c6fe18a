import { useSaveIrCode } from "../../../app/channels/channelMutations";
import { findIrCode, IR_SLOT_LABELS, IR_SLOTS, type IrSlot } from "../../../app/channels/irCodes";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Channel } from "../../../protocol/api/types";
import { ChoiceChips } from "../../components/ChoiceChips";
import { showToast } from "../../components/showToast";
import { SubmitButton } from "../../components/SubmitButton";

const SLOT_OPTIONS = IR_SLOTS.map((slot) => ({ value: slot, label: IR_SLOT_LABELS[slot] }));

interface CapturedCodeFormProps {
  readonly channel: Channel;
  readonly payload: string;
  readonly initialSlot: IrSlot | undefined;
  readonly onSaved: () => void;
}

export function CapturedCodeForm({ channel, payload, initialSlot, onSaved }: CapturedCodeFormProps) {
  const saveIrCode = useSaveIrCode(channel);
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { slot: initialSlot },
    validate: ({ slot }) => ({ slot: slot ? undefined : "Choose the button you pressed." }),
    onSubmit: async ({ slot }) => {
      if (!slot) return;
      await saveIrCode.mutateAsync({ slot, payload }, { onSuccess: onSaved });
      showToast({ title: `${IR_SLOT_LABELS[slot]} code saved`, tone: "success" });
    },
  });
  return (
    <>
      <ChoiceChips
        label="Which button was it?"
        hint="Toggle is for remotes with one power button."
        error={form.fieldErrors.slot}
        options={SLOT_OPTIONS}
        value={form.values.slot}
        onChange={(slot) => form.setValue("slot", slot)}
      />
      <SubmitButton form={form} label={formatSaveLabel(channel, form.values.slot)} disabled={isOffline} />
    </>
  );
}

function formatSaveLabel(channel: Channel, slot: IrSlot | undefined): string {
  if (!slot) return "Save code";
  return `${findIrCode(channel, slot) ? "Replace" : "Save as"} ${IR_SLOT_LABELS[slot]} code`;
}
