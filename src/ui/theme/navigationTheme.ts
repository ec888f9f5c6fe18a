import type { Theme as NavigationTheme } from "@react-navigation/native";

import { FONT_FAMILIES } from "./fonts";
import type { Theme } from "./useTheme";

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.badge,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: "normal" },
      heavy: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: "normal" },
    },
  };
}
