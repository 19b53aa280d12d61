import { TEST_RECEIPT } from '../../../../dev/fakes/testReceipt';
import { getAnalysisCount } from '../../../db/analysisUsage';
import { findMeal } from '../../../db/meals';
import { loadStartupState } from '../../../services/loadStartupState';
import { deleteMealWithPhoto } from '../../../services/meals/mealPhotos';
import { saveMeal } from '../../../services/meals/mealRecords';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { createTestItem, seedAnalysisCount, seedPendingMeal } from '../../../test-utils/meals';
import { createStore } from '../../createStore';
import { mealApi } from '../../endpoints/mealEndpoints';
import { purchaseUpdated } from '../../events';
import { subscribeToDevice } from '../../subscribeToDevice';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const RESPONSE_DELAY_MS = 5000;

let dependencies, analysis, mealId, store, stopStore;

async function runAndFlush(action) {
  await action();
  await jest.advanceTimersByTimeAsync(0);
}

async function startStore() {
  store = createStore(dependencies, await loadStartupState(dependencies));
  await runAndFlush(() => {
    stopStore = subscribeToDevice(store, dependencies);
  });
}

function startSlowAnalysis() {
  analysis.delayMs = RESPONSE_DELAY_MS;
  return startStore();
}

const receiveResponse = () => runAndFlush(() => dependencies.clock.advanceBy(RESPONSE_DELAY_MS));
const resumeApp = () => runAndFlush(() => dependencies.appLifecycle.setForeground(true));
const setOnline = isOnline => runAndFlush(() => dependencies.networkStatus.setOnline(isOnline));
const getMeal = (id = mealId) => findMeal(dependencies.database, id);
const getStatus = async id => (await getMeal(id)).status;
const getUsedCount = (month = '2027-01') => getAnalysisCount(dependencies.database, month);

beforeEach(async () => {
  dependencies = await createTestDependencies();
  analysis = dependencies.api.analysis;
  mealId = await seedPendingMeal(dependencies);
});

afterEach(() => stopStore());

describe('triggers', () => {
  it('analyses a pending meal on start', async () => {
    await startStore();

    expect((await getMeal()).items.map(item => item.kcal)).toEqual([309, 234, 32]);
  });

  it('sends nothing while offline', async () => {
    await setOnline(false);

    await startStore();

    expect(analysis.requests).toEqual([]);
  });

  it('makes one request and one count when the connection returns twice', async () => {
    await setOnline(false);
    await startSlowAnalysis();

    await setOnline(true);
    await setOnline(false);
    await setOnline(true);
    await receiveResponse();

    expect(analysis.requests).toHaveLength(1);
    expect(await getUsedCount()).toBe(1);
  });

  it('counts a meal that waited for a new month in that month', async () => {
    await seedAnalysisCount(dependencies, 3);
    await startStore();

    await runAndFlush(() => dependencies.clock.setNow('2027-02-01T00:00'));

    expect(await getUsedCount('2027-02')).toBe(1);
  });

  it('sends a waiting meal with the receipt on gaining Premium', async () => {
    await seedAnalysisCount(dependencies, 3);
    await startStore();

    dependencies.billing.state.activePlan = 'yearly';
    await runAndFlush(() => store.dispatch(purchaseUpdated()));

    expect(analysis.requests).toMatchObject([{ body: { receipt: TEST_RECEIPT } }]);
  });
});

describe('order', () => {
  it('analyses only the oldest of three photos when one analysis is left', async () => {
    const oldestMealId = await seedPendingMeal(dependencies, '2027-01-06');
    const olderMealId = await seedPendingMeal(dependencies, '2027-01-07');
    await seedAnalysisCount(dependencies, 2);

    await startStore();

    const statuses = await Promise.all([oldestMealId, olderMealId, mealId].map(getStatus));
    expect(statuses).toEqual(['complete', 'pending', 'pending']);
  });

  it('sends one photo at a time', async () => {
    await seedPendingMeal(dependencies);

    await startSlowAnalysis();

    expect(analysis.requests).toHaveLength(1);
  });

  it('keeps the capture time', async () => {
    dependencies.clock.setNow('2027-01-09T09:00');

    await startStore();

    expect(new Date((await getMeal()).eatenAtMs)).toEqual(new Date('2027-01-08T12:00'));
  });
});

describe('changes during a request', () => {
  it("keeps the user's items", async () => {
    await startSlowAnalysis();
    const items = [createTestItem({ name: 'Soup' })];
    await saveMeal(dependencies, { ...(await getMeal()), status: 'complete', items });

    await receiveResponse();

    expect((await getMeal()).items).toMatchObject([{ name: 'Soup' }]);
  });

  it('does not restore a deleted meal', async () => {
    await startSlowAnalysis();
    await deleteMealWithPhoto(dependencies, mealId);

    await receiveResponse();

    expect(await getMeal()).toBeNull();
  });

  it('sends the next photo without waiting for a cancelled one', async () => {
    const olderMealId = await seedPendingMeal(dependencies, '2027-01-07');
    await startSlowAnalysis();

    await runAndFlush(() =>
      store.dispatch(mealApi.endpoints.deleteMealWithPhoto.initiate(olderMealId)),
    );

    expect(analysis.requests).toHaveLength(2);
  });
});

describe('faults', () => {
  it.each(['timeout', 'invalid_response', 'model_failed', 'rate_limited'])(
    'fails a meal without counting it after %s',
    async failureCode => {
      analysis.failureCode = failureCode;

      await startStore();

      expect(await getStatus()).toBe('failed');
      expect(await getUsedCount()).toBe(0);
    },
  );

  it('neither retries nor counts a photo without food', async () => {
    analysis.outcome = 'noFood';
    await startStore();

    await resumeApp();

    expect(analysis.requests).toHaveLength(1);
    expect(await getUsedCount()).toBe(0);
  });

  it('fails a meal whose photo is missing', async () => {
    await dependencies.files.deletePath('photos');

    await startStore();

    expect(await getStatus()).toBe('failed');
  });

  it('tries again on resume after the server was unreachable', async () => {
    analysis.failureCode = 'network';
    await startStore();

    analysis.failureCode = null;
    await resumeApp();

    expect(await getStatus()).toBe('complete');
  });

  it('leaves a meal pending and uncounted when its result cannot be written', async () => {
    await startSlowAnalysis();
    await blockWrites(dependencies.database);

    await receiveResponse();

    expect(await getStatus()).toBe('pending');
    expect(await getUsedCount()).toBe(0);
  });

  it('counts once when the app stops during an analysis and starts again', async () => {
    await startSlowAnalysis();
    stopStore();

    await startStore();
    await receiveResponse();

    expect((await getMeal()).items).toHaveLength(3);
    expect(await getUsedCount()).toBe(1);
  });
});
