import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseName } from '../../contract/text';

interface Options {
  initialText?: string;
  /** Returns null for invalid text. */
  parseText: (text: string) => string | null;
  errorMessage: string;
}

/** Keeps a text field as typed. Its error shows from `validateText` until the next keystroke. */
export function useParsedField({ initialText = '', parseText, errorMessage }: Options) {
  const [text, setText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);

  return {
    inputProps: {
      value: text,
      error: isErrorShown ? errorMessage : null,
      onChangeText(nextText: string) {
        setText(nextText);
        setIsErrorShown(false);
      },
    },
    /** Returns the parsed value, or null when the text is invalid. */
    validateText(): string | null {
      const value = parseText(text);
      setIsErrorShown(value === null);
      return value;
    },
  };
}

export function useNameField(maxLength: number, initialText?: string) {
  const { t } = useTranslation();
  return useParsedField({
    initialText,
    parseText: text => parseName(text, maxLength),
    errorMessage: t('challenges.invalidName', { maxLength }),
  });
}
