import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

interface ListGroupItemProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row's part of a group's surface. A virtualized list uses it directly. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.item, { backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  separator: { height: 1, marginHorizontal: SPACING.card },
});
