const SHARED_COLORS = {
  primaryFace: "#d9a514",
  primaryEdge: "#806600",
  onPrimary: "#002b36",
  dangerFace: "#c42b28",
  dangerEdge: "#7d1a18",
  onDanger: "#fdf6e3",
  selected: "#1d6caa",
  selectedEdge: "#124a77",
  onSelected: "#fdf6e3",
  neutralFace: "#586e75",
  neutralEdge: "#36494f",
  onNeutral: "#fdf6e3",
  badge: "#dc322f",
  onBadge: "#ffffff",
  chart: "#268bd2",
  chartDanger: "#f0524f",
  highlight: "#f2c037",
  thumb: "#fdf6e3",
  thumbEdge: "#93a1a1",
  pressedFace: "rgba(0, 0, 0, 0.08)",
  backdrop: "rgba(0, 14, 18, 0.68)",
  shadow: "rgba(0, 0, 0, 0.35)",
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: "#002b36",
  surface: "#073642",
  border: "#1c4b57",
  controlBorder: "#6b838b",
  text: "#fdf6e3",
  secondaryText: "#a3b1b1",
  accent: "#d9a514",
  link: "#5fb2ec",
  success: "#a4bb1e",
  warning: "#f08a4b",
  danger: "#ff8a80",
  pinned: "#9fa3f0",
  warningSurface: "#3d3526",
  dangerSurface: "#45292f",
  selectedSurface: "#0a4259",
  secondaryFace: "#3b5861",
  secondaryEdge: "#223e47",
  onSecondary: "#fdf6e3",
  muted: "#586e75",
  pressed: "rgba(253, 246, 227, 0.08)",
};

export type ThemeColors = Readonly<typeof DARK_COLORS>;

export const LIGHT_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: "#eee8d5",
  surface: "#fdf6e3",
  border: "#d6cfb8",
  controlBorder: "#738789",
  text: "#002b36",
  secondaryText: "#4f656c",
  accent: "#7d5e00",
  link: "#17639f",
  success: "#566500",
  warning: "#a83c10",
  danger: "#b8211e",
  pinned: "#5156ad",
  warningSurface: "#f9e2c0",
  dangerSurface: "#fadbd0",
  selectedSurface: "#d3e2ea",
  secondaryFace: "#c9cdc3",
  secondaryEdge: "#93a1a1",
  onSecondary: "#002b36",
  muted: "#93a1a1",
  pressed: "rgba(0, 43, 54, 0.08)",
};

/** The color of each tone that text and icons can have on the background or a surface. */
export const TONE_COLOR_NAMES = {
  default: "text",
  secondary: "secondaryText",
  accent: "accent",
  link: "link",
  success: "success",
  warning: "warning",
  danger: "danger",
  pinned: "pinned",
} as const satisfies Record<string, keyof ThemeColors>;

export type Tone = keyof typeof TONE_COLOR_NAMES;

export const SURFACE_COLOR_NAMES = {
  default: "surface",
  warning: "warningSurface",
  danger: "dangerSurface",
} as const satisfies Record<string, keyof ThemeColors>;

export type SurfaceTone = keyof typeof SURFACE_COLOR_NAMES;

export const RAISED_COLOR_NAMES = {
  primary: { face: "primaryFace", edge: "primaryEdge", content: "onPrimary" },
  secondary: { face: "secondaryFace", edge: "secondaryEdge", content: "onSecondary" },
  danger: { face: "dangerFace", edge: "dangerEdge", content: "onDanger" },
} as const satisfies Record<string, Record<string, keyof ThemeColors>>;

export type RaisedVariant = keyof typeof RAISED_COLOR_NAMES;
