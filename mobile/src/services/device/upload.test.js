import { bytesByUri, resetFileSystem } from './testing/fakeFileSystem.js';
import { upload } from './upload.js';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./testing/fakeFileSystem.js'));

const PHOTO = { bytes: Uint8Array.of(1, 2), fileName: 'receipt.jpg', mimeType: 'image/jpeg' };

beforeEach(resetFileSystem);

test('passes a React Native form part to send', async () => {
  const part = await upload.withFormFile(PHOTO, async (formPart) => formPart);

  expect(part).toEqual({ uri: expect.any(String), name: 'receipt.jpg', type: 'image/jpeg' });
});

test('keeps the file while another upload of the same name completes', async () => {
  const sentBytes = await upload.withFormFile(PHOTO, async ({ uri }) => {
    await upload.withFormFile({ ...PHOTO, bytes: Uint8Array.of(9) }, async () => {});
    return bytesByUri.get(uri);
  });

  expect(sentBytes).toEqual(PHOTO.bytes);
});

test('leaves no file after send resolves', async () => {
  await upload.withFormFile(PHOTO, async () => {});

  expect(bytesByUri.size).toBe(0);
});

test('leaves no file after send rejects', async () => {
  const send = jest.fn().mockRejectedValue(new Error('Network Error'));

  await expect(upload.withFormFile(PHOTO, send)).rejects.toThrow('Network Error');

  expect(bytesByUri.size).toBe(0);
});
