import { CachesDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { isJpeg, removeJpegMetadata } from '../domain/jpegMetadata';
import type { PhotoOrigin, PhotoPicker, PhotoPickResult } from '../platform/photoPicker';
import { getPhotosModule } from './specs/NativePhotos';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.8;
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PX,
  maxHeight: MAX_SIDE_PX,
  quality: JPEG_QUALITY,
  includeBase64: true,
};

/** The picker keeps a PNG as a PNG, and can return a small JPEG with its location intact. */
async function convertToCleanJpeg(imageBase64: string): Promise<string> {
  const image = toByteArray(imageBase64);
  const jpeg = isJpeg(image)
    ? image
    : toByteArray(await getPhotosModule().encodeJpeg(imageBase64, JPEG_QUALITY));
  return fromByteArray(removeJpegMetadata(jpeg));
}

/** The picker leaves its result behind, and on Android also a copy of the original. */
async function deleteTemporaryFiles(resultUri: string): Promise<void> {
  const cacheEntries = await readDir(CachesDirectoryPath);
  const copies = cacheEntries.filter(entry => entry.name.startsWith(ANDROID_COPY_PREFIX));
  await Promise.allSettled([resultUri, ...copies.map(copy => copy.path)].map(unlink));
}

async function pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult> {
  if (origin === 'camera' && !(await getPhotosModule().requestCameraPermission())) {
    return { status: 'denied' };
  }

  const launchPicker = origin === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, didCancel, errorCode } = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const asset = assets?.[0];
  if (!asset?.base64 || !asset.uri) {
    return { status: errorCode === 'permission' ? 'denied' : 'failed' };
  }

  await deleteTemporaryFiles(asset.uri);
  return { status: 'picked', jpegBase64: await convertToCleanJpeg(asset.base64) };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: origin => pickPhoto(origin).catch(() => ({ status: 'failed' })),
};
