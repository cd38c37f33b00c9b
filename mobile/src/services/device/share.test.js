import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { share } from './share.js';
import { File, bytesByUri, resetFileSystem, seedFile } from './testing/fakeFileSystem.js';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./testing/fakeFileSystem.js'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(37, 80);
const INVOICE = { html: '<p>Bill</p>', fileName: 'INV/27/001.pdf', widthPt: 164.4, heightPt: 842 };
const DOWNLOAD = {
  url: 'https://pheri.test/exports/tally',
  fileName: 'tally.xml',
  mimeType: 'text/xml',
};

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: new File(uri).name, bytes: bytesByUri.get(uri), mimeType };
}

beforeEach(() => {
  resetFileSystem();
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(async () => ({
    uri: seedFile('file:///cache/Print/1.pdf', BYTES),
  }));
  File.downloadFileAsync.mockImplementation(async (_url, file, { onProgress }) => {
    file.write(BYTES);
    onProgress({ bytesWritten: BYTES.length, totalBytes: -1 });
  });
});

test('sharePdf shares the printed file under a sanitized fileName', async () => {
  await share.sharePdf(INVOICE);

  expect(getSharedFile()).toEqual({
    name: 'INV-27-001.pdf',
    bytes: BYTES,
    mimeType: 'application/pdf',
  });
});

test('sharePdf prints at a size in whole points', async () => {
  await share.sharePdf(INVOICE);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 164, height: 842 });
});

test('shareBytes shares a file that holds the bytes', async () => {
  await share.shareBytes({ bytes: BYTES, fileName: 'dues.csv', mimeType: 'text/csv' });

  expect(getSharedFile()).toEqual({ name: 'dues.csv', bytes: BYTES, mimeType: 'text/csv' });
});

test('shareDownload shares the downloaded file', async () => {
  await share.shareDownload(DOWNLOAD);

  expect(getSharedFile()).toEqual({ name: 'tally.xml', bytes: BYTES, mimeType: 'text/xml' });
});

test('shareDownload reports the received byte count', async () => {
  const onProgress = jest.fn();

  await share.shareDownload({ ...DOWNLOAD, onProgress });

  expect(onProgress).toHaveBeenCalledWith(2);
});

test('shareDownload discards a partial download', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.write(BYTES);
    throw new Error('unexpected end of stream');
  });

  await expect(share.shareDownload(DOWNLOAD)).rejects.toMatchObject({ code: 'DOWNLOAD_FAILED' });

  expect(shareAsync).not.toHaveBeenCalled();
  expect(bytesByUri.size).toBe(0);
});

test.each([
  ['Android', 'Unable to download a file: response has status: 429'],
  ['iOS', 'Unable to download a file: response has status 429'],
])('shareDownload reports the status of a refused download on %s', async (_platform, message) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  await expect(share.shareDownload(DOWNLOAD)).rejects.toMatchObject({ status: 429 });
});

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await share.shareText('₹500 is due');

  expect(Share.share).toHaveBeenCalledWith({ message: '₹500 is due' });
});
