import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";

export function refreshDevice(queryClient: QueryClient, deviceId: string): Promise<void> {
  return refreshQueries(queryClient, queryKeys.device(deviceId), queryKeys.devices);
}
