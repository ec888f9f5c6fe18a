import { ThemedText } from "../../components/ThemedText";
import type { HomeTabProps } from "../../navigation/routes";

export function FavoriteChannelsScreen({ route }: HomeTabProps<"Favorites">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
