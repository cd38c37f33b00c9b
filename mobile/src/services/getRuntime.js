import { createStore } from 'zustand/vanilla';
import { applyLanguage } from '../locales/i18n.js';
import { createPreferences } from './createPreferences.js';
import { createSessionManager } from './createSessionManager.js';
import { presentNewNotifications } from './presentNewNotifications.js';

const runtimeByServices = new WeakMap();

function createRuntime(services) {
  const sessionManager = createSessionManager(services);
  const preferences = createPreferences(services.secureStore);
  const connectivity = createStore(() => ({ isOnline: true }));
  const updateLanguage = () =>
    applyLanguage(preferences.getState().language, services.getLanguageCode());

  updateLanguage();
  preferences.subscribe(updateLanguage);
  services.network.subscribe((isOnline) => connectivity.setState({ isOnline }));
  sessionManager.subscribe(({ client }, previous) => {
    if (client && client !== previous.client) {
      presentNewNotifications(client.store, services.pushGateway);
    }
  });

  async function startRuntime() {
    // Unreadable preferences leave the defaults in force.
    await Promise.allSettled([preferences.loadPreferences()]);
    await sessionManager.restoreSession();
  }

  return { services, sessionManager, preferences, connectivity, startRuntime };
}

/**
 * Returns the app's state outside React. The screens and the background task share it, so that only
 * one store ever writes to a user's storage.
 */
export function getRuntime(services) {
  if (!runtimeByServices.has(services)) runtimeByServices.set(services, createRuntime(services));
  return runtimeByServices.get(services);
}
