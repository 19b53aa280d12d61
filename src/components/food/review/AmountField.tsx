import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { colors, radius, spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { InlineTextInput } from '../InlineTextInput';

const MAX_TEXT_LENGTH = 8;

interface Props extends Omit<ComponentProps<typeof InlineTextInput>, 'style'> {
  /** Shown before the value, unless the screen is narrow. */
  caption?: string;
  unit: string;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A number field that is too narrow for a message. Its row shows the error. */
export function AmountField({ caption, unit, isInvalid, style, ...inputProps }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox, style]}
    >
      {caption !== undefined && !isNarrow && (
        <AppText aria-hidden variant="caption" color="textTertiary" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <InlineTextInput
        placeholder={t('food.review.unknownValue')}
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
  // It lies under the input, so that a tap on it focuses the field.
  caption: { position: 'absolute', left: spacing.betweenCards },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    paddingRight: spacing.xs,
    textAlign: 'right',
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
});
