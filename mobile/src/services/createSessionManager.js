import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from './api/createApiClient.js';
import { sendRequest } from './api/sendRequest.js';
import { openUserClient } from './openUserClient.js';

const SESSION_KEY = 'pheri.session';
const SIGNED_OUT_STATE = { status: 'signedOut', user: null, client: null, error: null };

/**
 * Returns a zustand store of the sign-in state, with the actions that change it. `status` is
 * 'loading', 'failed' (storage could not be read), 'signedOut', 'needsBusiness' or 'signedIn'.
 * `client` is the result of `openUserClient`, and `error` says why the last session ended or failed.
 */
export function createSessionManager(services) {
  const { secureStore } = services;
  const state = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'loading' }));
  const mutex = new Mutex();
  let api = null;

  const storeSession = (session) => secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  const postAnonymously = (url, data) => sendRequest(services, { method: 'post', url, data });

  async function closeSession() {
    api?.abortRequests();
    api = null;
    await state.getState().client?.store.closeStore();
  }

  async function openSession(session) {
    await closeSession();
    api = createApiClient(services, session, { onRefusal: endSession });
    const { user } = session;
    const client = user.businessId ? await openUserClient(services, api, user) : null;
    state.setState({ status: client ? 'signedIn' : 'needsBusiness', user, client, error: null });
  }

  function startSession({ accessToken, refreshToken, user }) {
    const session = { accessToken, refreshToken, user };
    return mutex.runExclusive(async () => {
      await storeSession(session);
      await openSession(session);
    });
  }

  /** Returns to Sign in. The user's outbox, cache and key stay on the phone. */
  function endSession(error = null) {
    return mutex.runExclusive(async () => {
      await secureStore.removeItem(SESSION_KEY);
      await closeSession();
      state.setState({ ...SIGNED_OUT_STATE, error });
    });
  }

  /** Opens the stored session, without the network. Does nothing if that is already done. */
  function restoreSession() {
    return mutex.runExclusive(async () => {
      if (!['loading', 'failed'].includes(state.getState().status)) return;
      try {
        const storedSession = await secureStore.getItem(SESSION_KEY);
        if (storedSession) await openSession(JSON.parse(storedSession));
        else state.setState(SIGNED_OUT_STATE);
      } catch (error) {
        state.setState({ status: 'failed', error });
      }
    });
  }

  async function createBusiness(fields) {
    try {
      await startSession(await api.sendJson('post', '/businesses', fields));
    } catch (error) {
      // An earlier attempt succeeded, and its response was lost.
      if (error.code !== 'ALREADY_EXISTS') throw error;
      await startSession(await api.refreshSession());
    }
  }

  async function changePassword(passwords) {
    await storeSession(
      await api.replaceSession({ method: 'put', url: '/me/password', data: passwords }),
    );
  }

  async function signOut() {
    const refreshToken = api?.getRefreshToken();
    await endSession();
    // Offline, the token is deleted from the phone and expires on the server.
    if (refreshToken) await Promise.allSettled([postAnonymously('/auth/logout', { refreshToken })]);
  }

  return {
    ...state,
    restoreSession,
    signIn: async (credentials) => startSession(await postAnonymously('/auth/login', credentials)),
    registerAccount: async (fields) =>
      startSession(await postAnonymously('/auth/register', fields)),
    createBusiness,
    changePassword,
    signOut,
  };
}
