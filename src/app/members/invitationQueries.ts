import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Invitation } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";
import { useCurrentUser } from "../session/useCurrentUser";

/** The invitations to the user's address. The server lists none until that is verified. */
export function useReceivedInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.receivedInvitations,
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/invitations"))).items,
    enabled: useCurrentUser().emailVerified,
  });
}

export function useDeviceInvitations(deviceId: string): UseQueryResult<Invitation[]> {
  const { api } = useServices();
  const params = { path: { id: deviceId } };
  return useQuery({
    queryKey: queryKeys.deviceInvitations(deviceId),
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/devices/{id}/invitations", { params }))).items,
  });
}

/** Takes the e-mail address. Inviting an address again renews its invitation. */
export function useCreateInvitation(deviceId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (email) =>
      api.POST("/api/v1/devices/{id}/invitations", { params: { path: { id: deviceId } }, body: { email } }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.deviceInvitations(deviceId)),
  });
}

export function useAcceptInvitation({ id }: Invitation): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.POST("/api/v1/invitations/{id}/accept", { params: { path: { id } } }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.devices, queryKeys.receivedInvitations),
  });
}

/** Declines the invitation for its recipient, and revokes it for the device's owner. */
export function useDeleteInvitation({ id, deviceId }: Invitation): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.DELETE("/api/v1/invitations/{id}", { params: { path: { id } } }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.deviceInvitations(deviceId), queryKeys.receivedInvitations),
  });
}
