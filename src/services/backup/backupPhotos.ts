import { type Meal, PHOTO_DIRECTORY } from '../../domain/meals';
import type { FileStorage } from '../../platform/files';

/** Returns the `photoPath` by which a meal refers to each file in `photoDirectory`. */
export async function listPhotoPaths(
  files: FileStorage,
  photoDirectory: string,
): Promise<Set<string>> {
  const photos = await files.listFiles(photoDirectory);
  return new Set(photos.map(({ name }) => `${PHOTO_DIRECTORY}/${name}`));
}

/** Removes from `meals` each photo that is not in `photoDirectory`, so that the rest survives. */
export async function detachMissingPhotos(
  files: FileStorage,
  meals: Meal[],
  photoDirectory: string,
): Promise<Meal[]> {
  const photoPaths = await listPhotoPaths(files, photoDirectory);
  return meals.map(meal => {
    if (meal.photoPath === null || photoPaths.has(meal.photoPath)) {
      return meal;
    }
    return { ...meal, photoPath: null, status: meal.status === 'pending' ? 'failed' : meal.status };
  });
}
