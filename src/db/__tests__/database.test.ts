import { openMemoryConnection } from '../../test-utils/createTestDependencies';
import { createDatabase } from '../createDatabase';
import { applyMigrations } from '../migrations/applyMigrations';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];

describe('applyMigrations', () => {
  it('applies each migration once', async () => {
    const connection = await openMemoryConnection();
    await applyMigrations(connection, [CREATE_NOTES]);

    await applyMigrations(connection, [CREATE_NOTES, ["INSERT INTO notes VALUES ('second')"]]);

    expect(await connection.execute('SELECT * FROM notes')).toEqual([
      { text: 'first' },
      { text: 'second' },
    ]);
  });

  it('repeats an interrupted migration from its start', async () => {
    const connection = await openMemoryConnection();
    const update = "UPDATE notes SET text = text || '!'";
    await expect(
      applyMigrations(connection, [CREATE_NOTES, [update, 'INVALID']]),
    ).rejects.toThrow();

    await applyMigrations(connection, [CREATE_NOTES, [update]]);

    expect(await connection.execute('SELECT * FROM notes')).toEqual([{ text: 'first!' }]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = await openMemoryConnection();
    await connection.execute('PRAGMA user_version = 5');

    await expect(applyMigrations(connection, [CREATE_NOTES])).rejects.toThrow(
      'Database user_version must be at most 1, got 5',
    );
  });
});

describe('createDatabase', () => {
  it('opens on a second attempt after the first has failed', async () => {
    const openConnection = jest.fn(openMemoryConnection).mockRejectedValueOnce(new Error('locked'));
    const database = createDatabase(openConnection);
    await expect(database.open()).rejects.toThrow('locked');

    await database.open();

    expect(await database.execute('SELECT * FROM meals')).toEqual([]);
  });

  it("rolls back a failed transaction without another caller's concurrent write", async () => {
    const database = createDatabase(openMemoryConnection);
    await database.execute('CREATE TABLE notes (text TEXT)');

    await Promise.allSettled([
      database.runInTransaction(async transaction => {
        await transaction.execute("INSERT INTO notes VALUES ('failed')");
        throw new Error('interrupted');
      }),
      database.execute("INSERT INTO notes VALUES ('concurrent')"),
    ]);

    expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'concurrent' }]);
  });
});
