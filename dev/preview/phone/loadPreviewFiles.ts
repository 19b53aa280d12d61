import { unzipSync, zipSync } from 'fflate';
import { PHOTO_DIRECTORY } from '../../../src/domain/meals';
import { FakeFileStorage } from '../../fakes/fakeFiles';
import type { PhoneStorage } from './phoneStorage';

const PHOTO_ARCHIVE = 'photos.zip';

/** Meal photos survive a reload. The app's other files are temporary. */
export async function loadPreviewFiles(storage: PhoneStorage): Promise<FakeFileStorage> {
  const files = new FakeFileStorage(async path => {
    if (path.startsWith(PHOTO_DIRECTORY)) {
      await storage.writeFile(PHOTO_ARCHIVE, zipSync(files.getTree(PHOTO_DIRECTORY), { level: 0 }));
    }
  });
  const archive = await storage.readFile(PHOTO_ARCHIVE);
  if (archive) {
    files.addTree(PHOTO_DIRECTORY, unzipSync(archive));
  }
  return files;
}
