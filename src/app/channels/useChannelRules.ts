import type { AlarmRule } from "../../protocol/api/types";
import { useAlarmRules } from "../alarmRules/alarmRuleQueries";

/** Empty until the rules have loaded. The server checks every change against them in any case. */
export function useChannelRules(deviceId: string, channelId: string | undefined): AlarmRule[] {
  const { data: rules = [] } = useAlarmRules(deviceId);
  return rules.filter((rule) => rule.channelId === channelId);
}
