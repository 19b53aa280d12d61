import { type ComponentRef, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, MAX_FONT_SCALE, radius, spacing, textVariants } from '../theme';
import { AppText } from './AppText';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose row already shows its name. Screen readers still get the label. */
  isLabelHidden?: boolean;
  /** For a narrow field whose row shows the hint or error. Screen readers still get it. */
  isMessageHidden?: boolean;
  unit?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isMessageHidden = false,
  unit,
  hint,
  error,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.ringStart}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color="textTertiary">{unit}</AppText>}
      </View>
      {message !== undefined && !isMessageHidden && (
        <AppText variant="caption" color={hasError ? 'error' : 'textTertiary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    fontSize: textVariants.subheading.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
