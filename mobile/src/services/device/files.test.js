import { files } from './files.js';
import { resetFileSystem } from './testing/fakeFileSystem.js';

jest.mock('expo-file-system', () => require('./testing/fakeFileSystem.js'));

const PATH = 'media/user-1/photo';
const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(async () => {
  resetFileSystem();
  await files.writeBytes('documents', PATH, BYTES);
});

test('reads a file whose parent directories did not exist before the write', async () => {
  expect(await files.readBytes('documents', PATH)).toEqual(BYTES);
});

test('replaces an existing file', async () => {
  await files.writeBytes('documents', PATH, Uint8Array.of(9));

  expect(await files.readBytes('documents', PATH)).toEqual(Uint8Array.of(9));
});

test('returns null for a path that exists only under the other root', async () => {
  expect(await files.readBytes('cache', PATH)).toBeNull();
});

test('lists the names in a directory', async () => {
  expect(await files.listNames('documents', 'media/user-1')).toEqual(['photo']);
});

test('lists nothing for an absent directory', async () => {
  expect(await files.listNames('documents', 'media/user-2')).toEqual([]);
});

test('remove is idempotent', async () => {
  await files.removeFile('documents', PATH);
  await files.removeFile('documents', PATH);

  expect(await files.readBytes('documents', PATH)).toBeNull();
});

test('rejects an unknown root', async () => {
  await expect(files.readBytes('downloads', PATH)).rejects.toThrow("received 'downloads'");
});
