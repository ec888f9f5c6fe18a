import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { AlarmRule, Channel } from "../../protocol/api/types";
import { formatAlarmTitle } from "../alarms/alarmTitles";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";

/** Empty until the rules have loaded. The server checks every change against them in any case. */
export function useChannelRules(id: string, channelId: string | undefined): AlarmRule[] {
  const { api } = useServices();
  const { data: rules = [] } = useQuery({
    queryKey: queryKeys.alarmRules(id),
    queryFn: async () =>
      (await unwrapResponse(api.GET("/api/v1/devices/{id}/alarm-rules", { params: { path: { id } } }))).items,
  });
  return rules.filter((rule) => rule.channelId === channelId);
}

export function formatRuleTitle(rule: AlarmRule, channel: Channel): string {
  return formatAlarmTitle({ ...rule, kind: "rule", channel, unit: channel.unit });
}
