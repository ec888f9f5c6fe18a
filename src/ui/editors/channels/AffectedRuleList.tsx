import { StyleSheet, View } from "react-native";

import { formatRuleTitle } from "../../../app/alarmRules/alarmRuleTexts";
import type { AlarmRule, Channel } from "../../../protocol/api/types";
import { Icon } from "../../components/Icon";
import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";

export interface ChannelRuleProps {
  readonly channel: Channel;
  readonly rules: readonly AlarmRule[];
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
