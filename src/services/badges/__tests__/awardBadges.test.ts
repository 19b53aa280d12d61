import { listBadges } from '../../../db/badges';
import { upsertWeightEntries } from '../../../db/weightEntries';
import { listDates } from '../../../domain/dates';
import { convertToKg } from '../../../domain/units';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedSteps } from '../../../test-utils/seedSteps';
import { updateProfile } from '../../profile';
import { awardBadges } from '../awardBadges';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function seedDays(startDate, endDate, stepCount) {
  const dates = listDates({ startDate, endDate });
  return seedSteps(dependencies, Object.fromEntries(dates.map(date => [date, stepCount])));
}

async function awardAndListDates() {
  dependencies.clock.advanceBy(1000);
  await awardBadges(dependencies);
  const badges = await listBadges(dependencies.database);
  return Object.fromEntries(badges.map(badge => [badge.code, badge.earnedDate]));
}

describe('step badges', () => {
  it('dates each streak badge on the day that completed it', async () => {
    await seedDays('2026-12-01', '2027-01-05', 8000);

    expect(await awardAndListDates()).toEqual({
      firstGoal: '2026-12-01',
      streak7: '2026-12-07',
      streak30: '2026-12-30',
    });
  });

  it('does not count a streak across a date without data', async () => {
    await seedDays('2026-12-30', '2027-01-02', 8000);
    await seedDays('2027-01-04', '2027-01-07', 8000);

    expect(await awardAndListDates()).not.toHaveProperty('streak7');
  });

  it('finds a streak when a later sync fills its gap', async () => {
    await seedDays('2026-10-01', '2026-10-03', 8000);
    await seedDays('2026-10-05', '2026-10-07', 8000);
    await awardAndListDates();

    await seedSteps(dependencies, { '2026-10-04': 8000 });

    expect(await awardAndListDates()).toHaveProperty('streak7', '2026-10-07');
  });

  it('awards nothing for seven past days of 4,000 when the goal is lowered to 3,000', async () => {
    await seedDays('2027-01-01', '2027-01-07', 4000);

    await updateProfile(dependencies, { stepGoal: 3000 });

    expect(await awardAndListDates()).toEqual({});
  });

  it('dates the 100k week on the day that reached 100,000', async () => {
    await seedDays('2027-01-04', '2027-01-08', 25_000);

    expect(await awardAndListDates()).toHaveProperty('week100k', '2027-01-07');
  });

  it('does not add up steps across the start of a week', async () => {
    await seedDays('2027-01-03', '2027-01-06', 25_000);

    expect(await awardAndListDates()).not.toHaveProperty('week100k');
  });

  it('checks past weeks again when the week start changes', async () => {
    await seedDays('2026-10-04', '2026-10-07', 25_000);
    await awardAndListDates();

    await updateProfile(dependencies, { weekStartDay: 0 });

    expect(await awardAndListDates()).toHaveProperty('week100k', '2026-10-07');
  });
});

describe('the target weight badge, from 62 kg to 68 kg', () => {
  const logWeight = (date, kg) =>
    upsertWeightEntries(dependencies.database, [{ id: date, date, kg }]);

  beforeEach(async () => {
    await logWeight('2027-01-01', 62);
    await updateProfile(dependencies, {
      weightTarget: {
        startKg: 62,
        targetKg: 68,
        startEntryDate: '2027-01-01',
        startDate: '2027-01-01',
      },
    });
  });

  it('is not awarded below 68 kg', async () => {
    await logWeight('2027-01-05', 67.9);

    expect(await awardAndListDates()).toEqual({});
  });

  it('is awarded on the date of the entry that reaches 68 kg', async () => {
    await logWeight('2027-01-05', 68);

    expect(await awardAndListDates()).toEqual({ targetWeight: '2027-01-05' });
  });

  it('is awarded for 149.9 lb, which is how 68 kg is displayed', async () => {
    await logWeight('2027-01-05', convertToKg(149.9, 'lb'));

    expect(await awardAndListDates()).toEqual({ targetWeight: '2027-01-05' });
  });

  it('is not awarded when the starting entry is corrected to 72 kg', async () => {
    await logWeight('2027-01-01', 72);

    expect(await awardAndListDates()).toEqual({});
  });

  it('is revoked when a corrected starting entry reverses the direction', async () => {
    await logWeight('2027-01-05', 71);
    await awardAndListDates();

    await logWeight('2027-01-01', 72);

    expect(await awardAndListDates()).toEqual({});
  });

  it('is not awarded for an entry from before the target was set', async () => {
    await logWeight('2026-06-01', 70);

    expect(await awardAndListDates()).toEqual({});
  });

  it('is revoked when its entry is corrected', async () => {
    await logWeight('2027-01-05', 68);
    await awardAndListDates();

    await logWeight('2027-01-05', 63);

    expect(await awardAndListDates()).toEqual({});
  });

  it('stays when a new target is set', async () => {
    await logWeight('2027-01-05', 68);
    await awardAndListDates();

    await updateProfile(dependencies, {
      weightTarget: {
        startKg: 68,
        targetKg: 72,
        startEntryDate: '2027-01-05',
        startDate: '2027-01-08',
      },
    });

    expect(await awardAndListDates()).toEqual({ targetWeight: '2027-01-05' });
  });
});
