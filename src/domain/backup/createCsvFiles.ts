import Papa from 'papaparse';
import { sumBy } from '../../utils/math';
import type { Meal, MealItem } from '../meals';
import { toTimeOfDay } from '../reminders/timeOfDay';
import type { BackupRecords } from './backup';

type CsvValue = string | number | null | undefined;

/** papaparse's own pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;
/** Excel needs it to read non-ASCII text as UTF-8. Only food names can hold such text. */
const BYTE_ORDER_MARK = '\ufeff';

/** Returns the text of each CSV file by its name. Units are metric, as the headers state. */
export function createCsvFiles(records: BackupRecords): Record<string, string> {
  return {
    'steps.csv': formatCsv(records.stepDays, {
      date: day => day.date,
      steps: day => sumBy(day.stepCounts, stepCount => stepCount),
      step_goal: day => day.stepGoal,
    }),
    'meals.csv': BYTE_ORDER_MARK + formatMealsCsv(records.meals),
    'workouts.csv': formatCsv(records.workouts, {
      date: workout => workout.date,
      time: workout => toTimeOfDay(workout.startedAtMs),
      type: workout => workout.type,
      duration_min: workout => workout.durationMin,
      distance_km: workout => workout.distanceKm,
      kcal: workout => workout.kcal,
      source: workout => workout.source,
    }),
    'weight.csv': formatCsv(records.weightEntries, {
      date: entry => entry.date,
      weight_kg: entry => entry.kg,
    }),
  };
}

/** Has one row for each item, and one without an item for a photo that was not analysed. */
function formatMealsCsv(meals: Meal[]): string {
  const rows = meals.flatMap<{ meal: Meal; item?: MealItem }>(meal =>
    meal.items.length > 0 ? meal.items.map(item => ({ meal, item })) : { meal },
  );
  return formatCsv(rows, {
    date: ({ meal }) => meal.date,
    time: ({ meal }) => toTimeOfDay(meal.eatenAtMs),
    food: ({ item }) => item?.name,
    portion: ({ item }) => item?.portionLabel,
    grams: ({ item }) => item?.grams,
    kcal: ({ item }) => item?.kcal,
    protein_g: ({ item }) => item?.proteinG,
    carbs_g: ({ item }) => item?.carbsG,
    fat_g: ({ item }) => item?.fatG,
    source: ({ meal }) => meal.source,
    status: ({ meal }) => meal.status,
    photo: ({ meal }) => meal.photoPath,
  });
}

function formatCsv<Row>(rows: Row[], columns: Record<string, (row: Row) => CsvValue>): string {
  const getters = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map(row => getters.map(getValue => getValue(row)))];
  return Papa.unparse(table, { escapeFormulae: FORMULA_START });
}
