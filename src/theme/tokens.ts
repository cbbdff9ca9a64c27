/** A 4-point grid. `lg` is the margin at the screen's edge. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { badge: 7, control: 10, card: 14, dialog: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52, iconSquare: 36 } as const;

/** Reanimated skips its animations when the system asks for reduced motion. */
export const ANIMATION_DURATION_MS = 180;
