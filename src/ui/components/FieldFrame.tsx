import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { ThemeColors } from "../theme/colors";
import { InlineError } from "./InlineError";
import { Subtitle } from "./Subtitle";
import { ThemedText } from "./ThemedText";

export interface FieldProps {
  readonly label: string;
  /** Leaves the label to screen readers. */
  readonly hideLabel?: boolean;
  readonly hint?: string;
  /** Replaces the hint. */
  readonly error?: string | null;
}

export function FieldFrame({ label, hideLabel, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      {!hideLabel && <ThemedText variant="label">{label}</ThemedText>}
      {children}
      {error ? <InlineError message={error} /> : <Subtitle>{hint}</Subtitle>}
    </View>
  );
}

export function getFieldBorderColor(colors: ThemeColors, error: FieldProps["error"], isFocused: boolean): string {
  if (error) {
    return colors.danger;
  }
  return isFocused ? colors.link : colors.controlBorder;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
