export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 12,
  xl: 16,
  xxl: 20,
  xxxl: 24,
  section: 32,
  page: 40,
  gutter: 16
} as const;

export const radius = { badge: 6, control: 8, cell: 10, card: 12, drawer: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Caps system text scaling inside shapes of a fixed size, such as badges and headers. */
export const COMPACT_FONT_SCALE = 1.3;

/** The largest multiple of the system text size that any text follows. */
export const MAX_FONT_SCALE = 2;
