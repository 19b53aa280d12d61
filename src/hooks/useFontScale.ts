import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

/** Returns the scale at which the app draws text, for layout that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
