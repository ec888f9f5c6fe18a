import { StyleSheet, View } from "react-native";

import { FirstLineIcon } from "./FirstLineIcon";
import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

interface InlineErrorProps {
  readonly message: string;
}

/** An error beside the field or control that caused it. */
export function InlineError({ message }: InlineErrorProps) {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <FirstLineIcon textVariant="note" name="error" size={18} tone="danger" />
      <ThemedText role="alert" variant="note" tone="danger" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  message: { flex: 1 },
});
