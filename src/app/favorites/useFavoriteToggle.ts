import { useMutation, useQuery } from "@tanstack/react-query";

import type { Channel } from "../../protocol/api/types";
import { getErrorMessage } from "../errors/errorMessages";
import { queryKeys } from "../query/queryKeys";
import { cacheSavedData } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";
import { useSession } from "../session/useSession";
import { getFavoritesQueryOptions } from "./favoriteQueries";

interface FavoriteToggle {
  /** False for a guest, because favorites belong to an account. */
  readonly isAvailable: boolean;
  readonly isFavorite: boolean;
  readonly toggleFavorite: () => void;
}

interface FailureNotice {
  readonly title: string;
  readonly message: string;
  readonly tone: "danger";
}

/** `isFavorite` changes at once, and changes back if the server does not save it. */
export function useFavoriteToggle(
  { id, deviceId }: Pick<Channel, "id" | "deviceId">,
  onFailure: (notice: FailureNotice) => void,
): FavoriteToggle {
  const { api, queryClient } = useServices();
  const isAvailable = useSession().status === "signedIn";
  const queryOptions = getFavoritesQueryOptions(api);
  const { data: isSaved = false } = useQuery({
    ...queryOptions,
    enabled: isAvailable,
    select: (favorites) => favorites.some(({ channelId }) => channelId === id),
  });

  const { mutate, isPending, variables } = useMutation({
    // The scope sends quick taps on one star in order.
    scope: { id: `favorite:${id}` },
    mutationFn: (isFavorite: boolean) => {
      const options = { params: { path: { id } } };
      return isFavorite
        ? api.PUT("/api/v1/me/favorites/{id}", options)
        : api.DELETE("/api/v1/me/favorites/{id}", options);
    },
    onSuccess: (_response, isFavorite) =>
      cacheSavedData(queryClient, queryKeys.favorites, () => {
        queryClient.setQueryData(queryOptions.queryKey, (favorites = []) => {
          const otherFavorites = favorites.filter(({ channelId }) => channelId !== id);
          return isFavorite ? [...otherFavorites, { deviceId, channelId: id }] : otherFavorites;
        });
      }),
    onError: (error) => onFailure({ title: "Favorites not changed", message: getErrorMessage(error), tone: "danger" }),
  });

  const isFavorite = isPending ? variables : isSaved;
  return { isAvailable, isFavorite, toggleFavorite: () => mutate(!isFavorite) };
}
