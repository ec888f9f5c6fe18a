import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import { useEffect, useMemo, useRef, useState } from "react";
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";

import { useTheme } from "../theme/useTheme";
import { TopTab } from "./TopTab";
import { TopTabIndicator } from "./TopTabIndicator";

// VoiceOver announces tabs only inside a "tabbar", a role that Android rejects.
const TAB_BAR_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";

interface TopTabBarProps extends MaterialTopTabBarProps {
  /** Keyed by route name. */
  readonly badgeCounts?: Readonly<Record<string, number | undefined>>;
}

export function TopTabBar({ state, descriptors, navigation, position, badgeCounts }: TopTabBarProps) {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const [layoutsByKey, setLayoutsByKey] = useState<Readonly<Record<string, LayoutRectangle>>>({});
  const tabLayouts = state.routes.flatMap(({ key }) => layoutsByKey[key] ?? []);
  const indicatorPosition = useIndicatorPosition({ state, position });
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
    <View accessibilityRole={TAB_BAR_ROLE} style={{ backgroundColor: colors.surface }}>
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
            onLayout={(layout) => setLayoutsByKey((layouts) => ({ ...layouts, [route.key]: layout }))}
          />
        ))}
        {tabLayouts.length === state.routes.length && (
          <TopTabIndicator position={indicatorPosition} tabLayouts={tabLayouts} />
        )}
      </ScrollView>
    </View>
  );
}

/** The iOS pager stops reporting its position once its page count has changed. The selected index then stands in. */
function useIndicatorPosition({ state, position }: Pick<MaterialTopTabBarProps, "state" | "position">) {
  const [initialTabCount] = useState(state.routes.length);
  const [hasTabCountChanged, setHasTabCountChanged] = useState(false);
  if (!hasTabCountChanged && state.routes.length !== initialTabCount) setHasTabCountChanged(true);
  const selectedPosition = useMemo(() => new Animated.Value(state.index), [state.index]);
  return hasTabCountChanged ? selectedPosition : position;
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
});
