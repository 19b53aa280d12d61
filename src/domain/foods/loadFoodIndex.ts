import { COMMON_FOODS_BY_CATEGORY } from '../../data/commonFoods';
import type { FoodTableRow } from '../../data/foodTableRow';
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
    const food = { id, name, per100g: { kcal, proteinG, carbsG, fatG }, gramsByUnit };
    foodsById.set(id, food);
    usdaDescriptions.addName(name, food);
  }

  await yieldToEventLoop();
  return { vocabulary, usdaDescriptions, commonNames: indexCommonFoods(foodsById, vocabulary) };
}

/** Also gives each common food in `foodsById` its everyday name and portions. */
function indexCommonFoods(foodsById: Map<string, Food>, vocabulary: Vocabulary): NameIndex {
  const commonNames = new NameIndex(vocabulary);
  const rows = Object.values(COMMON_FOODS_BY_CATEGORY).flat();
  for (const [ndbNumber, name, gramsByUnit, synonyms = []] of rows) {
    const food = foodsById.get(ndbNumber);
    if (!food) {
      throw new Error(`ndbNumber of ${name} must be in the food table, got ${ndbNumber}`);
    }
    const usdaUnits = Object.entries(food.gramsByUnit).filter(([unit]) => !(unit in gramsByUnit));
    food.name = name;
    food.gramsByUnit = { ...gramsByUnit, ...Object.fromEntries(usdaUnits) };
    [name, ...synonyms].forEach(text => commonNames.addName(text, food));
  }
  return commonNames;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
