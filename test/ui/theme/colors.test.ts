import {
  DARK_COLORS,
  LIGHT_COLORS,
  RAISED_COLOR_NAMES,
  SURFACE_COLOR_NAMES,
  TONE_COLOR_NAMES,
} from "../../../src/ui/theme/colors";

const SURFACE_NAMES = ["background", ...Object.values(SURFACE_COLOR_NAMES)];
const TEXT_PAIRS = [
  ...Object.values(TONE_COLOR_NAMES).flatMap((textName) => SURFACE_NAMES.map((surfaceName) => [textName, surfaceName])),
  ...Object.values(RAISED_COLOR_NAMES).map(({ content, face }) => [content, face]),
  ["onSelected", "selected"],
  ["onNeutral", "neutralFace"],
  ["onBadge", "badge"],
  ["text", "selectedSurface"],
  ["secondaryText", "selectedSurface"],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["dark", DARK_COLORS],
  ["light", LIGHT_COLORS],
])("the %s scheme", (_, colors) => {
  it.each(TEXT_PAIRS)("gives %s on %s a contrast ratio of at least 4.5", (textName, surfaceName) => {
    expect(getContrastRatio(colors[textName], colors[surfaceName])).toBeGreaterThanOrEqual(4.5);
  });
});
