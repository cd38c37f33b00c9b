import { captureRef } from 'react-native-view-shot';
import { captureSignature } from './captureSignature.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const viewRef = { current: {} };

test('returns the captured PNG as bytes', async () => {
  expect(await captureSignature({ viewRef })).toEqual(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
});

test('captures to memory, not to a file', async () => {
  await captureSignature({ viewRef });

  expect(captureRef).toHaveBeenLastCalledWith(viewRef, { format: 'png', result: 'base64' });
});
