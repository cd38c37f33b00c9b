import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import { camera } from './camera.js';
import { captureSignature } from './captureSignature.js';
import { cipher } from './cipher.js';
import { createNetwork } from './createNetwork.js';
import { createPushGateway } from './createPushGateway.js';
import { DatePicker } from './DatePicker.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { links } from './links.js';
import { location } from './location.js';
import { secureStore } from './secureStore.js';
import { share } from './share.js';
import { clearTemporaryFiles } from './temporaryFiles.js';
import { upload } from './upload.js';

/** Returns everything that touches the device, for `<App services>`. Call it once a process. */
export function createDeviceServices({ apiUrl }) {
  clearTemporaryFiles();
  return {
    apiUrl,
    getNow: () => new Date().toISOString(),
    createId: () => randomUUID(),
    getLanguageCode: () => getLocales()[0].languageCode,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    createWebSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    secureStore,
    cipher,
    files,
    upload,
    network: createNetwork(apiUrl),
    location,
    camera,
    captureSignature,
    documentPicker,
    share,
    links,
    DatePicker,
    pushGateway: createPushGateway(),
  };
}
