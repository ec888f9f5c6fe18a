import { StyleSheet } from "react-native";

import type { Tone } from "../theme/colors";
import { ThemedText } from "./ThemedText";

const FULL_SIZE_PROPS = { variant: "value", numberOfLines: 1, adjustsFontSizeToFit: true } as const;
const COMPACT_PROPS = { variant: "title" } as const;

interface ValueWithUnitProps {
  /** Already formatted. */
  readonly value: string;
  readonly unit?: string;
  readonly tone?: Tone;
  /** Smaller type that can wrap, for a value that is too long for its space. */
  readonly compact?: boolean;
}

export function ValueWithUnit({ value, unit, tone, compact }: ValueWithUnitProps) {
  const sizeProps = compact ? COMPACT_PROPS : FULL_SIZE_PROPS;
  return (
    <ThemedText {...sizeProps} tone={tone} style={!compact && styles.shrinkableText}>
      {value}
      {unit ? <ThemedText variant={compact ? "caption" : "unit"} tone="secondary">{` ${unit}`}</ThemedText> : null}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, a rounding error makes iOS shrink the text until it is unreadable. The margin offsets
  // the font's own, taller line.
  shrinkableText: { lineHeight: undefined, marginVertical: -1.5 },
});
