import { coachRequestSchema } from '../../../../contract/schemas/coach';
import { TEST_RECEIPT } from '../../../../dev/fakes/testReceipt';
import {
  deleteCoachMessages,
  insertCoachMessages,
  listLatestCoachMessages,
} from '../../../db/coachMessages';
import { coachConsentRecord } from '../../../db/records/coachConsentRecord';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { deleteAllData } from '../../deletion/deleteAllData';
import { purchasePlan } from '../../premium/purchases';
import { requestCoachReply, saveCoachQuestion } from '../coachChat';

async function createChatWithQuestion(text = 'How am I doing?') {
  const dependencies = await createTestDependencies();
  await purchasePlan(dependencies, 'yearly');
  await seedSteps(dependencies, { '2027-01-07': 9000 });
  await saveCoachQuestion(dependencies, { id: 'question', text });
  return dependencies;
}

/** Returns the request's body, after the server's own validation. */
async function sendRequest(dependencies) {
  await requestCoachReply(dependencies, 'question');
  return coachRequestSchema.parse(dependencies.api.coach.requests[0].body);
}

/** Returns the roles of the messages that were sent. */
async function askNextQuestion(dependencies, id = 'next') {
  await saveCoachQuestion(dependencies, { id, text: 'And today?' });
  await requestCoachReply(dependencies, id);
  return dependencies.api.coach.requests.at(-1).body.messages.map(message => message.role);
}

async function createChatAfterWithdrawal() {
  const dependencies = await createChatWithQuestion();
  await sendRequest(dependencies);
  await coachConsentRecord.write(dependencies.storage, true);
  await askNextQuestion(dependencies, 'with-summary');
  await coachConsentRecord.write(dependencies.storage, false);
  return dependencies;
}

async function listRoles({ database }) {
  const messages = await listLatestCoachMessages(database, { limit: 10 });
  return messages.map(message => message.role).reverse();
}

it('sends only the messages and the receipt without consent', async () => {
  const dependencies = await createChatWithQuestion();

  await requestCoachReply(dependencies, 'question');

  expect(dependencies.api.coach.requests[0].body).toStrictEqual({
    messages: [{ role: 'user', text: 'How am I doing?' }],
    receipt: TEST_RECEIPT,
  });
});

it('attaches a 14-day summary with consent', async () => {
  const dependencies = await createChatWithQuestion();
  await coachConsentRecord.write(dependencies.storage, true);

  const { summary } = await sendRequest(dependencies);

  expect(summary.days).toHaveLength(14);
});

it('omits the messages from before consent was withdrawn', async () => {
  const dependencies = await createChatAfterWithdrawal();

  expect(await askNextQuestion(dependencies)).toEqual(['user']);
});

it('sends the messages since consent was withdrawn', async () => {
  const dependencies = await createChatAfterWithdrawal();
  await askNextQuestion(dependencies, 'without-summary');

  expect(await askNextQuestion(dependencies)).toEqual(['user', 'assistant', 'user']);
});

it('omits an imported reply without consent', async () => {
  const dependencies = await createChatWithQuestion();
  await insertCoachMessages(dependencies.database, [
    { id: 'imported', role: 'assistant', text: 'You weigh 82 kg.', createdAtMs: 0 },
  ]);

  const { messages } = await sendRequest(dependencies);

  expect(messages).toEqual([{ role: 'user', text: 'How am I doing?' }]);
});

it('sends the latest 20 messages of a longer chat', async () => {
  const dependencies = await createChatWithQuestion();
  await coachConsentRecord.write(dependencies.storage, true);
  const earlierMessages = Array.from({ length: 30 }, (_, index) => ({
    id: `earlier-${index}`,
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: `Message ${index}`,
    createdAtMs: index,
  }));
  await insertCoachMessages(dependencies.database, earlierMessages);

  const { messages } = await sendRequest(dependencies);

  expect([messages[0].text, messages[19].text]).toEqual(['Message 11', 'How am I doing?']);
});

it('truncates a stored question that the server would refuse', async () => {
  const dependencies = await createChatWithQuestion('a'.repeat(1500));

  const { messages } = await sendRequest(dependencies);

  expect(messages[0].text).toHaveLength(1000);
});

it('stores the reply after its question when the clock was set back', async () => {
  const dependencies = await createChatWithQuestion();
  dependencies.clock.setNow('2027-01-08T09:00');

  await requestCoachReply(dependencies, 'question');

  expect(await listRoles(dependencies)).toEqual(['user', 'assistant']);
});

it.each([
  ['Clear', ({ database }) => deleteCoachMessages(database)],
  ['Delete all data', deleteAllData],
])('drops a reply that arrives after %s', async (_, deleteMessages) => {
  const dependencies = await createChatWithQuestion();
  jest.spyOn(dependencies.api.coach, 'askCoach').mockImplementation(async () => {
    await deleteMessages(dependencies);
    return 'A late reply';
  });

  await requestCoachReply(dependencies, 'question');

  expect(await listRoles(dependencies)).toEqual([]);
});
