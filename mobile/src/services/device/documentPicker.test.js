import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './documentPicker.js';
import { seedFile } from './testing/fakeFileSystem.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./testing/fakeFileSystem.js'));

const BYTES = Uint8Array.of(65, 44, 66);

function pickFileOfType(mimeType) {
  const uri = seedFile('file:///cache/DocumentPicker/1.csv', BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'shops.csv', mimeType }],
  });
  return documentPicker.pickSpreadsheet();
}

test('describes the picked file', async () => {
  expect(await pickFileOfType('text/csv')).toMatchObject({
    fileName: 'shops.csv',
    mimeType: 'text/csv',
    byteCount: 3,
  });
});

test('reads the file twice, for a preview and then the import', async () => {
  const { readBytes } = await pickFileOfType('text/csv');

  expect([await readBytes(), await readBytes()]).toEqual([BYTES, BYTES]);
});

test('gives a generic mimeType to a file that has none', async () => {
  expect((await pickFileOfType(undefined)).mimeType).toBe('application/octet-stream');
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});
