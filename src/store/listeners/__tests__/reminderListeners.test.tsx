import { updateReminderSettings } from '../../../services/reminders/updateReminderSettings';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { listDeliveryTimes, listScheduledTimes } from '../../../test-utils/notifications';
import { renderApp, restartApp, runAndSettle, startApp } from '../../../test-utils/renderApp';

const FETCHED_LINE = 'A line from the server.';
const STOCK_LINE_OF_JANUARY_9 = 'Steady beats perfect. Log today and carry on.';

async function createUserWithWeighInTime() {
  const dependencies = await createTestDependencies();
  dependencies.api.motivation.line = FETCHED_LINE;
  await updateReminderSettings(dependencies, { isNudgeEnabled: false, weighInTime: '07:30' });
  return dependencies;
}

function getNextBody({ notifier }) {
  return notifier.getScheduledNotifications()[0].body;
}

describe('nudges', () => {
  it('plans the following nudge while the app stays open', async () => {
    const dependencies = await renderApp({ now: '2027-01-08T10:00' });

    await runAndSettle(() => dependencies.clock.setNow('2027-01-08T11:00'));

    expect(listScheduledTimes(dependencies)).toEqual(['2027-01-08T13:00']);
  });

  it('shows no second nudge after a restart', async () => {
    const dependencies = await renderApp({ now: '2027-01-08T10:00' });
    await runAndSettle(() => dependencies.clock.setNow('2027-01-08T12:30'));

    await restartApp(dependencies);

    expect(listDeliveryTimes(dependencies)).toEqual(['2027-01-08T11:00']);
  });
});

describe('motivation line', () => {
  it('is not requested without a weigh-in time', async () => {
    const { api } = await renderApp();

    expect(api.motivation.requests).toEqual([]);
  });

  it('goes into the next weigh-in reminder', async () => {
    const dependencies = await createUserWithWeighInTime();

    await startApp(dependencies);

    expect(getNextBody(dependencies)).toBe(FETCHED_LINE);
  });

  it('is requested once for a reminder, without a body', async () => {
    const dependencies = await createUserWithWeighInTime();
    await startApp(dependencies);

    await restartApp(dependencies);

    expect(dependencies.api.motivation.requests).toEqual([
      { name: 'getMotivationLine', body: null },
    ]);
  });

  it('is requested again for the following reminder', async () => {
    const dependencies = await createUserWithWeighInTime();
    await startApp(dependencies);
    dependencies.api.motivation.line = 'A newer line.';

    await runAndSettle(() => dependencies.clock.setNow('2027-01-09T07:31'));

    expect(getNextBody(dependencies)).toBe('A newer line.');
  });

  it('is a stock line while the server has not answered', async () => {
    const dependencies = await createUserWithWeighInTime();
    dependencies.api.motivation.delayMs = 20_000;

    await startApp(dependencies);

    expect(getNextBody(dependencies)).toBe(STOCK_LINE_OF_JANUARY_9);
  });

  it('is a stock line offline', async () => {
    const dependencies = await createUserWithWeighInTime();
    dependencies.networkStatus.setOnline(false);

    await startApp(dependencies);

    expect(getNextBody(dependencies)).toBe(STOCK_LINE_OF_JANUARY_9);
  });

  it('replaces the stock line when the connection returns', async () => {
    const dependencies = await createUserWithWeighInTime();
    dependencies.networkStatus.setOnline(false);
    await startApp(dependencies);

    await runAndSettle(() => dependencies.networkStatus.setOnline(true));

    expect(getNextBody(dependencies)).toBe(FETCHED_LINE);
  });

  it('is not requested again by the syncs of a walk after a failure', async () => {
    const dependencies = await createUserWithWeighInTime();
    dependencies.api.motivation.failureCode = 'timeout';
    await startApp(dependencies);

    await runAndSettle(() => dependencies.stepSource.addSteps(10, '2027-01-08T12:00'));
    await runAndSettle(() => jest.advanceTimersByTime(1000));

    expect(dependencies.api.motivation.requests).toHaveLength(1);
  });
});
