import { getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../platform/files';
import { createPrivateDirectory, prepareDestination, toAbsolutePath } from './fileStorage';

export const archiver: Archiver = {
  async createZip(sourceDirectory, zipPath, onProgress) {
    const subscription = subscribe(event => onProgress(event.progress));
    try {
      await zip(toAbsolutePath(sourceDirectory), await prepareDestination(zipPath));
    } finally {
      subscription.remove();
    }
  },

  getUncompressedSizeBytes: zipPath => getUncompressedSize(toAbsolutePath(zipPath)),

  async extractZip(zipPath, destinationDirectory) {
    await createPrivateDirectory(toAbsolutePath(destinationDirectory));
    await unzip(toAbsolutePath(zipPath), toAbsolutePath(destinationDirectory));
  },
};
