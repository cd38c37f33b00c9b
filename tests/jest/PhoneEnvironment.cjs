const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const axios = require('axios');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js');

const canvasKitPromise = initializeCanvasKit();

/**
 * React Native's test environment, with two globals that must be loaded outside Jest's sandbox:
 * `CanvasKit` for Skia's mock, and `nodeHttpAdapter`, with which axios sends real requests.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.nodeHttpAdapter = axios.getAdapter('http');
  }
};
