import { Animated, StyleSheet, type LayoutRectangle } from "react-native";

import { useTheme } from "../theme/useTheme";

// The native driver animates only transforms, so a bar of constant width is scaled.
const BASE_WIDTH = 100;

interface TopTabIndicatorProps {
  /** The pager's fractional tab index. */
  readonly position: Animated.AnimatedInterpolation<number>;
  /** At least two, in the order of the tabs. */
  readonly tabLayouts: readonly LayoutRectangle[];
}

export function TopTabIndicator({ position, tabLayouts }: TopTabIndicatorProps) {
  const { colors } = useTheme();

  function interpolateLayouts(getOutput: (layout: LayoutRectangle) => number) {
    const inputRange = tabLayouts.map((_, index) => index);
    return position.interpolate({ inputRange, outputRange: tabLayouts.map(getOutput), extrapolate: "clamp" });
  }

  const transform = [
    { translateX: interpolateLayouts(({ x, width }) => x + (width - BASE_WIDTH) / 2) },
    { scaleX: interpolateLayouts(({ width }) => width / BASE_WIDTH) },
  ];
  return <Animated.View style={[styles.indicator, { backgroundColor: colors.accent, transform }]} />;
}

const styles = StyleSheet.create({
  indicator: { position: "absolute", left: 0, bottom: 0, width: BASE_WIDTH, height: 3, pointerEvents: "none" },
});
