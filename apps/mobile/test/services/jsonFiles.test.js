import { createJsonFiles } from '../../src/services/storage/createJsonFiles';
import { createMemoryStorage } from '../support/createMemoryStorage';

const FILE_NAME = 'value.json';

const openJsonFiles = storage => createJsonFiles(storage.startProcess().files);

async function createStorageWithFile() {
  const storage = createMemoryStorage();
  await openJsonFiles(storage).write(FILE_NAME, { version: 1 });
  return storage;
}

async function writeUntilKilled(storage, value, stepCount) {
  const jsonFiles = openJsonFiles(storage);
  storage.killAfterSteps(stepCount);
  await Promise.allSettled([jsonFiles.write(FILE_NAME, value)]);
}

test('a missing file reads as null', async () => {
  await expect(openJsonFiles(createMemoryStorage()).read(FILE_NAME)).resolves.toBeNull();
});

test('a file carries its formatVersion', async () => {
  const storage = await createStorageWithFile();

  expect(JSON.parse(storage.files.get(FILE_NAME)).formatVersion).toBe(1);
});

test('a file of a later format is refused', async () => {
  const storage = createMemoryStorage();
  storage.files.set(FILE_NAME, '{"formatVersion":2}');

  await expect(openJsonFiles(storage).read(FILE_NAME)).rejects.toThrow('storage_failed');
});

test.each([
  ['before the write', 0, 1],
  ['while the temporary file is partly written', 1, 1],
  ['before the move', 2, 1],
  ['after the move has deleted its destination', 3, 2],
  ['after the move', 4, 2],
])('a kill %s leaves a complete value', async (_title, stepCount, expectedVersion) => {
  const storage = await createStorageWithFile();

  await writeUntilKilled(storage, { version: 2 }, stepCount);

  expect(await openJsonFiles(storage).read(FILE_NAME)).toEqual({ version: expectedVersion });
});

test.each([0, 1, 2, 3, 4])(
  'after an interrupted move, a second kill at step %i keeps the value',
  async stepCount => {
    const storage = await createStorageWithFile();
    await writeUntilKilled(storage, { version: 2 }, 3);

    await writeUntilKilled(storage, { version: 3 }, stepCount);

    expect(await openJsonFiles(storage).read(FILE_NAME)).toEqual({ version: 2 });
  }
);

test('concurrent writes finish in the order of their calls', async () => {
  const jsonFiles = openJsonFiles(createMemoryStorage());

  await Promise.all([1, 2, 3].map(version => jsonFiles.write(FILE_NAME, { version })));

  expect(await jsonFiles.read(FILE_NAME)).toEqual({ version: 3 });
});
