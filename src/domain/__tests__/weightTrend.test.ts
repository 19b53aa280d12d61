import { calculateForecast, calculateTrend, interpolateWeights } from '../weightTrend';

const TODAY = '2027-01-08';
const lossTarget = { targetKg: 70, startKg: 100, startDate: '2026-06-22' };

function createWeights(kgByDate) {
  return Object.keys(kgByDate).map(date => ({ date, kg: kgByDate[date] }));
}

/** 0.1 kg a day for 200 days. The trend lags a straight line by 9 days, so it ends at 80.95. */
const steadyLoss = createWeights({ '2026-06-22': 100.05, '2027-01-08': 80.05 });

it('interpolates by calendar days across a daylight saving change', () => {
  const weights = createWeights({ '2027-03-26': 80, '2027-03-30': 76 });

  expect(interpolateWeights(weights, ['2027-03-29'])).toEqual([{ date: '2027-03-29', kg: 77 }]);
});

it('moves the trend a tenth of the way to each weight', () => {
  const weights = createWeights({ '2027-01-07': 80, '2027-01-08': 90 });

  expect(calculateTrend(weights, [TODAY])).toEqual([{ date: TODAY, kg: 81 }]);
});

it('averages the interpolated weight of a missing day', () => {
  const weights = createWeights({ '2027-01-06': 80, '2027-01-08': 100 });

  expect(calculateTrend(weights, [TODAY])[0].kg).toBeCloseTo(82.9);
});

it('has no trend before the first weight or after the last', () => {
  const weights = createWeights({ '2027-01-07': 80 });

  expect(calculateTrend(weights, ['2027-01-06', TODAY])).toEqual([]);
});

describe('calculateForecast', () => {
  it('is empty without weights', () => {
    expect(calculateForecast([], lossTarget, TODAY)).toEqual({
      trendKg: null,
      kgPerWeek: null,
      targetDate: null,
    });
  });

  it('measures the weekly rate', () => {
    expect(calculateForecast(steadyLoss, null, TODAY).kgPerWeek).toBeCloseTo(-0.7);
  });

  it('has no rate with 6 days of data', () => {
    const weights = createWeights({ '2027-01-03': 81, '2027-01-08': 80 });

    expect(calculateForecast(weights, null, TODAY).kgPerWeek).toBeNull();
  });

  it('has no rate 31 days after the latest weight', () => {
    expect(calculateForecast(steadyLoss, null, '2027-02-08').kgPerWeek).toBeNull();
  });

  it('extends the trend to the target', () => {
    expect(calculateForecast(steadyLoss, lossTarget, TODAY).targetDate).toBe('2027-04-28');
  });

  it('keeps the date on a later day without a new weight', () => {
    expect(calculateForecast(steadyLoss, lossTarget, '2027-01-15').targetDate).toBe('2027-04-28');
  });

  it('forecasts a gain from 14 days of data', () => {
    const weights = createWeights({ '2026-12-26': 62, '2027-01-08': 63.3 });
    const gainTarget = { targetKg: 64, startKg: 62, startDate: '2026-12-26' };

    expect(calculateForecast(weights, gainTarget, TODAY).targetDate).toBe('2027-02-06');
  });

  it.each([
    ['13 days of data', { '2026-12-27': 82, '2027-01-08': 80 }],
    ['a trend that moves away from the target', { '2026-12-01': 78, '2027-01-08': 80 }],
    ['a flat trend', { '2026-12-01': 80, '2027-01-08': 80 }],
    ['a reached target', { '2026-12-01': 75, '2027-01-08': 70 }],
  ])('has no date with %s', (_, kgByDate) => {
    expect(calculateForecast(createWeights(kgByDate), lossTarget, TODAY).targetDate).toBeNull();
  });
});
