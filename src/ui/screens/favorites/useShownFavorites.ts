import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { appendNewFavorites } from "../../../app/favorites/favoriteLists";
import type { FavoriteChannel } from "../../../app/favorites/favoriteQueries";

const NO_FAVORITES: readonly FavoriteChannel[] = [];

/** Keeps an unstarred channel until the screen loses focus, so that no other relay moves under the finger. */
export function useShownFavorites(favorites = NO_FAVORITES): readonly FavoriteChannel[] {
  const isFocused = useIsFocused();
  const [previousFavorites, setPreviousFavorites] = useState(favorites);
  const shownFavorites = isFocused ? appendNewFavorites(previousFavorites, favorites) : favorites;
  if (shownFavorites !== previousFavorites) setPreviousFavorites(shownFavorites);
  return shownFavorites;
}
