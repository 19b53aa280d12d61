import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../../../contract/support';
import { parseEmail } from '../../../contract/text';
import type { SupportDraft } from '../../db/records/supportDraftRecord';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useParsedField } from '../../hooks/useParsedField';
import { formatNumber } from '../../i18n/formatNumbers';
import {
  useSaveSupportDraftMutation,
  useSendSupportRequestMutation,
} from '../../store/endpoints/supportEndpoints';
import { Button } from '../Button';
import { DiscardGuard } from '../DiscardGuard';
import { FormCard } from '../FormCard';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SectionFootnote } from '../SectionFootnote';
import { TextField } from '../TextField';
import { SupportTierCard } from './SupportTierCard';

interface Props {
  savedDraft: SupportDraft;
  /** Text from the screen that opened the form. It follows the saved draft's message. */
  prefilledMessage?: string;
  onSent: (replyAddress: string) => void;
}

export function SupportForm({ savedDraft, prefilledMessage = '', onSent }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [sendRequest, { error: sendError }] = useSendSupportRequestMutation();
  const [saveDraft] = useSaveSupportDraftMutation();
  const addressField = useParsedField({
    initialText: savedDraft.replyAddress,
    parseText: parseEmail,
    errorMessage: t('support.invalidReplyAddress'),
  });
  const [messageText, setMessageText] = useState(
    `${savedDraft.message}\n\n${prefilledMessage}`.trim(),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSavedRef = useRef(false);

  const message = messageText.trim();
  const isTooLong = message.length > MAX_SUPPORT_MESSAGE_LENGTH;

  function getMessageError() {
    if (isTooLong) {
      return t('support.messageTooLong', {
        maxLength: formatNumber(MAX_SUPPORT_MESSAGE_LENGTH),
        length: formatNumber(message.length),
      });
    }
    return isSubmitted && message === '' ? t('support.emptyMessage') : null;
  }

  /** Emptying the field deletes the saved draft. */
  function changeMessage(text: string) {
    setMessageText(text);
    if (text === '') {
      saveDraft({ ...savedDraft, message: '' });
    }
  }

  async function sendMessage() {
    setIsSubmitted(true);
    const replyAddress = addressField.validateText();
    if (replyAddress === null || message === '' || isTooLong) {
      return;
    }
    const { error } = await sendRequest({ replyAddress, message });
    await saveDraft({ replyAddress, message: error ? message : '' });
    if (!error) {
      onSent(replyAddress);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.support')} />}
      footer={
        <>
          {sendError && (
            <Notice
              message={t(
                sendError.code === 'rate_limited' ? 'support.rateLimited' : 'support.sendFailed',
              )}
            />
          )}
          <Button label={t('support.send')} onPress={sendMessage} />
        </>
      }
    >
      <SupportTierCard />
      <FormCard>
        <TextField
          label={t('support.replyAddress')}
          placeholder={t('support.replyAddressPlaceholder')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          {...addressField.inputProps}
        />
        <TextField
          multiline
          label={t('support.message')}
          placeholder={t('support.messagePlaceholder')}
          value={messageText}
          onChangeText={changeMessage}
          error={getMessageError()}
          inputStyle={[styles.messageInput, isNarrow && styles.shortInput]}
        />
      </FormCard>
      <SectionFootnote text={t('support.privacyNote')} />
      <DiscardGuard hasUnsavedChanges={message !== savedDraft.message} isSavedRef={isSavedRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  messageInput: { minHeight: 150, maxHeight: 220, paddingTop: 12, textAlignVertical: 'top' },
  // Keeps the field's error above the footer on a small phone.
  shortInput: { minHeight: 110 },
});
