import { COMMON_FOODS_BY_CATEGORY } from '../../data/commonFoods';
import type { FoodTableRow } from '../../data/foodTableRow';
import { createCommonFood } from './createCommonFood';
import type { Food } from './food';
import { NameIndex } from './NameIndex';
import { Vocabulary } from './Vocabulary';

/** Small enough for one chunk to take less than a frame without a JIT compiler. */
const ROWS_PER_CHUNK = 250;

export interface FoodIndex {
  vocabulary: Vocabulary;
  commonNames: NameIndex;
  usdaDescriptions: NameIndex;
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
  const usdaDescriptions = new NameIndex(vocabulary);
  const foodsById = new Map<string, Food>();

  for (const row of await loadFoodTable()) {
    if (foodsById.size % ROWS_PER_CHUNK === 0) {
      await yieldToEventLoop();
    }
    const [id, name, kcal, proteinG, carbsG, fatG, gramsByUnit] = row;
    const per100g = { kcal, proteinG, carbsG, fatG };
    const food = { id, name, isRecipe: false, per100g, gramsByUnit };
    foodsById.set(id, food);
    usdaDescriptions.addName(name, food);
  }

  await yieldToEventLoop();
  return { vocabulary, usdaDescriptions, commonNames: indexCommonFoods(foodsById, vocabulary) };
}

/** Updates the common foods in `foodsById`, so that both indexes return the same object. */
function indexCommonFoods(foodsById: Map<string, Food>, vocabulary: Vocabulary): NameIndex {
  const commonNames = new NameIndex(vocabulary);
  for (const row of Object.values(COMMON_FOODS_BY_CATEGORY).flat()) {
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
