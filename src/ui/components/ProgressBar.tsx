import { StyleSheet, View } from "react-native";

import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  readonly label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primaryFace }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill },
});
