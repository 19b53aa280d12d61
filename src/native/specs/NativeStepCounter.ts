import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type LoggedSample = {
  /** Increases with each sample. */
  id: number;
  bootCount: number;
  counterValue: number;
  elapsedMs: number;
  epochMs: number;
};

type DetectorEvent = {
  bootCount: number;
  elapsedMs: number;
  epochMs: number;
};

export interface Spec extends TurboModule {
  hasSensor(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Starts the foreground service that logs `TYPE_STEP_COUNTER` samples. */
  startService(): Promise<void>;
  /** Returns the samples whose id is greater than `afterId`, in id order. */
  readSamples(afterId: number): Promise<LoggedSample[]>;
  deleteSamples(beforeId: number): Promise<void>;
  /** Turns on both events, and turns off sensor batching, for whenever the app is visible. */
  setLiveUpdatesEnabled(isEnabled: boolean): void;
  readonly onSampleLogged: CodegenTypes.EventEmitter<void>;
  readonly onStepDetected: CodegenTypes.EventEmitter<DetectorEvent>;
}

/** Android only. */
export function getStepCounterModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativeStepCounter');
}
