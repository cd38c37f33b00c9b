import * as SecureStore from 'expo-secure-store';
import { secureStore } from './secureStore.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['getItem', 'getItemAsync', ['session']],
  ['setItem', 'setItemAsync', ['session', 'token']],
  ['removeItem', 'deleteItemAsync', ['session']],
])('%s calls %s with AFTER_FIRST_UNLOCK', async (methodName, nativeName, parameters) => {
  await secureStore[methodName](...parameters);

  expect(SecureStore[nativeName]).toHaveBeenCalledWith(...parameters, {
    keychainAccessible: 'afterFirstUnlock',
  });
});
