export type PhotoOrigin = 'camera' | 'gallery';

export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** A picked photo is a downscaled JPEG without location metadata. */
  pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult>;
}
