import type { DimensionValue } from "react-native";

export const PLOT_HEIGHT = 186;
export const PLOT_MARGIN_TOP = 16;
export const TIME_AXIS_HEIGHT = 38;
export const CHART_HEIGHT = PLOT_MARGIN_TOP + PLOT_HEIGHT + TIME_AXIS_HEIGHT;

/** Axis labels grow less than other text, because their positions are fixed. The readout has the same facts. */
export const AXIS_LABEL_PROPS = {
  variant: "caption",
  tone: "secondary",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.15,
} as const;

export function convertToPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}
