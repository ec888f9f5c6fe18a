import plexRegular from "../../../assets/fonts/IBMPlexSans_400Regular.ttf";
import plexMedium from "../../../assets/fonts/IBMPlexSans_500Medium.ttf";
import plexSemiBold from "../../../assets/fonts/IBMPlexSans_600SemiBold.ttf";
import symbolsFilled from "../../../assets/fonts/MaterialSymbolsRounded_Filled.ttf";
import symbolsOutlined from "../../../assets/fonts/MaterialSymbolsRounded_Outlined.ttf";

/** One family per weight: Android ignores `fontWeight` for fonts that are loaded at runtime. */
export const FONT_FAMILIES = {
  regular: "IBMPlexSans_400Regular",
  medium: "IBMPlexSans_500Medium",
  semiBold: "IBMPlexSans_600SemiBold",
  filledIcons: "MaterialSymbolsRounded_Filled",
  outlinedIcons: "MaterialSymbolsRounded_Outlined",
} as const;

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: plexRegular,
  [FONT_FAMILIES.medium]: plexMedium,
  [FONT_FAMILIES.semiBold]: plexSemiBold,
  [FONT_FAMILIES.filledIcons]: symbolsFilled,
  [FONT_FAMILIES.outlinedIcons]: symbolsOutlined,
};
