import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "../../protocol/api/apiClient";
import type { Schemas } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";

export type FavoriteChannel = Schemas["FavoriteChannelResponse"];

export function getFavoritesQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.favorites,
    queryFn: async () => (await unwrapResponse(api.GET("/api/v1/me/favorites"))).items,
  });
}

/** The account's starred channels, in the order in which they were starred. */
export function useFavoriteChannels(): UseQueryResult<FavoriteChannel[]> {
  return useQuery(getFavoritesQueryOptions(useServices().api));
}
