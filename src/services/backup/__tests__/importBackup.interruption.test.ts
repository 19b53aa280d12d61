import { readAllRecords } from '../../../db/allRecords';
import { createDatabase } from '../../../db/createDatabase';
import { countRows, createBackup, importZip } from '../../../test-utils/backups';
import {
  createTestDependencies,
  openMemoryConnection,
} from '../../../test-utils/createTestDependencies';
import { createLocks } from '../../../utils/locks';
import { getProfile } from '../../profile';
import { deleteImportFiles } from '../transferFiles';

/** Each function makes one operation of an import call `stopApp`, which never settles. */
const INTERRUPTIONS = {
  'while it copies photos': ({ files }, _connection, stopApp) => {
    jest.spyOn(files, 'copyFile').mockImplementationOnce(stopApp);
  },
  'before it commits': (_dependencies, connection, stopApp) => {
    const { execute } = connection;
    connection.execute = (sql, parameters) =>
      sql === 'COMMIT' ? stopApp() : execute(sql, parameters);
  },
  'before it restores the settings': ({ storage }, _connection, stopApp) => {
    jest.spyOn(storage, 'setItem').mockImplementationOnce(stopApp);
  },
};

/** Returns the dependencies of the next launch. */
async function interruptImport(interruptionName) {
  const connection = await openMemoryConnection();
  const firstConnection = { ...connection };
  const dependencies = await createTestDependencies({
    database: createDatabase(async () => firstConnection),
    profile: { isOnboarded: false },
  });

  await new Promise(resolve => {
    INTERRUPTIONS[interruptionName](dependencies, firstConnection, () => {
      resolve();
      return new Promise(() => {});
    });
    importZip(dependencies);
  });

  // SQLite rolls back the open transaction of a stopped process, if it had one.
  await Promise.allSettled([connection.execute('ROLLBACK')]);
  return {
    ...dependencies,
    database: createDatabase(async () => connection),
    locks: createLocks(),
  };
}

it.each([
  ['while it copies photos', 0],
  ['before it commits', 0],
  ['before it restores the settings', 9],
])('stores all rows or none when the import stops %s', async (interruptionName, rowCount) => {
  const dependencies = await interruptImport(interruptionName);

  expect(await countRows(dependencies)).toBe(rowCount);
});

it.each([
  ['before it commits', []],
  ['before it restores the settings', ['photos/meal-1.jpg']],
])(
  'keeps only the photos of stored meals when the import stops %s',
  async (interruptionName, paths) => {
    const dependencies = await interruptImport(interruptionName);

    await deleteImportFiles(dependencies);

    expect([...dependencies.files.bytesByPath.keys()]).toEqual(paths);
  },
);

describe.each(Object.keys(INTERRUPTIONS))('when the import stops %s', interruptionName => {
  it('stays in onboarding', async () => {
    const dependencies = await interruptImport(interruptionName);

    expect((await getProfile(dependencies)).isOnboarded).toBe(false);
  });

  it('holds each record once after a second import', async () => {
    const dependencies = await interruptImport(interruptionName);

    await importZip(dependencies);

    expect(await readAllRecords(dependencies.database)).toEqual(createBackup().records);
  });
});
