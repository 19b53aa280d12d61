import type { AnalysedItem } from '../../../contract/analysis';
import { ApiError } from '../../api/apiError';
import { getAnalysisCount, incrementAnalysisCount } from '../../db/analysisUsage';
import { findMeal, findOldestPendingMealId, upsertMeals } from '../../db/meals';
import { entitlementRecord } from '../../db/records/entitlementRecord';
import { FREE_ANALYSIS_COUNT, toAllowanceMonth } from '../../domain/analysisAllowance';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import type { Meal } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import { readMealPhoto } from './mealPhotos';

/** Returns how many free analyses remain in the month of `date`. */
export async function getRemainingAnalysisCount(
  { database }: Dependencies,
  date: LocalDate,
): Promise<number> {
  const usedCount = await getAnalysisCount(database, toAllowanceMonth(date));
  return Math.max(FREE_ANALYSIS_COUNT - usedCount, 0);
}

/** Returns null if no meal is pending, the phone is offline or the allowance is used up. */
export async function findNextMealIdToAnalyse(dependencies: Dependencies): Promise<string | null> {
  const { clock, database, networkStatus, storage } = dependencies;
  const mealId = await findOldestPendingMealId(database);
  if (mealId === null || !(await networkStatus.isOnline())) {
    return null;
  }
  const isPremium = (await entitlementRecord.read(storage)) !== null;
  const today = toLocalDate(clock.getNowMs());
  return isPremium || (await getRemainingAnalysisCount(dependencies, today)) > 0 ? mealId : null;
}

/**
 * Makes a pending meal complete or failed. Rejects, and leaves the meal pending, if the server is
 * unreachable, `signal` aborts or the result cannot be stored.
 */
export async function analysePendingMeal(
  dependencies: Dependencies,
  { mealId, signal }: { mealId: string; signal?: AbortSignal },
): Promise<void> {
  const meal = await findMeal(dependencies.database, mealId);
  if (meal?.status === 'pending') {
    const items = await requestAnalysis(dependencies, meal, signal);
    await storeAnalysis(dependencies, mealId, items);
  }
}

/** Returns a failed meal to the queue. */
export function retryMealAnalysis({ database }: Dependencies, mealId: string): Promise<void> {
  return database.runInTransaction(async transaction => {
    const meal = await findMeal(transaction, mealId);
    if (meal?.status === 'failed') {
      await upsertMeals(transaction, [{ ...meal, status: 'pending' }]);
    }
  });
}

/** Returns no items for a photo without food, a timeout, a server error or a malformed reply. */
async function requestAnalysis(
  dependencies: Dependencies,
  meal: Meal,
  signal?: AbortSignal,
): Promise<AnalysedItem[]> {
  const { api, storage } = dependencies;
  const jpegBase64 = await readMealPhoto(dependencies, meal);
  if (jpegBase64 === null) {
    return [];
  }
  const receipt = (await entitlementRecord.read(storage))?.receipt ?? null;
  try {
    return await api.analysis.analyseMeal({ jpegBase64, receipt }, signal);
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'network' && error.code !== 'cancelled') {
      return [];
    }
    throw error;
  }
}

function storeAnalysis(
  { clock, database }: Dependencies,
  mealId: string,
  analysedItems: AnalysedItem[],
): Promise<void> {
  return database.runInTransaction(async transaction => {
    // The user may have deleted the meal or entered its items during the request.
    const meal = await findMeal(transaction, mealId);
    if (meal?.status !== 'pending') {
      return;
    }
    if (analysedItems.length === 0) {
      await upsertMeals(transaction, [{ ...meal, status: 'failed' }]);
      return;
    }
    const items = analysedItems.map(item => ({ ...item, portionLabel: null }));
    await upsertMeals(transaction, [{ ...meal, status: 'complete', items }]);
    await incrementAnalysisCount(transaction, toAllowanceMonth(toLocalDate(clock.getNowMs())));
  });
}
