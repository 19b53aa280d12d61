import { loadFoodIndex } from '../domain/foods/loadFoodIndex';

/** Builds the food index under fake timers. It waits for a timer after each chunk of rows. */
export async function preloadFoodIndex() {
  await Promise.all([loadFoodIndex(), jest.runAllTimersAsync()]);
}
