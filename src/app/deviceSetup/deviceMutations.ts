import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Device, Schemas } from "../../protocol/api/types";
import { refreshDevice } from "../devices/refreshDevice";
import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";
import { useCurrentUser } from "../session/useCurrentUser";

export function useClaimDevice(): UseMutationResult<Device, Error, Schemas["ClaimDeviceRequest"]> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST("/api/v1/devices", { body })),
    onSuccess: () => refreshQueries(queryClient, queryKeys.devices),
  });
}

export function useRenameDevice(deviceId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (name) => api.PATCH("/api/v1/devices/{id}", { params: { path: { id: deviceId } }, body: { name } }),
    onSuccess: () => refreshDevice(queryClient, deviceId),
  });
}

/** Deletes the device for its owner, and ends the membership for an operator. */
export function useRemoveDevice({ id, role }: Device): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  const userId = useCurrentUser().id;
  return useMutation({
    mutationFn: async () =>
      role === "owner"
        ? api.DELETE("/api/v1/devices/{id}", { params: { path: { id } } })
        : api.DELETE("/api/v1/devices/{id}/members/{userId}", { params: { path: { id, userId } } }),
    onSuccess: () => refreshQueries(queryClient, queryKeys.devices),
  });
}
