import type { Dependencies } from '../platform/dependencies';
import { refreshDerivedState } from './refreshDerivedState';
import { syncSteps } from './steps/syncSteps';

/** The task that Android's step service and iOS background refresh run while the app is closed. */
export async function runBackgroundSync(dependencies: Dependencies): Promise<void> {
  await dependencies.database.open();
  await syncSteps(dependencies, 'full');
  await refreshDerivedState(dependencies);
}
