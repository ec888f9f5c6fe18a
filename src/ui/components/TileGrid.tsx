import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../theme/metrics";

interface TileGridProps {
  readonly maxColumnCount: number;
  /** At the default text size. */
  readonly minTileWidth: number;
  /** Each needs a key. */
  readonly children: readonly ReactElement[];
}

/** Equal columns across the screen's content width, with fewer of them on a narrow screen or with large text. */
export function TileGrid({ maxColumnCount, minTileWidth, children }: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  if (children.length === 0) return null;
  const contentWidth = width - 2 * SPACING.screen;
  const fittingCount = Math.floor((contentWidth + SPACING.gap) / (minTileWidth * fontScale + SPACING.gap));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  return (
    <View style={styles.grid}>
      {children.map((tile) => (
        // Rounding down keeps the last column from wrapping.
        <View key={tile.key} style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.gap / 2 },
  cell: { padding: SPACING.gap / 2 },
});
