import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "../theme/typography";
import { Icon } from "./Icon";

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  readonly textVariant: Exclude<TextVariant, "unit">;
}

/** An icon that is centered on the first line of the text beside it, at any text size. */
export function FirstLineIcon({ textVariant, ...iconProps }: FirstLineIconProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(textVariant));
  return (
    <View style={[styles.line, { height: TEXT_STYLES[textVariant].lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});
