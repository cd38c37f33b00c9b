import * as SecureStore from 'expo-secure-store';

// Background sync reads the tokens and the storage key while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Keystore and Keychain values. `name` may contain only letters, digits, '.', '-' and '_'. */
export const secureStore = {
  getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setItem: (name, text) => SecureStore.setItemAsync(name, text, OPTIONS),
  removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
