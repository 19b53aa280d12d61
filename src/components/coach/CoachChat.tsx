import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsOnline } from '../../store/hooks';
import { spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ClearChatButton } from './ClearChatButton';
import { Composer } from './Composer';
import { ConsentCard } from './ConsentCard';
import { MessageList } from './MessageList';
import { ReplyFailure } from './ReplyFailure';
import { SuggestedPrompts } from './SuggestedPrompts';
import { TypingIndicator } from './TypingIndicator';
import { useCoachChat } from './useCoachChat';

export function CoachChat() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrowScreen();
  const chat = useCoachChat();
  const { messages, messagesQuery, unansweredQuestionId, askQuestion } = chat;
  const hasMessages = messages !== undefined && messages.length > 0;
  const isSendDisabled = !isOnline || chat.isUpdating || chat.isWaiting;

  function renderReplyStatus() {
    if (unansweredQuestionId === undefined) {
      return null;
    }
    return chat.isWaiting ? (
      <TypingIndicator />
    ) : (
      <ReplyFailure
        error={chat.replyError}
        onRetry={() => chat.requestReply(unansweredQuestionId)}
      />
    );
  }

  const prompts = (
    <SuggestedPrompts
      layout={hasMessages ? 'row' : 'wrapped'}
      isDisabled={isSendDisabled}
      onSelect={askQuestion}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('coach.title')} action={hasMessages && <ClearChatButton />} />}
      footer={
        <>
          {!isOnline && <Notice message={t('coach.offline')} color="achievement" icon={WifiOff} />}
          {chat.hasSaveFailed && <Notice message={t('common.saveFailed')} />}
          <Composer
            suggestions={hasMessages && isOnline && prompts}
            isDisabled={isSendDisabled}
            onSend={askQuestion}
          />
        </>
      }
    >
      {/* Above the keyboard, a small phone has room for either the card or the messages. */}
      {!isKeyboardVisible && <ConsentCard />}
      {messages === undefined && <QueryFallback query={messagesQuery} />}
      {messages?.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
          <EmptyState
            illustration={!isNarrow && <IconTile icon={Sparkles} color="coach" size={64} />}
            title={t('coach.emptyTitle')}
            message={t('coach.emptyMessage')}
          >
            {prompts}
          </EmptyState>
        </ScrollView>
      )}
      {hasMessages && (
        <MessageList
          messages={messages}
          replyStatus={renderReplyStatus()}
          onLoadOlder={() => messagesQuery.hasNextPage && messagesQuery.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
