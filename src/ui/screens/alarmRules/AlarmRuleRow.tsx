import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useSetRuleShelving, useUpdateAlarmRule } from "../../../app/alarmRules/alarmRuleQueries";
import { formatRuleTiming, formatRuleTitle, formatShelvingEnd } from "../../../app/alarmRules/alarmRuleTexts";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { attachUnits } from "../../../app/format/attachUnits";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { AlarmRule, Channel } from "../../../protocol/api/types";
import { Badge } from "../../components/Badge";
import { Banner } from "../../components/Banner";
import { InlineError } from "../../components/InlineError";
import { ListRow } from "../../components/ListRow";
import { ToggleSwitch } from "../../components/ToggleSwitch";
import { CHANNEL_ICONS } from "../../editors/alarmRules/channelIcons";
import type { RootNavigation } from "../../navigation/routes";
import { SPACING } from "../../theme/metrics";
import { joinLabelParts } from "../joinLabelParts";

interface AlarmRuleRowProps {
  readonly rule: AlarmRule;
  readonly channel: Channel;
  readonly inAlarm: boolean;
  readonly canEdit: boolean;
  readonly now: number;
}

export const AlarmRuleRow = memo(function AlarmRuleRow({ rule, channel, inAlarm, canEdit, now }: AlarmRuleRowProps) {
  const navigation = useNavigation<RootNavigation>();
  const isOffline = useIsOffline();
  const updateRule = useUpdateAlarmRule();
  const setShelving = useSetRuleShelving(rule.id);
  const title = formatRuleTitle(rule, channel);
  const timing = formatRuleTiming(rule);
  const stateText = rule.enabled ? "Rule on" : "Rule off";
  const error = updateRule.error ?? setShelving.error;

  function setEnabled(enabled: boolean): void {
    setShelving.reset();
    updateRule.mutate({ id: rule.id, enabled });
  }

  function resumeRule(): void {
    updateRule.reset();
    setShelving.mutate(null);
  }

  const ownerProps = {
    trailing: (
      <ToggleSwitch
        label={title}
        value={rule.enabled}
        busy={updateRule.isPending}
        disabled={isOffline}
        onChange={setEnabled}
      />
    ),
    onPress: () => navigation.navigate("AlarmRuleEdit", { deviceId: rule.deviceId, ruleId: rule.id }),
  };
  // An enabled rule has no badge, which would read as the state of its channel.
  const readOnlyProps = { value: !rule.enabled && <Badge label={stateText} tone="neutral" /> };
  const resumeAction = {
    label: "Resume",
    accessibilityLabel: `Resume ${title}`,
    busy: setShelving.isPending,
    disabled: isOffline,
    onPress: resumeRule,
  };

  return (
    <>
      <ListRow
        {...(canEdit ? ownerProps : readOnlyProps)}
        aria-label={joinLabelParts([title, inAlarm && "in alarm", timing, rule.shelvedUntil ? "Paused" : stateText])}
        icon={inAlarm ? "warning" : CHANNEL_ICONS[channel.kind]}
        iconTone={inAlarm ? "danger" : "secondary"}
        title={attachUnits(title)}
        subtitle={attachUnits(timing)}
      />
      {rule.shelvedUntil && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            icon="pause_circle"
            message={formatShelvingEnd(rule.shelvedUntil, now)}
            action={canEdit ? resumeAction : undefined}
          />
        </View>
      )}
      {error && (
        <View style={styles.notice}>
          <InlineError message={getErrorMessage(error)} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
});
