import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The two things that react-native-image-picker does not do. */
export interface Spec extends TurboModule {
  /** Without this check, iOS shows a black camera when access is denied. */
  requestCameraPermission(): Promise<boolean>;
  /** Converts any image that the system can decode. `quality` is a fraction from 0 to 1. */
  encodeJpeg(imageBase64: string, quality: number): Promise<string>;
}

export function getPhotosModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativePhotos');
}
