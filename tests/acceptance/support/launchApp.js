import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import App from '../../../mobile/App.js';
import { getRuntime } from '../../../mobile/src/services/getRuntime.js';
import { createApiBusiness } from '../../../server/testing/createApiBusiness.js';
import { createTestPhone } from './createTestPhone.js';
import { enterText, pressControl } from './userActions.js';

const launchedServices = [];

// A sync that is still running when its test ends would keep Jest's worker alive.
afterEach(() => {
  for (const services of launchedServices.splice(0)) {
    getRuntime(services).sessionManager.getState().client?.api.abortRequests();
  }
});

/** Creates a business on the real server; see `createApiBusiness`. */
export function createBusiness() {
  return createApiBusiness(process.env.TEST_API_URL);
}

/** Mounts the whole app on `phone`. */
export async function launchApp(phone = createTestPhone()) {
  const services = phone.createServices();
  launchedServices.push(services);
  const navigationRef = createRef();
  const getClient = () => getRuntime(services).sessionManager.getState().client;
  await renderAsync(<App services={services} navigationRef={navigationRef} />);

  return {
    phone,
    getClient,
    setOnline: (isOnline) => act(async () => phone.setOnline(isOnline)),
    openScreen: (name, params) => act(async () => navigationRef.current.navigate(name, params)),
    waitUntilSynced: () => waitFor(() => expect(getClient().store.getState().outbox).toEqual([])),

    /** Ends the process without warning, and launches the app again on the same phone. */
    async restartApp() {
      await screen.unmountAsync();
      getClient().api.abortRequests();
      await getClient().store.closeStore();
      const app = await launchApp(phone);
      await screen.findByRole('tab', { name: 'Home' });
      return app;
    },
  };
}

export async function enterCredentials({ email, password }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

/** Launches the app and signs in as the user of `apiClient`, up to Home. */
export async function launchSignedIn(apiClient, phone) {
  const app = await launchApp(phone);
  await enterCredentials(apiClient.credentials);
  await screen.findByRole('tab', { name: 'Home' });
  return app;
}
