import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";

import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

interface SkeletonBlockProps {
  readonly height: number;
  readonly width?: DimensionValue;
  readonly style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ height, width, style }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={[{ height, width, borderRadius: RADII.card, backgroundColor: colors.pressed }, style]} />;
}
