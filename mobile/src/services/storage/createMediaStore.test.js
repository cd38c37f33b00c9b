import { createSyncFixture } from '../testing/createSyncFixture.js';

const IMAGE_TEXT = 'the bytes of a signature';
const IMAGE_BYTES = Uint8Array.from(Buffer.from(IMAGE_TEXT));

async function saveSignature() {
  const fixture = await createSyncFixture();
  return {
    ...fixture,
    ...fixture.client,
    key: await fixture.client.mediaStore.saveMedia('signature', IMAGE_BYTES),
  };
}

const listRoots = (disk) => [...disk.files.keys()].map((path) => path.split('/')[0]);

test('a file is encrypted on disk', async () => {
  const { disk } = await saveSignature();

  const [storedBytes] = disk.files.values();

  expect(Buffer.from(storedBytes).includes(IMAGE_TEXT)).toBe(false);
});

test('a file stays outside the cache directory after a failed upload', async () => {
  const { disk, syncEngine, sendRequest } = await saveSignature();
  sendRequest.mockRejectedValueOnce(new Error('Network Error'));

  await syncEngine.uploadMedia();

  expect(listRoots(disk)).toEqual(['documents']);
});

test('an uploaded file moves to the cache directory', async () => {
  const { disk, syncEngine } = await saveSignature();

  await syncEngine.uploadMedia();

  expect(listRoots(disk)).toEqual(['cache']);
});

test('the server receives the decrypted bytes under the key', async () => {
  const { server, syncEngine, key } = await saveSignature();

  await syncEngine.uploadMedia();

  expect(Buffer.from(server.mediaByKey.get(key)).toString()).toBe(IMAGE_TEXT);
});

test('a file that the system cleared is read from the server', async () => {
  const { disk, syncEngine, mediaStore, key } = await saveSignature();
  await syncEngine.uploadMedia();
  disk.files.clear();

  const bytes = await mediaStore.readMedia('signature', key);

  expect(Buffer.from(bytes).toString()).toBe(IMAGE_TEXT);
});

test('a file still waits after an HTML page with status 200 answers its upload', async () => {
  const { disk, syncEngine, sendRequest } = await saveSignature();
  sendRequest.mockResolvedValueOnce({ status: 200, data: '<html>Back soon</html>' });

  await syncEngine.uploadMedia();

  expect(listRoots(disk)).toEqual(['documents']);
});

test('a truncated file is not listed as waiting', async () => {
  const { disk, mediaStore } = await saveSignature();
  const [[path, storedBytes]] = disk.files;

  disk.files.set(path, storedBytes.slice(0, -1));

  expect(await mediaStore.listPendingFiles()).toEqual([]);
});
