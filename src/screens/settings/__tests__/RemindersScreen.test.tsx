import { screen } from '@testing-library/react-native';
import { FakeLocale } from '../../../../dev/fakes/fakeDevice';
import { FakeStepSource } from '../../../../dev/fakes/FakeStepSource';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { listScheduledTimes } from '../../../test-utils/notifications';
import {
  enterText,
  pressButton,
  pressElement,
  runAndSettle,
  startApp,
} from '../../../test-utils/renderApp';

async function openReminders({ permissionStatus = 'granted', ...options } = {}) {
  const dependencies = await createTestDependencies(options);
  dependencies.notifier.state.permissionStatus = permissionStatus;
  await startApp(dependencies);
  await pressButton('Settings');
  await pressButton('Reminders');
  return dependencies;
}

async function pickTime(rowTitle, time) {
  await pressButton(rowTitle);
  await enterText('Picked time', time);
  await pressButton('Done');
}

it("says when the next reminder is due, in the phone's time format", async () => {
  await openReminders({ locale: new FakeLocale({ countryCode: 'US' }) });

  expect(await screen.findByText('Today, 1:00 PM')).toBeOnTheScreen();
});

it('moves the nudge when the inactivity window changes', async () => {
  await openReminders();

  await pressElement('radio', '90 minutes');

  expect(await screen.findByText('Today, 13:30')).toBeOnTheScreen();
});

it('moves the nudge past quiet hours that cross midnight', async () => {
  await openReminders();

  await pickTime('Quiet hours start', '12:30');
  await pickTime('Quiet hours end', '06:15');

  expect(await screen.findByText('Tomorrow, 07:15')).toBeOnTheScreen();
});

it('moves the nudge past a day that is switched off', async () => {
  await openReminders();

  await pressElement('checkbox', 'Friday');

  expect(await screen.findByText('Tomorrow, 09:00')).toBeOnTheScreen();
});

it.each([
  [0, 'Sunday'],
  [1, 'Monday'],
])('lists the days from week start %i, %s', async (weekStartDay, expectedName) => {
  await openReminders({ profile: { weekStartDay } });

  const [firstDay] = await screen.findAllByRole('checkbox');

  expect(firstDay).toHaveAccessibleName(expectedName);
});

it('shows the weigh-in as the next reminder when it comes first', async () => {
  await openReminders();

  await pressElement('switch', 'Weigh-in reminder');
  await pickTime('Weigh-in time', '12:20');

  expect(await screen.findByText('Today, 12:20')).toBeOnTheScreen();
});

it('shows "Off" in Settings when every reminder is switched off', async () => {
  await openReminders();

  await pressElement('switch', 'Inactivity nudges');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Reminders' })).toHaveTextContent(/Off$/);
});

it('stays "On" in Settings while no nudge can be planned', async () => {
  await openReminders();

  await pickTime('Quiet hours start', '08:30');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Reminders' })).toHaveTextContent(/On$/);
});

it('explains quiet hours that leave no time for a nudge', async () => {
  await openReminders();

  await pickTime('Quiet hours start', '08:30');

  expect(await screen.findByText(/leave no time for a nudge/)).toBeOnTheScreen();
});

it.each([
  ['denied', /paused while steps are off/],
  ['unavailable', /need a step sensor/],
])('explains that there are no nudges when steps are %s', async (permissionStatus, message) => {
  await openReminders({ stepSource: new FakeStepSource({ permissionStatus }) });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('restores a switch and shows an error when the write fails', async () => {
  const { storage } = await openReminders();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressElement('switch', 'Inactivity nudges');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Inactivity nudges' })).toBeChecked();
});

describe('notification permission', () => {
  it('schedules the nudge once the user allows notifications', async () => {
    const dependencies = await openReminders({ permissionStatus: 'undetermined' });

    await pressButton('Allow notifications');

    expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T13:00']);
  });

  it("opens the system's Settings when it is denied", async () => {
    const { links } = await openReminders({ permissionStatus: 'denied' });

    await pressButton('Open Settings');

    expect(links.systemSettingsOpenCount).toBe(1);
  });

  it("shows the next reminder on return from the system's Settings", async () => {
    const { appLifecycle, notifier } = await openReminders({ permissionStatus: 'denied' });
    notifier.state.permissionStatus = 'granted';

    await runAndSettle(() => appLifecycle.setForeground(true));

    expect(await screen.findByText('Today, 13:00')).toBeOnTheScreen();
  });
});
