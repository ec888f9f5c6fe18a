import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatRuleTiming, formatRuleTitle, formatShelvingEnd } from "../../../app/alarmRules/alarmRuleTexts";
import type { ChannelForm } from "../../../app/channels/useChannelForm";
import { formatCount } from "../../../app/format/numbers";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { AlarmRule, Channel } from "../../../protocol/api/types";
import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { Icon } from "../../components/Icon";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { ThemedText } from "../../components/ThemedText";
import type { RootNavigation } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";

export interface ChannelRuleProps {
  readonly channel: Channel;
  readonly rules: readonly AlarmRule[];
}

export function ChannelRuleSection({ channel, rules, disabled }: ChannelRuleProps & { readonly disabled: boolean }) {
  const navigation = useNavigation<RootNavigation>();
  const now = useCurrentTime();
  const { deviceId } = channel;
  return (
    <>
      <SectionHeader title="Alarm rules" />
      <ListGroup>
        {rules.map((rule) => (
          <ListRow
            key={rule.id}
            chevron
            icon={rule.enabled && !rule.shelvedUntil ? "notifications" : "notifications_off"}
            title={formatRuleTitle(rule, channel)}
            subtitle={formatRuleStatus(rule, now)}
            disabled={disabled}
            onPress={() => navigation.navigate("AlarmRuleEdit", { deviceId, ruleId: rule.id })}
          />
        ))}
        <ListRow
          chevron
          icon="add_alert"
          iconTone="link"
          title="Add alarm rule"
          disabled={disabled}
          onPress={() => navigation.navigate("AlarmRuleEdit", { deviceId, channelId: channel.id })}
        />
      </ListGroup>
    </>
  );
}

function formatRuleStatus(rule: AlarmRule, now: number): string {
  if (!rule.enabled) return "Turned off";
  return rule.shelvedUntil ? formatShelvingEnd(rule.shelvedUntil, now) : formatRuleTiming(rule);
}

export function RuleChangeDialog({ form, channel, rules }: ChannelRuleProps & { readonly form: ChannelForm }) {
  const effect =
    channel.kind === "adc"
      ? "Limits keep their numbers, but apply to the new scale."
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

export function AffectedRuleList({ channel, rules }: ChannelRuleProps) {
  return rules.map((rule) => (
    <View key={rule.id} style={styles.rule}>
      <Icon name="notifications" size={20} tone="warning" />
      <ThemedText weight="medium" style={styles.ruleTitle}>
        {formatRuleTitle(rule, channel)}
      </ThemedText>
    </View>
  ));
}

const styles = StyleSheet.create({
  rule: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  ruleTitle: { flex: 1 },
});
