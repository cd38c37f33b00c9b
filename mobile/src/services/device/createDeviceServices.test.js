import { createDeviceServices } from './createDeviceServices.js';
import { allocateTemporaryFile } from './temporaryFiles.js';
import { bytesByUri, resetFileSystem, seedFile } from './testing/fakeFileSystem.js';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./testing/fakeFileSystem.js'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'hi' }, { languageCode: 'en' }],
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

const OPTIONS = { apiUrl: 'https://pheri.test' };

beforeEach(resetFileSystem);

test('deletes the unencrypted files that a killed process left', () => {
  allocateTemporaryFile('signature.png').write(Uint8Array.of(1));
  seedFile('file:///cache/Camera/1.jpg');

  createDeviceServices(OPTIONS);

  expect(bytesByUri.size).toBe(0);
});

test.each(['documents', 'cache'])('keeps the files stored under %s', (root) => {
  seedFile(`file:///${root}/media/photo`);

  createDeviceServices(OPTIONS);

  expect(bytesByUri.size).toBe(1);
});

test("getLanguageCode returns the phone's first language", () => {
  expect(createDeviceServices(OPTIONS).getLanguageCode()).toBe('hi');
});
