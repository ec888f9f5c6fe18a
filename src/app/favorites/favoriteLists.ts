import type { FavoriteChannel } from "./favoriteQueries";

/** Appends the entries of `favorites` that `shownFavorites` lacks. Returns `shownFavorites` itself if there are none. */
export function appendNewFavorites(
  shownFavorites: readonly FavoriteChannel[],
  favorites: readonly FavoriteChannel[],
): readonly FavoriteChannel[] {
  const shownIds = new Set(shownFavorites.map(({ channelId }) => channelId));
  const newFavorites = favorites.filter(({ channelId }) => !shownIds.has(channelId));
  return newFavorites.length === 0 ? shownFavorites : [...shownFavorites, ...newFavorites];
}

/** In the order of each device's first favorite. */
export function listDeviceIds(favorites: readonly FavoriteChannel[]): string[] {
  return [...new Set(favorites.map(({ deviceId }) => deviceId))];
}
