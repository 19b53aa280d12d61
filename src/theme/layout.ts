export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screenEdge: 16,
  betweenCards: 10,
  insideCard: 14,
} as const;

export const radius = {
  field: 12,
  card: 18,
  hero: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
} as const;
