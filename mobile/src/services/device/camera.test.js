import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { camera } from './camera.js';
import { bytesByUri, resetFileSystem, seedFile } from './testing/fakeFileSystem.js';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-file-system', () => require('./testing/fakeFileSystem.js'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

/** Creates a photo whose JPEG size is proportional to the quality. */
function createPhoto({ width = 4000, height = 3000, fullQualityByteCount = 1000 } = {}) {
  const saveAsync = async ({ compress }) => ({
    uri: seedFile('file:///cache/ImageManipulator/1.jpg'),
    base64: Buffer.alloc(Math.round(fullQualityByteCount * compress)).toString('base64'),
  });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue({ saveAsync, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, photo: { uri: seedFile('file:///cache/Camera/1.jpg'), width, height } };
}

beforeEach(resetFileSystem);

test.each([true, false])('requestPermission returns granted = %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test.each([
  [4000, 3000, [{ width: 1280 }]],
  [3000, 4000, [{ height: 1280 }]],
  [800, 600, []],
])('compressPhoto resizes %i x %i with %j', async (width, height, expectedSizes) => {
  const { context, photo } = createPhoto({ width, height });

  await camera.compressPhoto(photo);

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('compressPhoto lowers the quality until the photo is about 200 KB', async () => {
  const { photo } = createPhoto({ fullQualityByteCount: 400_000 });

  expect((await camera.compressPhoto(photo)).length).toBe(200_000);
});

test('compressPhoto leaves no unencrypted file', async () => {
  await camera.compressPhoto(createPhoto().photo);

  expect(bytesByUri.size).toBe(0);
});

test('compressPhoto deletes a source that cannot be decoded', async () => {
  const { context, photo } = createPhoto();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(camera.compressPhoto(photo)).rejects.toThrow('Could not load the image');

  expect(bytesByUri.size).toBe(0);
});

describe.each([
  ['pickPhoto', launchImageLibraryAsync, { canceled: true, assets: null }],
  ['recoverPickedPhoto', getPendingResultAsync, null],
])('%s', (methodName, getPickerResult, emptyResult) => {
  test('returns the compressed photo', async () => {
    getPickerResult.mockResolvedValue({ canceled: false, assets: [createPhoto().photo] });

    expect(await camera[methodName]()).toHaveLength(700);
  });

  test('returns null when nothing was picked', async () => {
    getPickerResult.mockResolvedValue(emptyResult);

    expect(await camera[methodName]()).toBeNull();
  });
});
