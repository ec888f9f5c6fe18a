import { StyleSheet, Text } from "react-native";

import { TONE_COLOR_NAMES, type Tone } from "../theme/colors";
import { FONT_FAMILIES } from "../theme/fonts";
import { ICON_CODE_POINTS, type IconName } from "../theme/icons";
import { useTheme } from "../theme/useTheme";

/** How far the icon font's line extends above and below the glyph's square. */
const LINE_OVERFLOW_RATIO = 0.1;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
  /** Overrides `tone`, for an icon on a colored face. */
  readonly color?: string;
  readonly outlined?: boolean;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = "default", color, outlined = false }: IconProps) {
  const { colors } = useTheme();
  // iOS takes a line height below the font's own from the top alone, which would raise the glyph.
  const lineOverflow = Math.ceil(size * LINE_OVERFLOW_RATIO);
  const glyphStyle = {
    color: color ?? colors[TONE_COLOR_NAMES[tone]],
    fontFamily: outlined ? FONT_FAMILIES.outlinedIcons : FONT_FAMILIES.filledIcons,
    fontSize: size,
    lineHeight: size + 2 * lineOverflow,
    marginVertical: -lineOverflow,
    width: size,
  };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, glyphStyle]}>
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, includeFontPadding: false, textAlign: "center", userSelect: "none" },
});
