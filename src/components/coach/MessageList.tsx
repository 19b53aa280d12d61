import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { CoachMessage } from '../../domain/coach';
import { toLocalDate } from '../../domain/dates';
import { formatRelativeDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { MessageBubble } from './MessageBubble';
import { ReportReplySheet } from './ReportReplySheet';

interface Props {
  /** Newest first. */
  messages: CoachMessage[];
  /** Shown below the newest message. */
  replyStatus: ReactElement | null;
  onLoadOlder: () => void;
}

export function MessageList({ messages, replyStatus, onLoadOlder }: Props) {
  const today = useToday();
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const [reportedText, setReportedText] = useState<string | null>(null);
  const latestQuestionId = messages.find(message => message.role === 'user')?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestQuestionId]);

  function renderMessage({ item, index }: { item: CoachMessage; index: number }) {
    const date = toLocalDate(item.createdAtMs);
    const olderMessage = messages[index + 1];
    const isFirstOfDate = !olderMessage || toLocalDate(olderMessage.createdAtMs) !== date;
    return (
      <View style={styles.item}>
        {isFirstOfDate && (
          <AppText variant="label" color="textTertiary" align="center" style={styles.date}>
            {formatRelativeDate(date, today)}
          </AppText>
        )}
        <MessageBubble message={item} onReport={() => setReportedText(item.text)} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={renderMessage}
        ListHeaderComponent={replyStatus}
        ListHeaderComponentStyle={styles.item}
        onEndReached={onLoadOlder}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {reportedText !== null && (
        <ReportReplySheet text={reportedText} onClose={() => setReportedText(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge, paddingVertical: spacing.xs },
  item: { paddingVertical: 5 },
  date: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
