import { StyleSheet } from 'react-native';
import { type ColorName, type TextVariant, textVariants } from '../theme';
import { AppText } from './AppText';

interface Props {
  value: string;
  /** Smaller text after the value, such as "kg" or "/ 2,000". */
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function Metric({ value, unit, variant = 'metric', color, align }: Props) {
  return (
    <AppText variant={variant} color={color} align={align}>
      {value}
      {unit !== undefined && (
        // A nested line height would override the value's on iOS and clip its digits.
        <AppText
          variant="caption"
          color="textTertiary"
          style={[styles.unit, { lineHeight: textVariants[variant].lineHeight }]}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { fontWeight: '400', letterSpacing: 0 },
});
