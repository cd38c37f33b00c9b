import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { createFakePush } from './fakePush.js';

// Modules are required where they are used: native ones fail when evaluated in a browser, and
// Skia reads the CanvasKit global when it is evaluated.

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 4000;

const fakePush = createFakePush();
const navigationRef = createRef();

// For the debugger's console and the screenshot script.
Object.assign(globalThis, { fakePush, navigationRef });

function registerApp(services) {
  const App = require('../mobile/App.js').default;
  registerRootComponent(() => <App services={services} navigationRef={navigationRef} />);
}

function startOnPhone() {
  const { createDeviceServices } = require('../mobile/src/services/device/createDeviceServices.js');
  const {
    registerBackgroundSync,
  } = require('../mobile/src/services/device/registerBackgroundSync.js');
  const { syncInBackground } = require('../mobile/src/services/syncInBackground.js');

  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const apiUrl = `http://${hostname}:${API_PORT}`;
  const services = { ...createDeviceServices({ apiUrl }), pushGateway: fakePush };
  registerBackgroundSync(() => syncInBackground(services));
  registerApp(services);
}

async function startInBrowser() {
  const { createBrowserServices } = require('./browser/createBrowserServices.js');
  const { loadCanvasKit } = require('./browser/loadCanvasKit.js');

  const { hostname, searchParams } = new URL(window.location.href);
  const apiUrl = `http://${hostname}:${Number(searchParams.get('apiPort') ?? API_PORT)}`;
  await loadCanvasKit();
  registerApp({ ...createBrowserServices({ apiUrl }), pushGateway: fakePush });
}

if (Platform.OS === 'web') startInBrowser();
else startOnPhone();
