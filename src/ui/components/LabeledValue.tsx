import { StyleSheet, View } from "react-native";

import type { Tone } from "../theme/colors";
import { Subtitle } from "./Subtitle";
import { ThemedText } from "./ThemedText";

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
  readonly tone?: Tone;
}

/** A figure under its caption. Several share the width of a wrapping row. */
export function LabeledValue({ label, value, tone }: LabeledValueProps) {
  return (
    <View accessible style={styles.container}>
      <Subtitle>{label}</Subtitle>
      <ThemedText variant="title" tone={tone}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
