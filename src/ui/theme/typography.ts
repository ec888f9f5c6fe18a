import type { TextStyle } from "react-native";

import { FONT_FAMILIES } from "./fonts";

const { regular, medium, semiBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: semiBold, fontSize: 34, lineHeight: 42 },
  value: { fontFamily: semiBold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: semiBold, fontSize: 19, lineHeight: 25 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 23 },
  name: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  // Nested in a value, whose line it shares.
  unit: { fontFamily: medium, fontSize: 15 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  section: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 1, textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export type TextWeight = "regular" | "medium" | "semiBold";

export const MAX_FONT_SCALE = 2;
/** For titles and tabs, which have one line. It keeps the badge of the Alarms tab on screen. */
export const MAX_HEADER_FONT_SCALE = 1.5;

const MAX_SCALED_FONT_SIZE = 44;

/** Large variants grow less than small ones, as in the platforms' own nonlinear font scaling. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}
