import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns the URL that opened the scene. `Linking.getInitialURL` misses it when a background
   * refresh started JavaScript before the scene connected.
   */
  getLaunchUrl(): Promise<string | null>;
  /** Turns on `onBackgroundRefresh`, which fires at once if a refresh is waiting. */
  startRefreshEvents(): void;
  finishRefresh(isSuccessful: boolean): void;
  readonly onBackgroundRefresh: CodegenTypes.EventEmitter<void>;
}

/** iOS only. */
export function getAppLaunchModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativeAppLaunch');
}
