import { entitlementRecord } from '../db/records/entitlementRecord';
import type { Entitlement } from '../domain/entitlement';
import type { Profile } from '../domain/profile';
import type { Dependencies } from '../platform/dependencies';
import type { StepSourceStatus } from '../platform/stepSource';
import { getProfile } from './profile';

/** What the first screen needs. Records are read later, by date range. */
export interface StartupState {
  profile: Profile;
  entitlement: Entitlement | null;
  stepSourceStatus: StepSourceStatus;
}

export async function loadStartupState(dependencies: Dependencies): Promise<StartupState> {
  const { database, stepSource, storage } = dependencies;
  const [profile, entitlement, stepSourceStatus] = await Promise.all([
    getProfile(dependencies),
    entitlementRecord.read(storage),
    stepSource.getStatus(),
    database.open(),
  ]);
  return { profile, entitlement, stepSourceStatus };
}
