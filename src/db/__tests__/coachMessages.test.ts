import { createTestDependencies } from '../../test-utils/createTestDependencies';
import { insertCoachMessages, listLatestCoachMessages } from '../coachMessages';

const QUESTION = { id: 'question', role: 'user', text: 'Is 10,000 "enough"?', createdAtMs: 1000 };
const REPLY = { id: 'a-reply', role: 'assistant', text: "It's plenty.", createdAtMs: 1000 };

it('lists the later insert first when two messages have the same time', async () => {
  const { database } = await createTestDependencies();

  await insertCoachMessages(database, [QUESTION, REPLY]);

  expect(await listLatestCoachMessages(database, { limit: 10 })).toEqual([REPLY, QUESTION]);
});

it('skips a message whose id is stored', async () => {
  const { database } = await createTestDependencies();
  await insertCoachMessages(database, [QUESTION]);

  await insertCoachMessages(database, [{ ...QUESTION, text: 'Changed' }]);

  expect(await listLatestCoachMessages(database, { limit: 10 })).toEqual([QUESTION]);
});
