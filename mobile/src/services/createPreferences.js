import { createStore } from 'zustand/vanilla';

const PREFERENCES_KEY = 'pheri.preferences';

const DEFAULT_PREFERENCES = {
  // 'system', 'light' or 'dark'
  theme: 'system',
  // 'system', 'en' or 'hi'
  language: 'system',
  // 'a4' or '58mm'
  paperSize: 'a4',
};

/** Returns a zustand store of the settings that belong to this phone and not to a user. */
export function createPreferences(secureStore) {
  const store = createStore(() => DEFAULT_PREFERENCES);

  async function loadPreferences() {
    store.setState(JSON.parse(await secureStore.getItem(PREFERENCES_KEY)) ?? {});
  }

  async function savePreferences(changes) {
    store.setState(changes);
    await secureStore.setItem(PREFERENCES_KEY, JSON.stringify(store.getState()));
  }

  return { ...store, loadPreferences, savePreferences };
}
