import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Schemas } from "../../protocol/api/types";
import { formatCount } from "../format/numbers";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";

export type OwnedDevice = Schemas["OwnedDeviceResponse"];

/** The devices that are deleted with the account. */
export function useOwnedDevices(): UseQueryResult<OwnedDevice[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.ownedDevices,
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/me/owned-devices"))).items,
    staleTime: 0,
  });
}

export function formatAffectedMembers({ otherMemberNames }: OwnedDevice): string {
  if (otherMemberNames.length === 0) return "No other members";
  return `${otherMemberNames.join(", ")} will lose access and alarms`;
}

export function formatDeletionLabel(ownedDeviceCount: number): string {
  return ownedDeviceCount === 0 ? "Delete my account" : `Delete account and ${formatCount(ownedDeviceCount, "device")}`;
}
