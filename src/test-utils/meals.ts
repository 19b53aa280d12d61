import { incrementAnalysisCount } from '../db/analysisUsage';
import { listMeals } from '../db/meals';
import { getDayRange, toLocalDate } from '../domain/dates';
import { createEmptyMeal, EMPTY_ITEM, type Meal, type MealItem } from '../domain/meals';
import type { Dependencies } from '../platform/dependencies';
import { createPendingMeal } from '../services/meals/mealPhotos';

export const TEST_JPEG_BASE64 = '/9j/2Q==';

export function createTestItem(overrides: Partial<MealItem> = {}): MealItem {
  return { ...EMPTY_ITEM, name: 'Rice', grams: 200, kcal: 300, ...overrides };
}

/** `eatenAt` is a local time, and is also the meal's id. */
export function createTestMeal(eatenAt: string, ...items: Partial<MealItem>[]): Meal {
  const eatenAtMs = new Date(eatenAt).getTime();
  return {
    ...createEmptyMeal(eatenAt, toLocalDate(eatenAtMs), eatenAtMs),
    items: items.map(createTestItem),
  };
}

export function seedPendingMeal(dependencies: Dependencies, date = '2027-01-08'): Promise<string> {
  return createPendingMeal(dependencies, { date, jpegBase64: TEST_JPEG_BASE64 });
}

/** Counts analyses in January 2027. */
export async function seedAnalysisCount({ database }: Dependencies, analysisCount: number) {
  for (let index = 0; index < analysisCount; index++) {
    await incrementAnalysisCount(database, '2027-01');
  }
}

export async function listStoredItems({ database }: Dependencies, date = '2027-01-08') {
  const meals = await listMeals(database, getDayRange(date));
  return meals.flatMap(meal => meal.items);
}
