import { v4 as createUuid } from 'uuid';
import { deleteMealRow, findMeal } from '../../db/meals';
import type { LocalDate } from '../../domain/dates';
import { createEmptyMeal, type Meal, PHOTO_DIRECTORY } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import { saveMeal } from './mealRecords';

export interface MealWithPhoto {
  meal: Meal;
  jpegBase64: string | null;
}

/** Returns null if the meal has no photo or its file is unreadable. */
export async function readMealPhoto({ files }: Dependencies, meal: Meal): Promise<string | null> {
  return meal.photoPath && files.readFile(meal.photoPath, 'base64').catch(() => null);
}

/** Stores both the photo and the meal, or neither. */
export async function saveMealWithPhoto(
  dependencies: Dependencies,
  { meal, jpegBase64 }: MealWithPhoto,
): Promise<void> {
  const { files } = dependencies;
  if (meal.photoPath === null || jpegBase64 === null) {
    return saveMeal(dependencies, meal);
  }
  try {
    await files.writeFile(meal.photoPath, jpegBase64, 'base64');
    await saveMeal(dependencies, meal);
  } catch (error) {
    await files.deletePath(meal.photoPath);
    throw error;
  }
}

/** Stores a photo before it is uploaded, and returns the id of its meal. */
export async function createPendingMeal(
  dependencies: Dependencies,
  { date, jpegBase64 }: { date: LocalDate; jpegBase64: string },
): Promise<string> {
  const mealId = createUuid();
  const meal: Meal = {
    ...createEmptyMeal(mealId, date, dependencies.clock.getNowMs()),
    photoPath: `${PHOTO_DIRECTORY}/${mealId}.jpg`,
    source: 'ai',
    status: 'pending',
  };
  await saveMealWithPhoto(dependencies, { meal, jpegBase64 });
  return mealId;
}

/**
 * Returns what was deleted, which Undo passes to `saveMealWithPhoto`. The photo is kept only in
 * memory, so no file is left behind if the app stops first.
 */
export async function deleteMealWithPhoto(
  dependencies: Dependencies,
  mealId: string,
): Promise<MealWithPhoto | null> {
  const { database, files } = dependencies;
  const meal = await database.runInTransaction(async transaction => {
    const storedMeal = await findMeal(transaction, mealId);
    await deleteMealRow(transaction, mealId);
    return storedMeal;
  });
  if (meal === null) {
    return null;
  }
  const jpegBase64 = await readMealPhoto(dependencies, meal);
  if (meal.photoPath !== null) {
    await files.deletePath(meal.photoPath);
  }
  return { meal, jpegBase64 };
}
