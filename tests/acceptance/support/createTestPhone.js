import { TextInput, View } from 'react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import { createDisk, createNodeServices } from '../../../dev/node/createNodeServices.js';

/** A 1 × 1 image. */
export const PNG_BYTES = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

function TypedDatePicker({ onConfirm }) {
  return <TextInput aria-label="Date picker" onChangeText={onConfirm} />;
}

function createDeviceMocks() {
  return {
    getLanguageCode: () => 'en',
    setNativeTheme: jest.fn(),
    DatePicker: TypedDatePicker,
    captureSignature: async () => PNG_BYTES,
    location: { getPosition: jest.fn() },
    camera: {
      CameraView: (props) => <View testID="camera" {...props} />,
      requestPermission: jest.fn(async () => true),
      compressPhoto: jest.fn(async () => PNG_BYTES),
      pickPhoto: jest.fn(async () => PNG_BYTES),
      recoverPickedPhoto: jest.fn(async () => null),
    },
    documentPicker: { pickSpreadsheet: jest.fn() },
    share: {
      sharePdf: jest.fn(),
      shareBytes: jest.fn(),
      shareDownload: jest.fn(),
      shareText: jest.fn(),
    },
    links: { openSettings: jest.fn(), callPhone: jest.fn() },
    pushGateway: createFakePush(),
  };
}

/**
 * Returns a phone that talks to the real test server. `disk` and the mocks in `device` outlast the
 * app; each `createServices()` is a new process on that phone.
 */
export function createTestPhone() {
  const disk = createDisk();
  const device = createDeviceMocks();
  const networkListeners = new Set();
  let isOnline = true;

  async function sendIfOnline(request) {
    if (!isOnline) throw new Error('Network Error');
    return globalThis.nodeHttpAdapter(request);
  }

  function subscribeToNetwork(listener) {
    networkListeners.add(listener);
    listener(isOnline);
    return () => networkListeners.delete(listener);
  }

  function setOnline(newIsOnline) {
    isOnline = newIsOnline;
    for (const listener of networkListeners) listener(isOnline);
  }

  const createServices = () => ({
    ...createNodeServices({ apiUrl: process.env.TEST_API_URL, httpAdapter: sendIfOnline, disk }),
    ...device,
    network: { subscribe: subscribeToNetwork },
    createWebSocket: (url) => new globalThis.NodeWebSocket(url),
  });

  return { disk, device, setOnline, createServices };
}
