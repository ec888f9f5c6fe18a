import { Pressable, StyleSheet, View, type ViewProps } from "react-native";

import { SURFACE_COLOR_NAMES, type SurfaceTone } from "../theme/colors";
import { OPACITIES, RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

interface CardProps extends ViewProps {
  readonly tone?: SurfaceTone;
  readonly onPress?: () => void;
}

export function Card({ tone = "default", onPress, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[SURFACE_COLOR_NAMES[tone]] }, style];
  if (!onPress) {
    return <View {...viewProps} style={cardStyle} />;
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADII.card },
  pressed: { opacity: OPACITIES.pressed },
});
