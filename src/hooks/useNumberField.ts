import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NumberLimits, parseWithinLimits } from '../domain/numbers';
import { formatLimits } from '../i18n/formatNumbers';

interface Options {
  /** Shown until the user types, so a field can follow a computed value. */
  defaultValue: number | null;
  limits: NumberLimits;
  unit?: string;
  isOptional?: boolean;
}

export interface NumberFieldState {
  text: string;
  setText: (text: string) => void;
  /** Discards the typed text, so that the field follows `defaultValue` again. */
  resetText: () => void;
  /** Null when the field is empty or invalid. Until an edit it is `defaultValue`, unrounded. */
  value: number | null;
  isValid: boolean;
  isEdited: boolean;
  /** Set after `showError`, until the next keystroke. */
  error: string | null;
  showError: () => void;
  /** The valid range. */
  hint: string;
  unit: string | undefined;
  keyboardType: 'number-pad' | 'decimal-pad';
}

/** Keeps the text as typed, and parses it separately. */
export function useNumberField({
  defaultValue,
  limits,
  unit,
  isOptional = false,
}: Options): NumberFieldState {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);

  const defaultText =
    defaultValue === null ? '' : String(Number(defaultValue.toFixed(limits.decimalCount)));
  const text = typedText ?? defaultText;
  const parsedValue = parseWithinLimits(text, limits);
  const isEdited = typedText !== null;
  const isValid = parsedValue !== null || (isOptional && text.trim() === '');
  const range = formatLimits(limits, unit);

  return {
    text,
    setText(nextText) {
      setTypedText(nextText);
      setIsErrorShown(false);
    },
    resetText: () => setTypedText(null),
    value: isEdited || parsedValue === null ? parsedValue : defaultValue,
    isValid,
    isEdited,
    error:
      isErrorShown && !isValid
        ? t(limits.decimalCount === 0 ? 'common.invalidInteger' : 'common.invalidDecimal', {
            range,
          })
        : null,
    showError: () => setIsErrorShown(true),
    hint: range,
    unit,
    keyboardType: limits.decimalCount === 0 ? 'number-pad' : 'decimal-pad',
  };
}

/** Shows the error of every invalid field, and returns whether all of them are valid. */
export function validateFields(fields: NumberFieldState[]): boolean {
  fields.forEach(field => field.showError());
  return fields.every(field => field.isValid);
}
