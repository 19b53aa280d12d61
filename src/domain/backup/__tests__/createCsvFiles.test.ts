import Papa from 'papaparse';
import { createBackup, ITEM, PHOTO_MEAL } from '../../../test-utils/backups';
import { parseWeightCsv } from '../../weightCsv/parseWeightCsv';
import { createCsvFiles } from '../createCsvFiles';

function createCsv(fileName, records) {
  return createCsvFiles(createBackup(records).records)[fileName];
}

function exportMealRows(meal) {
  const text = createCsv('meals.csv', { meals: [{ ...PHOTO_MEAL, ...meal }] });
  return Papa.parse(text, { header: true }).data;
}

it("writes each date's step total and goal", () => {
  expect(createCsv('steps.csv')).toBe('date,steps,step_goal\r\n2027-01-05,6000,5000');
});

it('writes a workout with its local time', () => {
  expect(createCsv('workouts.csv')).toBe(
    'date,time,type,duration_min,distance_km,kcal,source\r\n2027-01-05,18:00,run,30,5.2,390,manual',
  );
});

it('writes the header of an empty table', () => {
  expect(createCsv('weight.csv', { weightEntries: [] })).toBe('date,weight_kg');
});

it('writes weights that the weight import reads without a question', () => {
  expect(parseWeightCsv(createCsv('weight.csv')).entries).toEqual([
    { date: '2027-01-05', kg: 80.5 },
  ]);
});

it('marks the meals file as UTF-8 for Excel', () => {
  expect(createCsv('meals.csv')[0]).toBe('\ufeff');
});

it.each(['=1+1', '+44', '-2 eggs', '@SUM(A1)', '=A1\nB'])('keeps the name %j as text', name => {
  const [row] = exportMealRows({ items: [{ ...ITEM, name }] });

  expect(row.food).toBe(`'${name}`);
});

it('keeps a name with commas and quotes in one cell', () => {
  const [row] = exportMealRows({ items: [{ ...ITEM, name: 'Pizza, 12" slice' }] });

  expect(row.food).toBe('Pizza, 12" slice');
});

it('lists a photo that has not been analysed', () => {
  const rows = exportMealRows({ status: 'pending', items: [] });

  expect(rows).toMatchObject([{ kcal: '', status: 'pending', photo: 'photos/meal-1.jpg' }]);
});
