export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = spacing.xl;

export const MIN_TOUCH_SIZE = 44;

/** The bottom padding that lets content scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** Values of the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(7, 19, 13, 0.08)',
  raised: '0 6px 16px rgba(7, 19, 13, 0.18)',
} as const;

export const TRANSITION_DURATION_MS = 180;
