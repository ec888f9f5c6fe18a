import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../theme/useTheme";
import { TopTab } from "./TopTab";

interface TopTabBarProps extends MaterialTopTabBarProps {
  /** Keyed by route name. */
  readonly badgeCounts?: Readonly<Record<string, number | undefined>>;
}

export function TopTabBar({ state, descriptors, navigation, badgeCounts }: TopTabBarProps) {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = contentWidth - useWindowDimensions().width;
  const selectedFraction = state.index / Math.max(1, state.routes.length - 1);

  // Large text makes the tabs overflow. Scrolling in proportion keeps the selected one visible.
  useEffect(() => {
    if (overflowWidth > 0) {
      scrollRef.current?.scrollTo({ x: overflowWidth * selectedFraction });
    }
  }, [overflowWidth, selectedFraction]);

  function selectRoute(route: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={{ backgroundColor: colors.surface }}>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => (
          <TopTab
            key={route.key}
            label={descriptors[route.key]?.options.title ?? route.name}
            selected={index === state.index}
            badgeCount={badgeCounts?.[route.name]}
            onPress={() => selectRoute(route)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
});
