import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeKeyValueStorage } from '../../../dev/fakes/fakeStorage';
import { createNotifier } from '../notifier';
import { createPermissionHistory } from '../permissionHistory';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const PAST_MS = new Date('2027-01-08T07:00').getTime();
const FUTURE_MS = new Date('2027-01-09T07:00').getTime();
const WEIGH_IN = { id: 'weighIn-9', title: 'Weigh in', body: 'Keep it up', target: 'logWeight' };

function startAndroidNotifier({ storedTimesMs = [] } = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getTriggerNotifications.mockResolvedValue(
    storedTimesMs.map(timestamp => ({
      notification: { ...WEIGH_IN, data: { target: 'logWeight' } },
      trigger: { timestamp },
    })),
  );
  const permissionHistory = createPermissionHistory(new FakeKeyValueStorage(), 'notifications');
  return createNotifier(permissionHistory, new FakeClock('2027-01-08T12:00'));
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('sets a stored alarm again at startup', async () => {
  startAndroidNotifier({ storedTimesMs: [FUTURE_MS] });

  await new Promise(setImmediate);

  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'weighIn-9', body: 'Keep it up', data: { target: 'logWeight' } },
      { timestamp: FUTURE_MS },
    ],
  ]);
});

it('does not set a stored alarm whose time has passed', async () => {
  startAndroidNotifier({ storedTimesMs: [PAST_MS] });

  await new Promise(setImmediate);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels a notification only after the stored alarms are set', async () => {
  const calls = [];
  notifee.createTriggerNotification.mockImplementationOnce(async () => calls.push('set'));
  notifee.cancelNotification.mockImplementationOnce(async () => calls.push('cancel'));
  const notifier = startAndroidNotifier({ storedTimesMs: [FUTURE_MS] });

  await notifier.cancelNotification('weighIn-9');

  expect(calls).toEqual(['set', 'cancel']);
});

it('displays a notification at once when its time has passed', async () => {
  const notifier = startAndroidNotifier();

  await notifier.scheduleNotification({ ...WEIGH_IN, dueAtMs: PAST_MS });

  expect(notifee.displayNotification.mock.calls).toMatchObject([[{ id: 'weighIn-9' }]]);
});

it('reports the permission as denied while the reminder channel is blocked', async () => {
  const notifier = startAndroidNotifier();
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifier.getPermissionStatus()).toBe('denied');
});
