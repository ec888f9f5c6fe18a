import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useCreateAlarmRule, useDeleteAlarmRule, useUpdateAlarmRule } from "../../../app/alarmRules/alarmRuleQueries";
import { formatRuleTitle } from "../../../app/alarmRules/alarmRuleTexts";
import {
  getInitialRuleValues,
  hasThreshold,
  parseRuleValues,
  type RuleFormValues,
  validateRuleValues,
} from "../../../app/alarmRules/ruleFormValues";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { AlarmRule, Channel, Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { showToast } from "../../components/showToast";
import { SPACING } from "../../theme/metrics";
import { ConfirmedActionRow } from "../ConfirmedActionRow";
import { EditorLayout } from "../EditorLayout";
import { getSaveErrorMessage } from "../getSaveErrorMessage";
import { DeadbandSection } from "./DeadbandSection";
import { RuleConditionFields } from "./RuleConditionFields";
import { RuleDurationField } from "./RuleDurationField";
import { RuleShelvingRow } from "./RuleShelvingRow";
import { RuleSummaryCard } from "./RuleSummaryCard";

interface AlarmRuleEditorProps {
  readonly title: string;
  readonly device: Device;
  readonly initialChannel: Channel;
  /** Without it, the editor adds a rule. */
  readonly rule?: AlarmRule;
}

export function AlarmRuleEditor({ title, device, initialChannel, rule }: AlarmRuleEditorProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const createRule = useCreateAlarmRule(device.id);
  const updateRule = useUpdateAlarmRule();
  const deleteRule = useDeleteAlarmRule();
  const form = useForm({
    initialValues: getInitialRuleValues(initialChannel, rule),
    validate: validateRuleValues,
    onSubmit: saveRule,
    fieldErrorMessages: { channelId: { invalid: "This channel was deleted. Choose another." } },
  });
  const channel = device.channels.find(({ id }) => id === form.values.channelId) ?? initialChannel;

  async function saveRule(values: RuleFormValues): Promise<void> {
    const settings = parseRuleValues(values);
    await (rule ? updateRule.mutateAsync({ id: rule.id, ...settings }) : createRule.mutateAsync(settings));
    closeEditor("Rule saved");
  }

  function closeEditor(confirmation: string): void {
    // The user can leave while a request is pending.
    if (navigation.isFocused()) navigation.goBack();
    showToast({ title: confirmation, tone: "success" });
  }

  const isDeleting = deleteRule.isPending || deleteRule.isSuccess;
  return (
    <EditorLayout
      title={title}
      subtitle={device.name}
      saveForm={{ ...form, formError: getSaveErrorMessage(form) }}
      hasUnsavedChanges={form.hasUnsavedChanges && !isDeleting}
    >
      {rule?.enabled === false && (
        <Banner
          icon="notifications_off"
          message="This rule is off. It raises no alarm until you turn it on in Rules."
        />
      )}
      <RuleSummaryCard values={form.values} channel={channel} />
      <RuleConditionFields form={form} channel={channel} device={device} />
      <RuleDurationField form={form} name="holdSec" />
      <RuleDurationField form={form} name="repeatMin" />
      {hasThreshold(form.values.condition) && <DeadbandSection form={form} channel={channel} />}
      {rule && (
        <View style={styles.ruleActions}>
          {rule.enabled && <RuleShelvingRow rule={rule} disabled={isOffline} />}
          <ConfirmedActionRow
            label="Delete rule"
            title="Delete this rule?"
            consequence={`Nobody will get the alarm “${formatRuleTitle(rule, initialChannel)}” again. If it’s active, it ends. Past alarms stay on record.`}
            confirmLabel="Delete"
            disabled={isOffline}
            onConfirm={() => deleteRule.mutateAsync(rule).then(() => closeEditor("Rule deleted"))}
          />
        </View>
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  ruleActions: { gap: SPACING.gap, marginTop: SPACING.small },
});
