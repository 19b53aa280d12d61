import { findMeal } from '../../../db/meals';
import { blockWrites } from '../../../test-utils/blockWrites';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { seedPendingMeal, TEST_JPEG_BASE64 } from '../../../test-utils/meals';
import { deleteMealWithPhoto, readMealPhoto, saveMealWithPhoto } from '../mealPhotos';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

it('stores a photo as a pending meal with a relative path', async () => {
  const mealId = await seedPendingMeal(dependencies);

  expect(await findMeal(dependencies.database, mealId)).toMatchObject({
    status: 'pending',
    photoPath: `photos/${mealId}.jpg`,
  });
});

it('leaves no photo when the meal cannot be written', async () => {
  await blockWrites(dependencies.database);

  await expect(seedPendingMeal(dependencies)).rejects.toThrow('readonly');

  expect(await dependencies.files.listFiles('photos')).toEqual([]);
});

it('leaves no photo after a deletion', async () => {
  const mealId = await seedPendingMeal(dependencies);

  await deleteMealWithPhoto(dependencies, mealId);

  expect(await dependencies.files.listFiles('photos')).toEqual([]);
});

it('keeps the photo when the meal cannot be deleted', async () => {
  const mealId = await seedPendingMeal(dependencies);
  await blockWrites(dependencies.database);

  await expect(deleteMealWithPhoto(dependencies, mealId)).rejects.toThrow('readonly');

  expect(await dependencies.files.listFiles('photos')).toHaveLength(1);
});

it('restores the photo of a deleted meal', async () => {
  const mealId = await seedPendingMeal(dependencies);
  const deletedMeal = await deleteMealWithPhoto(dependencies, mealId);

  await saveMealWithPhoto(dependencies, deletedMeal);

  const meal = await findMeal(dependencies.database, mealId);
  expect(await readMealPhoto(dependencies, meal)).toBe(TEST_JPEG_BASE64);
});
