import { readSignatureUri } from './readSignatureUri.js';

afterEach(() => jest.useRealTimers());

test('returns null when the download stalls', async () => {
  jest.useFakeTimers();
  const reading = readSignatureUri({ readDataUri: () => new Promise(() => {}) }, 'key');

  jest.runAllTimers();

  expect(await reading).toBeNull();
});
