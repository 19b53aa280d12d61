import { useWindowDimensions } from 'react-native';

/** The screen width at which seven 44 pt chips and their gaps fit across a card. */
const MIN_SINGLE_ROW_WIDTH = 388;

export function useChipRowCount(): 1 | 2 {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SINGLE_ROW_WIDTH ? 2 : 1;
}
