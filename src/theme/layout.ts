export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  page: 16,
} as const;

export type Space = keyof typeof spacing;

export const radii = {
  tag: 8,
  tile: 12,
  control: 14,
  card: 18,
  sheet: 26,
  round: 999,
} as const;

export const sizes = {
  /** The least that a thumb needs. */
  touch: 44,
  control: 48,
  icon: 20,
  iconSmall: 16,
} as const;
