import { useInfiniteQuery } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Schemas } from "../../protocol/api/types";
import { MEMORY_ONLY_OPTIONS } from "../query/persistedQueries";
import { queryKeys } from "../query/queryKeys";
import type { PagedQuery } from "../query/useNextPageRequest";
import { useServices } from "../services/ServicesProvider";
import { convertToTimeRange, type LocalDateRange } from "../time/dateRanges";

export interface HistoryFilter {
  readonly channelId?: string;
  readonly dateRange?: LocalDateRange;
}

/** Newest first. While `isLive` is false, live events refetch nothing, and further pages can still be loaded. */
export function useHistory(
  deviceId: string,
  { channelId, dateRange }: HistoryFilter,
  isLive: boolean,
): PagedQuery<Schemas["HistoryListResponse"]> {
  const { api } = useServices();
  const query = { channelId, ...(dateRange && convertToTimeRange(dateRange)) };
  return useInfiniteQuery({
    queryKey: [...queryKeys.history(deviceId), query],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET("/api/v1/devices/{id}/history", { params: { path: { id: deviceId }, query: { ...query, cursor } } }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: isLive,
    // Loading a page clears an invalidation, so the list must refetch whenever it becomes live again.
    staleTime: 0,
    ...((channelId || dateRange) && MEMORY_ONLY_OPTIONS),
  });
}
