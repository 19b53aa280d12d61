import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Makes `Date` use the phone's current time zone. Synchronous. */
  resetCache(): void;
}

export function getTimeZoneModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativeTimeZone');
}
