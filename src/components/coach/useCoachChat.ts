import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  coachServerApi,
  useListCoachMessagesInfiniteQuery,
  useRequestCoachReplyMutation,
  useSaveCoachQuestionMutation,
} from '../../store/endpoints/coachEndpoints';
import { useAppDispatch } from '../../store/hooks';

const { requestCoachReply } = coachServerApi.endpoints;

export function useCoachChat() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const messagesQuery = useListCoachMessagesInfiniteQuery();
  const messages = useMemo(() => messagesQuery.data?.pages.flat(), [messagesQuery.data]);
  const unansweredQuestionId = messages?.[0]?.role === 'user' ? messages[0].id : undefined;
  const [saveQuestion, saveState] = useSaveCoachQuestionMutation();
  const isSavingRef = useRef(false);
  // Keyed by the question, so that the request's state survives leaving the screen.
  const [, replyState] = useRequestCoachReplyMutation({ fixedCacheKey: unansweredQuestionId });

  async function requestReply(questionId: string) {
    const request = requestCoachReply.initiate(questionId, { fixedCacheKey: questionId });
    const { error } = await dispatch(request);
    if (!error) {
      AccessibilityInfo.announceForAccessibility(t('coach.replied'));
    }
  }

  /** Returns whether the question was stored. It ignores a second press before the next render. */
  async function askQuestion(text: string): Promise<boolean> {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    const id = createUuid();
    const { error } = await saveQuestion({ id, text });
    isSavingRef.current = false;
    if (!error) {
      requestReply(id);
    }
    return !error;
  }

  return {
    messagesQuery,
    /** Newest first. */
    messages,
    unansweredQuestionId,
    // After a success, the question counts as unanswered until the messages are read again.
    isWaiting: replyState.isLoading || replyState.isSuccess,
    replyError: replyState.error,
    isUpdating: saveState.isLoading || messagesQuery.isFetching,
    hasSaveFailed: saveState.isError,
    askQuestion,
    requestReply,
  };
}
