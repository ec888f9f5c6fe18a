import { StyleSheet, Text } from "react-native";

import { TONE_COLOR_NAMES, type Tone } from "../theme/colors";
import { FONT_FAMILIES } from "../theme/fonts";
import { ICON_CODE_POINTS, type IconName } from "../theme/icons";
import { useTheme } from "../theme/useTheme";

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
  const glyphStyle = {
    color: color ?? colors[TONE_COLOR_NAMES[tone]],
    fontFamily: outlined ? FONT_FAMILIES.outlinedIcons : FONT_FAMILIES.filledIcons,
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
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
