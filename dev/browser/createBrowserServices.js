import { cipher } from '../../mobile/src/services/device/cipher.js';
import { camera } from './camera.js';
import { createFiles } from './createFiles.js';
import { createKeyValueStore } from './createKeyValueStore.js';
import { DatePicker } from './DatePicker.js';
import { documentPicker } from './documentPicker.js';
import { location } from './location.js';
import { network } from './network.js';
import { share } from './share.js';
import { upload } from './upload.js';

/**
 * Returns stand-ins for the services of createDeviceServices, except pushGateway. WebCrypto needs
 * a secure context, so open the preview on localhost.
 */
export function createBrowserServices({ apiUrl }) {
  return {
    apiUrl,
    getNow: () => new Date().toISOString(),
    createId: () => crypto.randomUUID(),
    getLanguageCode: () => new Intl.Locale(navigator.language).language,
    setNativeTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    createWebSocket: (url) => new WebSocket(url),
    storage: createKeyValueStore('pheri-storage'),
    secureStore: createKeyValueStore('pheri-secure-store'),
    cipher,
    files: createFiles(createKeyValueStore('pheri-files')),
    upload,
    network,
    location,
    camera,
    // view-shot captures a WebGL canvas as blank.
    captureSignature: async ({ canvasRef }) =>
      canvasRef.current.makeImageSnapshot().encodeToBytes(),
    documentPicker,
    share,
    links: {
      openSettings: async () => console.info('links.openSettings()'),
      callPhone: async (phone) => console.info(`links.callPhone('${phone}')`),
    },
    DatePicker,
  };
}
