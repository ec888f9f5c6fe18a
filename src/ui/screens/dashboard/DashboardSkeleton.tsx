import { StyleSheet, View } from "react-native";

import { SkeletonBlock } from "../../components/SkeletonBlock";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/metrics";
import { RELAY_TILE_HEIGHT } from "./tiles/RelayTile";

const SECTIONS = [
  { columnCount: 3, height: RELAY_TILE_HEIGHT },
  { columnCount: 1, height: 156 },
  { columnCount: 1, height: 80 },
  { columnCount: 2, height: 66 },
];

export function DashboardSkeleton() {
  return (
    <View accessible role="progressbar" aria-busy aria-label="Loading" style={styles.stack}>
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
      {SECTIONS.map(({ columnCount, height }, sectionIndex) => (
        <View key={sectionIndex} style={styles.stack}>
          <SkeletonBlock width={88} height={13} style={styles.title} />
          <View style={styles.row}>
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <SkeletonBlock key={columnIndex} height={height} style={styles.tile} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  title: { marginTop: SPACING.small },
  row: { flexDirection: "row", gap: SPACING.gap },
  tile: { flex: 1 },
});
