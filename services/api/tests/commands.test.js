import { fileURLToPath } from 'node:url';
import { getEnvironment, setUpApi, setUpStorage } from './support/api.js';
import { runEntryPoint } from './support/apiProcess.js';
import { createEmptyDatabase, reserveDatabase } from './support/database.js';

function getOneLineFailure(text) {
  return { exitCode: 1, output: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)) };
}

describe('start fails with one line', () => {
  const api = setUpApi();
  const emptyStorage = setUpStorage(createEmptyDatabase);
  const runStart = overrides => runEntryPoint('index.js', getEnvironment(api, overrides));

  test('without DATABASE_URL', async () => {
    expect(await runStart({ DATABASE_URL: '' })).toEqual(
      getOneLineFailure('DATABASE_URL is not set')
    );
  });

  test('when the database does not exist', async () => {
    const result = await runStart({ DATABASE_URL: reserveDatabase().url });

    expect(result).toEqual(getOneLineFailure('npm run migrate'));
  });

  test('when the database is not migrated', async () => {
    const result = await runStart({ DATABASE_URL: emptyStorage.database.url });

    expect(result).toEqual(getOneLineFailure('npm run migrate'));
  });

  test('when the port is taken', async () => {
    expect(await runStart({ PORT: new URL(api.url).port })).toEqual(getOneLineFailure('set PORT'));
  });

  test('when MEDIA_DIRECTORY is a file', async () => {
    const result = await runStart({ MEDIA_DIRECTORY: fileURLToPath(import.meta.url) });

    expect(result).toEqual(getOneLineFailure('MEDIA_DIRECTORY'));
  });
});

describe('migrate', () => {
  const storage = setUpStorage(reserveDatabase);
  const runMigrate = () => runEntryPoint('migrate.js', { DATABASE_URL: storage.database.url });

  test('creates and migrates a missing database, so that a second run has nothing to do', async () => {
    await runMigrate();

    expect(await runMigrate()).toEqual({
      exitCode: 0,
      output: 'The database is up to date (migrations run: 0).\n',
    });
  });
});
