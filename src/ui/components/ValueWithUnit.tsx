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
    <ThemedText {...sizeProps} tone={tone}>
      {value}
      {unit ? <ThemedText variant={compact ? "caption" : "unit"} tone="secondary">{` ${unit}`}</ThemedText> : null}
    </ThemedText>
  );
}
