import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_COACH_QUESTION_LENGTH } from '../../../contract/coach';
import { formatNumber } from '../../i18n/formatNumbers';
import { colors, radius, sizes, spacing, textVariants } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { DiscardGuard } from '../DiscardGuard';
import { Notice } from '../Notice';

interface Props {
  /** Shown above the field until the user types. */
  suggestions: ReactNode;
  isDisabled: boolean;
  /** The field keeps its text when this resolves to false. */
  onSend: (question: string) => Promise<boolean>;
}

export function Composer({ suggestions, isDisabled, onSend }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isSavedRef = useRef(false);
  const question = text.trim();
  const isTooLong = question.length > MAX_COACH_QUESTION_LENGTH;

  async function sendQuestion() {
    if (await onSend(question)) {
      setText('');
    }
  }

  return (
    <>
      {text === '' && suggestions}
      {isTooLong && (
        <Notice
          message={t('coach.tooLong', {
            maxLength: formatNumber(MAX_COACH_QUESTION_LENGTH),
            length: formatNumber(question.length),
          })}
        />
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('coach.composerLabel')}
          placeholder={t('coach.composerLabel')}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.ringStart}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          numberOfLines={text === '' ? 1 : undefined}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <AppPressable
          aria-label={t('coach.send')}
          disabled={isDisabled || isTooLong || question === ''}
          onPress={sendQuestion}
          style={styles.sendButton}
        >
          <ArrowUp size={22} color={colors.onPrimary} />
        </AppPressable>
      </View>
      <AppText variant="footnote" color="textTertiary" align="center" style={styles.disclaimer}>
        {t('coach.disclaimer')}
      </AppText>
      <DiscardGuard hasUnsavedChanges={question !== ''} isSavedRef={isSavedRef} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.betweenCards },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.surfaceVariant,
    color: colors.textPrimary,
    fontSize: textVariants.body.fontSize,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  disclaimer: { marginTop: -2, marginBottom: -spacing.xs },
});
