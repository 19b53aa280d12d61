import { type ComponentProps, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { InlineTextInput } from '../InlineTextInput';

const MAX_TEXT_LENGTH = 8;

interface Props extends Omit<ComponentProps<typeof InlineTextInput>, 'style'> {
  unit: string;
  isInvalid: boolean;
  style: StyleProp<ViewStyle>;
}

/** A number field that is too narrow for a message. Its row shows the error. */
export function AmountField({ unit, isInvalid, style, ...inputProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox, style]}
    >
      <InlineTextInput
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      <AppText aria-hidden variant="caption" color="textTertiary">
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.betweenCards,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    paddingRight: spacing.xs,
    textAlign: 'right',
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
});
