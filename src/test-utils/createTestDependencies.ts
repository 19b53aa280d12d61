import initSqlJs from 'sql.js';
import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import { createSqlJsConnection } from '../../dev/fakes/createSqlJsConnection';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createDatabase } from '../db/createDatabase';
import type { Profile } from '../domain/profile';
import { updateProfile } from '../services/profile';

export interface TestOptions extends Partial<Omit<FakeDependencies, 'clock'>> {
  /** Local time. The default is noon on Friday 8 January 2027. */
  now?: string;
  profile?: Partial<Profile>;
}

export async function openMemoryConnection() {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database());
}

/** Returns the fakes of an onboarded user who has no records, on an open SQLite database. */
export async function createTestDependencies({
  now = '2027-01-08T12:00',
  profile,
  ...overrides
}: TestOptions = {}): Promise<FakeDependencies> {
  const database = createDatabase(openMemoryConnection);
  const dependencies = {
    ...createFakeDependencies({ clock: new FakeClock(now), database }),
    ...overrides,
  };
  await dependencies.database.open();
  await updateProfile(dependencies, { isOnboarded: true, ...profile });
  return dependencies;
}
