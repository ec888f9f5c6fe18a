import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Channel, Schemas } from "../../protocol/api/types";
import { refreshDevice } from "../devices/refreshDevice";
import { useServices } from "../services/ServicesProvider";
import type { ChannelSettings } from "./channelSettings";
import type { IrSlot } from "./irCodes";

export function useUpdateChannel(
  deviceId: string,
): UseMutationResult<unknown, Error, { id: string; body: Schemas["UpdateChannelRequest"] }> {
  const { api } = useServices();
  return useChannelMutation(deviceId, ({ id, body }) =>
    api.PATCH("/api/v1/channels/{id}", { params: { path: { id } }, body }),
  );
}

export function useCreateIrEntry(deviceId: string): UseMutationResult<Channel, Error, ChannelSettings> {
  const { api } = useServices();
  return useChannelMutation(deviceId, ({ name, onText, offText, linkedCtIndex, ctThreshold }) => {
    const body = { name, onText, offText, linkedCtIndex, ctThreshold };
    return unwrapResponse(api.POST("/api/v1/devices/{id}/channels", { params: { path: { id: deviceId } }, body }));
  });
}

export function useDeleteIrEntry(
  deviceId: string,
): UseMutationResult<unknown, Error, { id: string; confirmRuleChange: boolean }> {
  const { api } = useServices();
  return useChannelMutation(deviceId, ({ id, ...query }) =>
    api.DELETE("/api/v1/channels/{id}", { params: { path: { id }, query } }),
  );
}

export function useSaveIrCode({
  id,
  deviceId,
}: Channel): UseMutationResult<unknown, Error, { slot: IrSlot; payload: string }> {
  const { api } = useServices();
  return useChannelMutation(deviceId, ({ slot, payload }) =>
    api.PUT("/api/v1/channels/{id}/ir-codes/{slot}", { params: { path: { id, slot } }, body: { payload } }),
  );
}

export function useDeleteIrCode({ id, deviceId }: Channel): UseMutationResult<unknown, Error, IrSlot> {
  const { api } = useServices();
  return useChannelMutation(deviceId, (slot) =>
    api.DELETE("/api/v1/channels/{id}/ir-codes/{slot}", { params: { path: { id, slot } } }),
  );
}

function useChannelMutation<Data, Variables>(
  deviceId: string,
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({ mutationFn, onSuccess: () => refreshDevice(queryClient, deviceId) });
}
