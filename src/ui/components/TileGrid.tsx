import { useContext, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { LayoutShiftContext } from "./LayoutShiftGuard";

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
  const reportLayoutShift = useContext(LayoutShiftContext);
  if (children.length === 0) return null;
  const contentWidth = width - 2 * SPACING.screen;
  const fittingCount = Math.floor((contentWidth + SPACING.gap) / (minTileWidth * fontScale + SPACING.gap));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  // Rounding down keeps the last column from wrapping.
  const cellWidthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {children.map((tile) => (
        <View key={tile.key} onLayout={reportLayoutShift} style={[styles.cell, { width: `${cellWidthPercent}%` }]}>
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
