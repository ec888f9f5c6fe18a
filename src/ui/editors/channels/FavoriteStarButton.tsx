import { useFavoriteToggle } from "../../../app/favorites/useFavoriteToggle";
import { useIsOffline } from "../../../app/live/useIsOffline";
import type { Channel } from "../../../protocol/api/types";
import { IconButton } from "../../components/IconButton";
import { showToast } from "../../components/showToast";

export function FavoriteStarButton({ channel }: { readonly channel: Channel }) {
  const { isAvailable, isFavorite, toggleFavorite } = useFavoriteToggle(channel, showToast);
  const isOffline = useIsOffline();
  if (!isAvailable) return null;
  return (
    <IconButton
      icon="star"
      label={`Favorite ${channel.name}`}
      tone={isFavorite ? "accent" : "default"}
      outlined={!isFavorite}
      selected={isFavorite}
      disabled={isOffline}
      onPress={toggleFavorite}
    />
  );
}
