import type { ComponentProps } from 'react';
import type { NumberFieldState } from '../hooks/useNumberField';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 12;

interface Props extends ComponentProps<typeof TextField> {
  field: NumberFieldState;
}

export function NumberField({ field, ...textFieldProps }: Props) {
  return (
    <TextField
      value={field.text}
      onChangeText={field.setText}
      onBlur={field.showError}
      keyboardType={field.keyboardType}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      unit={field.unit}
      hint={field.hint}
      error={field.error}
      {...textFieldProps}
    />
  );
}
