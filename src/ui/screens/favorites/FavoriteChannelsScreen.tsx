import { useDeviceQueries } from "../../../app/devices/deviceQueries";
import { listDeviceIds } from "../../../app/favorites/favoriteLists";
import { useFavoriteChannels } from "../../../app/favorites/favoriteQueries";
import { useFavoriteSparklines } from "../../../app/trends/sparklineQueries";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SkeletonList } from "../../components/SkeletonList";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import type { HomeTabProps } from "../../navigation/routes";
import { ControlsOfflineBanner } from "../dashboard/ControlsOfflineBanner";
import { FavoriteDeviceSection } from "./FavoriteDeviceSection";
import { useShownFavorites } from "./useShownFavorites";

export function FavoriteChannelsScreen({ navigation }: HomeTabProps<"Favorites">) {
  const favoritesQuery = useFavoriteChannels();
  const sparklineQuery = useFavoriteSparklines();
  const { data, dataUpdatedAt } = favoritesQuery;
  const favorites = useShownFavorites(data);
  const deviceIds = listDeviceIds(favorites);
  const deviceQueries = useDeviceQueries(deviceIds);

  if (!data) {
    return (
      <ScrollContainer>
        <QueryPlaceholder
          query={favoritesQuery}
          errorTitle="Couldn’t load your favorites"
          skeleton={<SkeletonList variant="cards" count={3} />}
        />
      </ScrollContainer>
    );
  }

  const queries = [favoritesQuery, sparklineQuery, ...deviceQueries];
  const updateTimes = deviceQueries.filter((query) => query.data).map((query) => query.dataUpdatedAt);
  return (
    <ScrollContainer onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}>
      <ControlsOfflineBanner lastUpdatedAt={updateTimes.length > 0 ? Math.min(...updateTimes) : dataUpdatedAt} />
      {deviceIds.map((deviceId) => (
        <FavoriteDeviceSection
          key={deviceId}
          deviceId={deviceId}
          favorites={favorites}
          barsByChannelId={sparklineQuery.data}
        />
      ))}
      {favorites.length === 0 && (
        <EmptyListMessage
          icon="star"
          title="No favorites yet"
          message="Keep what you use most, from all your devices, on one screen. Tap the star on an output, or tap any pencil and then the star."
          action={{ label: "Go to devices", onPress: () => navigation.navigate("Devices") }}
        />
      )}
    </ScrollContainer>
  );
}
