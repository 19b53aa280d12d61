import { sumBy } from '../../utils/math';
import { MINUTE_MS } from '../dates';
import { computeStepDeltas, findPruneBaseline } from '../stepCounter';

function createSample(minute, counterValue, overrides = {}) {
  const timeMs = minute * MINUTE_MS;
  return { bootCount: 1, counterValue, elapsedMs: timeMs, epochMs: timeMs, ...overrides };
}

function createSamples(counterValues) {
  return counterValues.map((counterValue, minute) => createSample(minute, counterValue));
}

function countSteps(samples) {
  return sumBy(computeStepDeltas(samples), delta => delta.stepCount);
}

describe('computeStepDeltas', () => {
  it.each([
    ['no samples', [], 0],
    ['the first sample ever', [52_000], 0],
    ['a counter that starts at zero', [0, 50], 50],
    ['a spike', [2000, 2_147_483_647, 2040], 40],
    ['a spike as the first sample', [2_147_483_647, 2000, 2040], 40],
    ['a false zero', [200, 0, 240], 40],
    ['repeated false zeros', [200, 0, 0, 240], 40],
    ['a spike and then a false zero', [200, 2_147_483_647, 0, 240], 40],
    ['a sensor reset without a reboot', [5000, 5030, 0, 20, 70], 100],
    ['a permanent jump of the counter', [2000, 90_000, 90_040], 40],
  ])('handles %s: %j is %d steps', (_name, counterValues, expectedCount) => {
    expect(countSteps(createSamples(counterValues))).toBe(expectedCount);
  });

  it('counts from zero after a reboot', () => {
    const afterReboot = createSample(70, 250, { bootCount: 2, elapsedMs: 5 * MINUTE_MS });

    expect(countSteps([createSample(0, 0), createSample(60, 3900), afterReboot])).toBe(4150);
  });

  it('counts from zero when the first reading after a reboot is a spike', () => {
    const samples = [
      createSample(0, 3900),
      createSample(62, 2_147_483_647, { bootCount: 2, elapsedMs: MINUTE_MS }),
      createSample(66, 250, { bootCount: 2, elapsedMs: 5 * MINUTE_MS }),
    ];

    expect(countSteps(samples)).toBe(250);
  });

  it('does not recount the counter hours after a false zero', () => {
    const samples = [createSample(0, 2000), createSample(1, 0), createSample(600, 2040)];

    expect(countSteps(samples)).toBe(40);
  });

  it('does not recount a counter that survives a reboot', () => {
    const samples = [
      createSample(0, 0),
      createSample(60, 3900),
      createSample(62, 3900, { bootCount: 2, elapsedMs: MINUTE_MS }),
      createSample(63, 3950, { bootCount: 2, elapsedMs: 2 * MINUTE_MS }),
    ];

    expect(countSteps(samples)).toBe(3950);
  });

  it('does not accept a jump once enough time has passed to walk it', () => {
    const samples = [createSample(0, 2000), createSample(1, 52_000), createSample(600, 52_010)];

    expect(countSteps(samples)).toBe(10);
  });

  it('keeps counting when the clock is set back', () => {
    const samples = [createSample(100, 0), createSample(110, 900, { epochMs: 50 * MINUTE_MS })];

    expect(computeStepDeltas(samples)).toEqual([{ epochMs: 3_000_000, stepCount: 900 }]);
  });
});

describe('findPruneBaseline', () => {
  it('returns the last sample before beforeMs', () => {
    expect(findPruneBaseline(createSamples([10, 20, 30]), 2 * MINUTE_MS).counterValue).toBe(20);
  });

  it('skips an outlier', () => {
    expect(findPruneBaseline(createSamples([10, 20, 0, 30]), 3 * MINUTE_MS).counterValue).toBe(20);
  });

  it('returns undefined when every sample is recent', () => {
    expect(findPruneBaseline(createSamples([10, 20]), 0)).toBeUndefined();
  });
});
