export const SPACING = { tiny: 4, small: 8, gap: 12, card: 14, screen: 16, large: 24 } as const;

export const RADII = { control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const RAISED_EDGE_HEIGHT = 4;

export const OPACITIES = { pressed: 0.65, disabled: 0.5 } as const;
