import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Member, Schemas } from "../../protocol/api/types";
import { refreshDevice } from "../devices/refreshDevice";
import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";

export const ROLE_LABELS: Record<Member["role"], string> = { owner: "Owner", operator: "Operator" };

export function useMembers(deviceId: string): UseQueryResult<Member[]> {
  const { api } = useServices();
  const params = { path: { id: deviceId } };
  return useQuery({
    queryKey: queryKeys.members(deviceId),
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/devices/{id}/members", { params }))).items,
  });
}

export function useTransferOwnership(
  deviceId: string,
  userId: string,
): UseMutationResult<unknown, Error, Omit<Schemas["UpdateMemberRequest"], "role">> {
  const { api, queryClient } = useServices();
  const params = { path: { id: deviceId, userId } };
  return useMutation({
    mutationFn: (credentials) =>
      api.PATCH("/api/v1/devices/{id}/members/{userId}", { params, body: { ...credentials, role: "owner" } }),
    onSuccess: () => refreshDevice(queryClient, deviceId),
  });
}

export function useRemoveMember(deviceId: string): UseMutationResult<unknown, Error, Member> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ userId }) =>
      api.DELETE("/api/v1/devices/{id}/members/{userId}", { params: { path: { id: deviceId, userId } } }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.members(deviceId)),
  });
}
