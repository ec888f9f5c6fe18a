import { StyleSheet, View } from "react-native";

import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { ThemedText } from "./ThemedText";

const COLOR_NAMES = {
  danger: { face: "badge", content: "onBadge" },
  accent: { face: "primaryFace", content: "onPrimary" },
  neutral: { face: "secondaryFace", content: "onSecondary" },
} as const;

interface BadgeProps {
  readonly label: string;
  readonly tone?: keyof typeof COLOR_NAMES;
}

export function Badge({ label, tone = "danger" }: BadgeProps) {
  const { colors } = useTheme();
  const { face, content } = COLOR_NAMES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[face] }]}>
      <ThemedText variant="caption" weight="semiBold" color={colors[content]} numberOfLines={1}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 22, alignItems: "center", paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADII.pill },
});
