import type { Tone } from "../theme/colors";
import { ThemedText } from "./ThemedText";

interface ValueWithUnitProps {
  /** Already formatted. */
  readonly value: string;
  readonly unit?: string;
  readonly tone?: Tone;
}

export function ValueWithUnit({ value, unit, tone }: ValueWithUnitProps) {
  return (
    <ThemedText variant="value" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit ? <ThemedText variant="unit" tone="secondary">{` ${unit}`}</ThemedText> : null}
    </ThemedText>
  );
}
