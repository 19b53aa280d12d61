import type { PhotoOrigin, PhotoPicker, PhotoPickResult } from '../../src/platform/photoPicker';

/** A JPEG that consists of its start marker, JFIF header and end marker. */
const EMPTY_JPEG_BASE64 = '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==';

export class FakePhotoPicker implements PhotoPicker {
  result: PhotoPickResult = { status: 'picked', jpegBase64: EMPTY_JPEG_BASE64 };
  readonly requestedOrigins: PhotoOrigin[] = [];

  async pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult> {
    this.requestedOrigins.push(origin);
    return this.result;
  }
}
