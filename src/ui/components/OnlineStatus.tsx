import { StyleSheet, View } from "react-native";

import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { ThemedText } from "./ThemedText";

interface OnlineStatusProps {
  readonly online: boolean;
  /** States the status in words, such as "Online · Wi-Fi". */
  readonly label: string;
}

export function OnlineStatus({ online, label }: OnlineStatusProps) {
  const { colors } = useTheme();
  const dotStyle = online ? { backgroundColor: colors.success } : { borderWidth: 1, borderColor: colors.secondaryText };
  return (
    <View style={styles.status}>
      <View style={[styles.dot, dotStyle]} />
      <ThemedText variant="caption" tone="secondary" style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
