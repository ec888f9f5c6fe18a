import { StyleSheet, View } from "react-native";

import { ThemedText } from "../../components/ThemedText";
import { SPACING } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";

export function AlarmNote({ note }: { readonly note: string | null }) {
  const { colors } = useTheme();
  if (!note) return null;
  return (
    <View style={[styles.note, { borderColor: colors.controlBorder }]}>
      <ThemedText variant="caption">{note}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: SPACING.tiny, paddingLeft: SPACING.small, borderLeftWidth: 2 },
});
