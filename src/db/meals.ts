import type { DateRange, LocalDate } from '../domain/dates';
import type { Meal } from '../domain/meals';
import type { SqlExecutor } from '../platform/database';

interface MealRow {
  id: string;
  date: string;
  eaten_at_ms: number;
  photo_path: string | null;
  source: Meal['source'];
  status: Meal['status'];
  items_json: string;
}

const SELECT_MEALS = `
  SELECT meals.*, (
    SELECT json_group_array(json_object(
      'name', name, 'grams', grams, 'kcal', kcal, 'proteinG', protein_g, 'carbsG', carbs_g,
      'fatG', fat_g, 'portionLabel', portion_label
    ) ORDER BY item_index)
    FROM meal_items WHERE meal_id = meals.id
  ) AS items_json
  FROM meals`;

function mapMealRow(row: MealRow): Meal {
  return {
    id: row.id,
    date: row.date,
    eatenAtMs: row.eaten_at_ms,
    photoPath: row.photo_path,
    source: row.source,
    status: row.status,
    items: JSON.parse(row.items_json),
  };
}

export async function listMeals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Meal[]> {
  const rows = await executor.execute<MealRow>(
    `${SELECT_MEALS} WHERE date BETWEEN ? AND ? ORDER BY date, eaten_at_ms`,
    [startDate, endDate],
  );
  return rows.map(mapMealRow);
}

export async function findMeal(executor: SqlExecutor, mealId: string): Promise<Meal | null> {
  const [row] = await executor.execute<MealRow>(`${SELECT_MEALS} WHERE id = ?`, [mealId]);
  return row ? mapMealRow(row) : null;
}

/** Returns at most `mealCount` meals, newest first. */
export async function listLatestMeals(executor: SqlExecutor, mealCount: number): Promise<Meal[]> {
  const rows = await executor.execute<MealRow>(
    `${SELECT_MEALS} ORDER BY date DESC, eaten_at_ms DESC LIMIT ?`,
    [mealCount],
  );
  return rows.map(mapMealRow);
}

export async function findOldestPendingMealId(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.execute<{ id: string }>(
    "SELECT id FROM meals WHERE status = 'pending' ORDER BY eaten_at_ms LIMIT 1",
  );
  return row?.id ?? null;
}

/** A date without a logged item has no row. */
export function listDailyEatenKcal(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<{ date: LocalDate; kcal: number }[]> {
  return executor.execute(
    `SELECT date, sum(kcal) AS kcal FROM meals JOIN meal_items ON meal_id = meals.id
     WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [startDate, endDate],
  );
}

/** Replacing a meal deletes its previous items by cascade. */
export async function upsertMeals(transaction: SqlExecutor, meals: Meal[]): Promise<void> {
  const mealsJson = JSON.stringify(meals);
  await transaction.execute(
    `REPLACE INTO meals (id, date, eaten_at_ms, photo_path, source, status)
     SELECT value ->> 'id', value ->> 'date', value ->> 'eatenAtMs', value ->> 'photoPath',
            value ->> 'source', value ->> 'status'
     FROM json_each(?)`,
    [mealsJson],
  );
  await transaction.execute(
    `INSERT INTO meal_items
       (meal_id, item_index, name, grams, kcal, protein_g, carbs_g, fat_g, portion_label)
     SELECT meal.value ->> 'id', item.key, item.value ->> 'name', item.value ->> 'grams',
            item.value ->> 'kcal', item.value ->> 'proteinG', item.value ->> 'carbsG',
            item.value ->> 'fatG', item.value ->> 'portionLabel'
     FROM json_each(?) AS meal, json_each(meal.value, '$.items') AS item`,
    [mealsJson],
  );
}

export async function deleteMealRow(executor: SqlExecutor, mealId: string): Promise<void> {
  await executor.execute('DELETE FROM meals WHERE id = ?', [mealId]);
}
