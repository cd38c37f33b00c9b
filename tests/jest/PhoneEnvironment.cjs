const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const axios = require('axios');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js');
const { WebSocket } = require('ws');

const canvasKitPromise = initializeCanvasKit();

/**
 * React Native's test environment, with globals that must be loaded outside Jest's sandbox:
 * `CanvasKit` for Skia's mock, and `nodeHttpAdapter` and `NodeWebSocket`, which reach a real server.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.nodeHttpAdapter = axios.getAdapter('http');
    this.global.NodeWebSocket = WebSocket;
  }
};
