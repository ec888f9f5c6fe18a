import type { ChannelForm } from "../../../app/channels/useChannelForm";
import { formatCount } from "../../../app/format/numbers";
import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { AffectedRuleList, type ChannelRuleProps } from "./AffectedRuleList";

export function RuleChangeDialog({ form, channel, rules }: ChannelRuleProps & { readonly form: ChannelForm }) {
  const effect =
    channel.kind === "adc"
      ? "Thresholds keep their numbers, but apply to the new scale."
      : `This changes when ${channel.name} counts as on or off.`;
  return (
    <ConfirmationDialog
      visible={form.isConfirmingRuleChange}
      title={`This affects ${rules.length > 0 ? formatCount(rules.length, "alarm rule") : "alarm rules"}`}
      consequence={`${effect} An active alarm ends, and its rule starts over.`}
      confirmLabel="Save changes"
      destructive={false}
      busy={form.isSubmitting}
      onConfirm={form.submit}
      onCancel={form.cancelRuleChange}
    >
      <AffectedRuleList channel={channel} rules={rules} />
    </ConfirmationDialog>
  );
}
