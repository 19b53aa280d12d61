import { getKcalTargetOn } from '../../domain/kcalTargets';
import { createTestDependencies } from '../../test-utils/createTestDependencies';
import { updateProfile } from '../profile';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function setKcalTargetOn(date, kcalTarget) {
  dependencies.clock.setNow(`${date}T12:00`);
  return updateProfile(dependencies, { kcalTarget });
}

describe('the calorie target', () => {
  it.each([
    ['2027-01-07', 2000],
    ['2027-01-08', 1800],
    ['2027-01-19', 1800],
    ['2027-01-20', 1600],
  ])('after changes on 8 and 20 January is, on %s, %i', async (date, expectedKcal) => {
    await setKcalTargetOn('2027-01-08', 1800);

    const profile = await setKcalTargetOn('2027-01-20', 1600);

    expect(getKcalTargetOn(profile, date)).toBe(expectedKcal);
  });

  it("keeps yesterday's value after two changes in one day", async () => {
    await setKcalTargetOn('2027-01-08', 1800);

    const profile = await setKcalTargetOn('2027-01-08', 1600);

    expect(getKcalTargetOn(profile, '2027-01-07')).toBe(2000);
  });

  it('applies from today after the clock was set back', async () => {
    await setKcalTargetOn('2028-01-08', 1800);

    const profile = await setKcalTargetOn('2027-01-08', 1600);

    expect(getKcalTargetOn(profile, '2027-01-08')).toBe(1600);
  });
});
