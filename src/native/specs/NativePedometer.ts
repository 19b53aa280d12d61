import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type StepCountEvent = {
  subscriptionId: number;
  stepCount: number;
};

export interface Spec extends TurboModule {
  getStatus(): Promise<'granted' | 'denied' | 'undetermined' | 'unavailable'>;
  queryStepCount(startMs: number, endMs: number): Promise<number>;
  startUpdates(subscriptionId: number, startMs: number): void;
  stopUpdates(subscriptionId: number): void;
  readonly onStepCount: CodegenTypes.EventEmitter<StepCountEvent>;
}

/** iOS only. */
export function getPedometerModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativePedometer');
}
