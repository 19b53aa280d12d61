import { v4 as createUuid } from 'uuid';
import {
  type CoachRequest,
  type CoachTurn,
  MAX_COACH_MESSAGE_COUNT,
  MAX_COACH_QUESTION_LENGTH,
} from '../../../contract/coach';
import {
  hasCoachMessage,
  insertCoachMessages,
  listLatestCoachMessages,
} from '../../db/coachMessages';
import { coachConsentRecord } from '../../db/records/coachConsentRecord';
import { coachContextStartRecord } from '../../db/records/coachContextStartRecord';
import { entitlementRecord } from '../../db/records/entitlementRecord';
import type { CoachMessage } from '../../domain/coach';
import { toLocalDate } from '../../domain/dates';
import type { SqlExecutor } from '../../platform/database';
import type { Dependencies } from '../../platform/dependencies';
import { getCoachSummary } from './getCoachSummary';

/** Stores `message` as the latest one, even if the phone's clock has been set back. */
async function appendMessage(
  transaction: SqlExecutor,
  message: Omit<CoachMessage, 'createdAtMs'>,
  nowMs: number,
): Promise<void> {
  const [latestMessage] = await listLatestCoachMessages(transaction, { limit: 1 });
  const createdAtMs = Math.max(nowMs, latestMessage?.createdAtMs ?? 0);
  await insertCoachMessages(transaction, [{ ...message, createdAtMs }]);
}

/** An imported question can exceed the limit, and the server would then refuse the whole chat. */
function toCoachTurn({ role, text }: CoachMessage): CoachTurn {
  return { role, text: role === 'user' ? text.slice(0, MAX_COACH_QUESTION_LENGTH) : text };
}

/** Earlier replies, imported ones included, can quote the summary, so sending them needs consent. */
async function omitMessagesNeedingConsent(
  { database, storage }: Dependencies,
  messages: CoachMessage[],
  questionId: string,
): Promise<CoachMessage[]> {
  let startId = await coachContextStartRecord.read(storage);
  if (startId === null || !(await hasCoachMessage(database, startId))) {
    startId = questionId;
    await coachContextStartRecord.write(storage, startId);
  }
  const startIndex = messages.findIndex(message => message.id === startId);
  return startIndex === -1 ? messages : messages.slice(startIndex);
}

async function createCoachRequest(
  dependencies: Dependencies,
  questionId: string,
): Promise<CoachRequest> {
  const { clock, database, storage } = dependencies;
  const [latestMessages, hasConsent, entitlement] = await Promise.all([
    listLatestCoachMessages(database, { limit: MAX_COACH_MESSAGE_COUNT }),
    coachConsentRecord.read(storage),
    entitlementRecord.read(storage),
  ]);
  const messages = latestMessages.reverse();
  const receipt = entitlement?.receipt ?? null;
  if (!hasConsent) {
    const sentMessages = await omitMessagesNeedingConsent(dependencies, messages, questionId);
    return { messages: sentMessages.map(toCoachTurn), receipt };
  }
  await coachContextStartRecord.write(storage, null);
  const summary = await getCoachSummary(dependencies, toLocalDate(clock.getNowMs()));
  return { messages: messages.map(toCoachTurn), receipt, summary };
}

/** A question is stored before it is sent, so that it can be retried after a restart. */
export function saveCoachQuestion(
  { clock, database }: Dependencies,
  { id, text }: Pick<CoachMessage, 'id' | 'text'>,
): Promise<void> {
  return database.runInTransaction(transaction =>
    appendMessage(transaction, { id, role: 'user', text }, clock.getNowMs()),
  );
}

/** Drops the reply if its question was deleted during the request. */
export async function requestCoachReply(
  dependencies: Dependencies,
  questionId: string,
): Promise<void> {
  const { api, clock, database } = dependencies;
  const text = await api.coach.askCoach(await createCoachRequest(dependencies, questionId));
  const reply = { id: createUuid(), role: 'assistant', text } as const;
  await database.runInTransaction(async transaction => {
    if (await hasCoachMessage(transaction, questionId)) {
      await appendMessage(transaction, reply, clock.getNowMs());
    }
  });
}
