import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** Returns the device services that were passed to `<App>`. */
export function useServices() {
  return use(RuntimeContext).services;
}

export function useSessionManager() {
  return use(RuntimeContext).sessionManager;
}

export function useIsOnline() {
  return useStore(use(RuntimeContext).connectivity, (state) => state.isOnline);
}

/** Returns this phone's `theme`, `language` and `paperSize`, and `savePreferences(changes)`. */
export function usePreferences() {
  const { preferences } = use(RuntimeContext);
  return { ...useStore(preferences), savePreferences: preferences.savePreferences };
}
