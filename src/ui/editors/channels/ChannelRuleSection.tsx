import { useNavigation } from "@react-navigation/native";

import { useAlarmRules } from "../../../app/alarmRules/alarmRuleQueries";
import { formatRuleTiming, formatRuleTitle, formatShelvingEnd } from "../../../app/alarmRules/alarmRuleTexts";
import { isRuleLimitReached, MAX_RULE_COUNT } from "../../../app/alarmRules/ruleFormValues";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { AlarmRule } from "../../../protocol/api/types";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import type { RootNavigation } from "../../navigation/routes";
import type { ChannelRuleProps } from "./AffectedRuleList";

export function ChannelRuleSection({ channel, rules }: ChannelRuleProps) {
  const navigation = useNavigation<RootNavigation>();
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const { deviceId } = channel;
  const isFull = isRuleLimitReached(useAlarmRules(deviceId).data ?? []);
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
            disabled={isOffline}
            onPress={() => navigation.navigate("AlarmRuleEdit", { deviceId, ruleId: rule.id })}
          />
        ))}
        <ListRow
          chevron
          icon="add_alert"
          iconTone="link"
          title="Add alarm rule"
          subtitle={isFull ? `A device can have ${MAX_RULE_COUNT} rules. Delete one to add another.` : undefined}
          disabled={isOffline || isFull}
          onPress={() => navigation.navigate("AlarmRuleEdit", { deviceId, channelId: channel.id })}
        />
      </ListGroup>
    </>
  );
}

function formatRuleStatus(rule: AlarmRule, now: number): string {
  if (!rule.enabled) return "Rule off";
  return rule.shelvedUntil ? formatShelvingEnd(rule.shelvedUntil, now) : formatRuleTiming(rule);
}
