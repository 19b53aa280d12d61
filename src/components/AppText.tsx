import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors, MAX_FONT_SCALE, type TextVariant, textVariants } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
        textProps.adjustsFontSizeToFit && styles.fittedText,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not a fixed line height, and so can shrink it to its minimum.
  fittedText: { lineHeight: undefined },
});
