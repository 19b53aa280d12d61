export const colors = {
  background: '#131617',
  surface: '#1C2022',
  surfaceVariant: '#262B2E',
  surfaceSelected: '#343A3E',
  border: '#FFFFFF12',
  track: '#FFFFFF17',
  backdrop: '#000000A6',

  textPrimary: '#F5F7F6',
  textSecondary: '#C2C9CC',
  textTertiary: '#98A1A6',

  primary: '#8FD6A0',
  onPrimary: '#0F1F15',
  food: '#F0926B',
  weight: '#86AED1',
  achievement: '#F5C04E',
  coach: '#BBA0F0',
  error: '#F27F7A',
  /** Bars that carry no emphasis. */
  neutral: '#5B666C',

  ringStart: '#5FBF85',
  ringEnd: '#C4F2B4',
  heroStart: '#1C2321',
  heroEnd: '#16301F',
  logoStart: '#27493A',
  logoEnd: '#111A15',
} as const;

export type ColorName = keyof typeof colors;

/** Returns an opaque theme colour at `opacity`, from 0 to 1. */
export function getTint(colorName: ColorName, opacity = 0.15): string {
  const alphaHex = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${colors[colorName]}${alphaHex}`;
}
