import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Alarm } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";

/** Newest first. */
export function useDeviceActiveAlarms(deviceId: string): UseQueryResult<Alarm[]> {
  const { api } = useServices();
  const query = { deviceId, status: "active" } as const;
  return useQuery({
    queryKey: [...queryKeys.alarms, query],
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/alarms", { params: { query } }))).items,
  });
}
