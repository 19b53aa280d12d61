import { createLocks } from '../locks';

it('starts a task only after the earlier task with its name has finished', async () => {
  const locks = createLocks();
  const events = [];

  locks.runExclusive('sync', async () => {
    await new Promise(resolve => setImmediate(resolve));
    events.push('first');
  });
  await locks.runExclusive('sync', async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

it('runs a task after an earlier one has failed', async () => {
  const locks = createLocks();
  locks.runExclusive('sync', () => Promise.reject(new Error('failed')));

  expect(await locks.runExclusive('sync', async () => 'result')).toBe('result');
});

it('does not wait for a task with another name', async () => {
  const locks = createLocks();
  locks.runExclusive('upload', () => new Promise(() => {}));

  expect(await locks.runExclusive('sync', async () => 'result')).toBe('result');
});
