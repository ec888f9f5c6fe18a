import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { AlarmRule, Schemas } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { cacheSavedData } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";

export type RuleSettings = Pick<
  AlarmRule,
  "channelId" | "condition" | "threshold" | "deadband" | "holdSec" | "repeatMin"
>;
export type ShelvingDurationMin = Schemas["ShelveAlarmRuleRequest"]["durationMin"];
type RuleMutation<Variables> = UseMutationResult<AlarmRule, Error, Variables>;

/** Oldest first. */
export function useAlarmRules(deviceId: string): UseQueryResult<AlarmRule[]> {
  const { api } = useServices();
  const params = { path: { id: deviceId } };
  return useQuery({
    queryKey: queryKeys.alarmRules(deviceId),
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/devices/{id}/alarm-rules", { params }))).items,
  });
}

export function useCreateAlarmRule(deviceId: string): RuleMutation<RuleSettings> {
  const { api } = useServices();
  return useRuleMutation((body) =>
    unwrapResponse(api.POST("/api/v1/devices/{id}/alarm-rules", { params: { path: { id: deviceId } }, body })),
  );
}

export function useUpdateAlarmRule(): RuleMutation<{ id: string } & Schemas["UpdateAlarmRuleRequest"]> {
  const { api } = useServices();
  return useRuleMutation(({ id, ...body }) =>
    unwrapResponse(api.PATCH("/api/v1/alarm-rules/{id}", { params: { path: { id } }, body })),
  );
}

/** A null duration resumes the rule. */
export function useSetRuleShelving(ruleId: string): RuleMutation<ShelvingDurationMin | null> {
  const { api } = useServices();
  const params = { path: { id: ruleId } };
  return useRuleMutation((durationMin) =>
    durationMin === null
      ? unwrapResponse(api.DELETE("/api/v1/alarm-rules/{id}/shelving", { params }))
      : unwrapResponse(api.PUT("/api/v1/alarm-rules/{id}/shelving", { params, body: { durationMin } })),
  );
}

export function useDeleteAlarmRule(): UseMutationResult<unknown, Error, AlarmRule> {
  const { api } = useServices();
  const updateCachedRules = useUpdateCachedRules();
  return useMutation({
    mutationFn: ({ id }) => api.DELETE("/api/v1/alarm-rules/{id}", { params: { path: { id } } }),
    onSuccess: (_, { id, deviceId }) => updateCachedRules(deviceId, (rules) => rules.filter((rule) => rule.id !== id)),
  });
}

function useRuleMutation<Variables>(mutationFn: (variables: Variables) => Promise<AlarmRule>): RuleMutation<Variables> {
  const updateCachedRules = useUpdateCachedRules();
  return useMutation({
    mutationFn,
    onSuccess: (rule) => updateCachedRules(rule.deviceId, (rules) => upsertRule(rules, rule)),
  });
}

function useUpdateCachedRules(): (deviceId: string, update: (rules: AlarmRule[]) => AlarmRule[]) => Promise<void> {
  const { queryClient } = useServices();
  return (deviceId, update) => {
    const queryKey = queryKeys.alarmRules(deviceId);
    return cacheSavedData(queryClient, queryKey, () => {
      queryClient.setQueryData<AlarmRule[]>(queryKey, (rules) => rules && update(rules));
    });
  };
}

function upsertRule(rules: readonly AlarmRule[], savedRule: AlarmRule): AlarmRule[] {
  if (!rules.some(({ id }) => id === savedRule.id)) return [...rules, savedRule];
  return rules.map((rule) => (rule.id === savedRule.id ? savedRule : rule));
}
