import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "./colors";

export interface Theme {
  readonly isDark: boolean;
  readonly colors: ThemeColors;
  /** The opposite scheme, for toasts. */
  readonly inverseColors: ThemeColors;
}

const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, inverseColors: LIGHT_COLORS };
const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, inverseColors: DARK_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === "light" ? LIGHT_THEME : DARK_THEME;
}
