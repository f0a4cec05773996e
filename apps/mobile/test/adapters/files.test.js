import { Directory, File, Paths } from 'expo-file-system';

import { createFilesAdapter } from '../../src/adapters/files';

const files = createFilesAdapter();

afterEach(() => new Directory(Paths.document).list().forEach(entry => entry.delete()));

test('reads a missing file as null', async () => {
  expect(await files.readText('queue.json')).toBeNull();
});

test('lists no files before the first write', async () => {
  expect(await files.list()).toEqual([]);
});

test('reads a written file after a restart', async () => {
  await files.writeText('queue.json', '{"icon":"🧸"}');

  expect(await createFilesAdapter().readText('queue.json')).toBe('{"icon":"🧸"}');
});

test('reads a file that ends inside a character, which iOS cannot decode', async () => {
  await files.writeText('queue.json.tmp', '');
  const truncatedBytes = new TextEncoder().encode('{"icon":"🧸').slice(0, -1);
  new File(Paths.document, 'family', 'queue.json.tmp').write(Uint8Array.from(truncatedBytes));
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Unknown encoding'));

  expect(await files.readText('queue.json.tmp')).toBe('{"icon":"\uFFFD');
});

test('rejects when a file cannot be read', async () => {
  await files.writeText('queue.json', '[]');
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Permission denied'));
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Permission denied'));

  await expect(files.readText('queue.json')).rejects.toThrow('Permission denied');
});

test('replaces the whole content on a second write', async () => {
  await files.writeText('queue.json', '[1,2,3]');

  await files.writeText('queue.json', '[]');

  expect(await files.readText('queue.json')).toBe('[]');
});

test('moves a file over an existing destination', async () => {
  await files.writeText('queue.json', 'old');
  await files.writeText('queue.json.tmp', 'new');

  await files.move('queue.json.tmp', 'queue.json');

  expect(await files.readText('queue.json')).toBe('new');
});

test('lists only the destination name after a move', async () => {
  await files.writeText('queue.json.tmp', '[]');

  await files.move('queue.json.tmp', 'queue.json');

  expect(await files.list()).toEqual(['queue.json']);
});

test('rejects a move of a missing file', async () => {
  await expect(files.move('missing.json', 'queue.json')).rejects.toThrow();
});

test('removes a file', async () => {
  await files.writeText('queue.json', '[]');

  await files.remove('queue.json');

  expect(await files.readText('queue.json')).toBeNull();
});

test('ignores the removal of a missing file', async () => {
  await expect(files.remove('missing.json')).resolves.toBeUndefined();
});

test('keeps files when the system purges the cache', async () => {
  await files.writeText('queue.json', '[]');

  new Directory(Paths.cache).list().forEach(entry => entry.delete());

  expect(await files.readText('queue.json')).toBe('[]');
});
