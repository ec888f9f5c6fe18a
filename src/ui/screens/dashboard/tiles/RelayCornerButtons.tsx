import type { PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useFavoriteToggle } from "../../../../app/favorites/useFavoriteToggle";
import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/showToast";
import { MIN_TOUCH_SIZE } from "../../../theme/metrics";
import { useTheme } from "../../../theme/useTheme";
import type { ChannelTileProps } from "./ChannelTileProps";
import { useOpenChannelEditor } from "./useOpenChannelEditor";

/** How far the strip reaches up over the tile. */
export const CORNER_STRIP_OVERLAP = 32;

const EDGE_HEIGHT = 2;

/** The strip covers the tile's full width, so that a touch that misses a button does not switch the relay. */
export function RelayCornerButtons({ channel, availability }: ChannelTileProps) {
  const { colors } = useTheme();
  const openEditor = useOpenChannelEditor(channel);
  const { isAvailable, isFavorite, toggleFavorite } = useFavoriteToggle(channel, showToast);
  const hasConnection = availability !== "phoneOffline";
  return (
    // A view with layout styles only would be flattened, and touches would reach the tile below it.
    <View collapsable={false} style={styles.strip}>
      {hasConnection && isAvailable && (
        <CornerButton
          label={`Favorite ${channel.name}`}
          selected={isFavorite}
          faceColor={colors.neutralFace}
          edgeColor={colors.neutralEdge}
          onPress={toggleFavorite}
        >
          <Icon name="star" size={19} outlined={!isFavorite} color={isFavorite ? colors.highlight : colors.onNeutral} />
        </CornerButton>
      )}
      <View style={styles.spacer} />
      {hasConnection && (
        <CornerButton
          label={`Edit ${channel.name}`}
          faceColor={colors.selected}
          edgeColor={colors.selectedEdge}
          onPress={openEditor}
        >
          <Icon name="edit" size={18} color={colors.onSelected} />
        </CornerButton>
      )}
    </View>
  );
}

interface CornerButtonProps extends PropsWithChildren {
  readonly label: string;
  readonly selected?: boolean;
  readonly faceColor: string;
  readonly edgeColor: string;
  readonly onPress: () => void;
}

function CornerButton({ label, selected, faceColor, edgeColor, onPress, children }: CornerButtonProps) {
  return (
    <Pressable role="button" aria-label={label} aria-selected={selected} onPress={onPress} style={styles.touchTarget}>
      {({ pressed }) => (
        <View style={[styles.edge, { backgroundColor: edgeColor }]}>
          <View style={[styles.face, { backgroundColor: pressed ? edgeColor : faceColor }]}>{children}</View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    marginTop: -CORNER_STRIP_OVERLAP,
    marginBottom: -8,
    marginHorizontal: -4,
  },
  spacer: { flex: 1 },
  touchTarget: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  edge: { paddingBottom: EDGE_HEIGHT, borderRadius: 8 },
  face: { width: 32, height: 30, alignItems: "center", justifyContent: "center", borderRadius: 8 },
});
