import { StyleSheet, Text, type TextProps } from "react-native";

import { TONE_COLOR_NAMES, type Tone } from "../theme/colors";
import { FONT_FAMILIES } from "../theme/fonts";
import { getMaxFontScale, TEXT_STYLES, type TextVariant, type TextWeight } from "../theme/typography";
import { useTheme } from "../theme/useTheme";

interface ThemedTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  /** Overrides `tone`, for text on a colored face. */
  readonly color?: string;
  readonly weight?: TextWeight;
  readonly align?: "left" | "center" | "right";
}

export function ThemedText({
  variant = "body",
  tone = "default",
  color,
  weight,
  align,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: color ?? colors[TONE_COLOR_NAMES[tone]], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], includeFontPadding: false },
});
