import { type Meal, PHOTO_DIRECTORY } from '../../domain/meals';
import type { FileStorage } from '../../platform/files';

/** Removes from `meals` each photo that is not in `photoDirectory`, so that the rest survives. */
export async function detachMissingPhotos(
  files: FileStorage,
  meals: Meal[],
  photoDirectory: string,
): Promise<Meal[]> {
  const photos = await files.listFiles(photoDirectory);
  const photoPaths = new Set(photos.map(({ name }) => `${PHOTO_DIRECTORY}/${name}`));
  return meals.map(meal => {
    if (meal.photoPath === null || photoPaths.has(meal.photoPath)) {
      return meal;
    }
    return { ...meal, photoPath: null, status: meal.status === 'pending' ? 'failed' : meal.status };
  });
}
