import { COMMON_FOODS } from '../../data/commonFoods';
import type { FoodTableRow } from '../../data/foodTableRow';
import { createCommonFood } from './createCommonFood';
import type { Food } from './food';
import { NameIndex } from './NameIndex';
import { Vocabulary } from './Vocabulary';

/** Small enough for one chunk to take less than a frame without a JIT compiler. */
const ROWS_PER_CHUNK = 250;
const COMMON_FOODS_PER_CHUNK = 150;

export interface FoodIndex {
  vocabulary: Vocabulary;
  commonNames: NameIndex;
  usdaNames: NameIndex;
}

let indexPromise: Promise<FoodIndex> | undefined;

/** Builds the index on the first call. A screen can call it on opening, ahead of the first key. */
export function loadFoodIndex(): Promise<FoodIndex> {
  indexPromise ??= buildFoodIndex();
  return indexPromise;
}

export async function loadFoodTable(): Promise<FoodTableRow[]> {
  const table: { default: unknown } = await import('../../data/foodTable.json');
  return table.default as FoodTableRow[];
}

async function buildFoodIndex(): Promise<FoodIndex> {
  const vocabulary = new Vocabulary();
  const usdaNames = new NameIndex(vocabulary);
  const foodsById = new Map<string, Food>();

  for (const row of await loadFoodTable()) {
    if (foodsById.size % ROWS_PER_CHUNK === 0) {
      await yieldToEventLoop();
    }
    const [id, name, kcal, proteinG, carbsG, fatG, gramsByUnit] = row;
    const per100g = { kcal, proteinG, carbsG, fatG };
    const food = { id, name, isRecipe: false, per100g, gramsByUnit };
    foodsById.set(id, food);
    usdaNames.addName(name, food);
  }

  return { vocabulary, usdaNames, commonNames: await indexCommonFoods(foodsById, vocabulary) };
}

/** Updates the common foods in `foodsById`, so that both indexes return the same object. */
async function indexCommonFoods(
  foodsById: Map<string, Food>,
  vocabulary: Vocabulary,
): Promise<NameIndex> {
  const commonNames = new NameIndex(vocabulary);
  for (const [rowIndex, row] of COMMON_FOODS.entries()) {
    if (rowIndex % COMMON_FOODS_PER_CHUNK === 0) {
      await yieldToEventLoop();
    }
    const [, name, , synonyms = []] = row;
    const commonFood = createCommonFood(row, foodsById);
    const food = Object.assign(foodsById.get(commonFood.id) ?? {}, commonFood);
    [name, ...synonyms].forEach(text => commonNames.addName(text, food));
  }
  return commonNames;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
