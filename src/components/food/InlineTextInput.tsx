import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, textVariants } from '../../theme';

type Props = ComponentPropsWithRef<typeof TextInput>;

/** An input without the box and label of `TextField`. It fills the row that holds it. */
export function InlineTextInput({ style, ...inputProps }: Props) {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.ringStart}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontSize: textVariants.body.fontSize,
  },
});
