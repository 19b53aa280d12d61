import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the snapshot, or deletes it if `snapshotJson` is null, and redraws the widgets. */
  setSnapshot(snapshotJson: string | null): Promise<void>;
}

export function getWidgetsModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');
}
