import { StyleSheet, View } from "react-native";

import type { Tone } from "../theme/colors";
import { Subtitle } from "./Subtitle";
import { ValueWithUnit } from "./ValueWithUnit";

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly tone?: Tone;
}

/** A figure under its caption. Several share the width of a wrapping row. */
export function LabeledValue({ label, ...valueProps }: LabeledValueProps) {
  return (
    <View accessible style={styles.container}>
      <Subtitle>{label}</Subtitle>
      <ValueWithUnit compact {...valueProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
