import { Pressable, StyleSheet, type LayoutRectangle } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "../theme/metrics";
import { MAX_HEADER_FONT_SCALE } from "../theme/typography";
import { useIsLargeText } from "../theme/useIsLargeText";
import { useTheme } from "../theme/useTheme";
import { Badge } from "./Badge";
import { ThemedText } from "./ThemedText";

const MAX_BADGE_COUNT = 99;

interface TopTabProps {
  readonly label: string;
  readonly selected: boolean;
  readonly badgeCount?: number;
  readonly onPress: () => void;
  readonly onLayout: (layout: LayoutRectangle) => void;
}

export function TopTab({ label, selected, badgeCount = 0, onPress, onLayout }: TopTabProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={selected}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}
      style={({ pressed }) => [
        styles.tab,
        isLargeText && styles.wideTab,
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <ThemedText
        variant="label"
        weight="semiBold"
        tone={selected ? "accent" : "secondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </ThemedText>
      {badgeCount > 0 && <Badge label={badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount)} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
    padding: SPACING.tiny,
  },
  wideTab: { paddingHorizontal: SPACING.small },
});
