import jwt from 'jsonwebtoken';
import { createRandom } from '../../dev/createRandom.js';
import { createDisk, createNodeServices } from '../../dev/node/createNodeServices.js';
import { createSessionManager } from '../../mobile/src/services/createSessionManager.js';
import { interceptWrites } from './interceptWrites.js';

export const NO_FAULTS = {
  writeCountUntilKill: Infinity,
  writeCountUntilFull: Infinity,
  clockOffsetMs: 0,
  isOffline: false,
  isTokenExpired: false,
};

export class StorageFullError extends Error {}

/** Replaces the bearer token in `headers` with the same token past its expiry. */
function expireAccessToken(headers, jwtSecret) {
  const claims = jwt.decode(headers.get('Authorization').replace('Bearer ', ''));
  headers.set('Authorization', `Bearer ${jwt.sign({ ...claims, exp: 1 }, jwtSecret)}`);
}

/** Returns a phone that runs the app's real services. Assign to its `faults` to inject one. */
export function createSimulatedPhone({ server, network, clock, journal }, name) {
  const disk = createDisk();
  const faults = { ...NO_FAULTS };
  const { createId } = createRandom(name);
  let app = { isKilled: true };

  // The code of a killed `launch` runs on, and can neither write nor send.
  function createServices(launch) {
    function checkWrite({ isRemoval }) {
      if (!launch.isKilled && faults.writeCountUntilKill === 0) {
        launch.isKilled = true;
        journal.countEvent('fault.killBetweenWrites');
      }
      if (launch.isKilled) throw new Error('The app was killed');
      faults.writeCountUntilKill -= 1;

      if (isRemoval) return;
      if (faults.writeCountUntilFull === 0) {
        journal.countEvent('fault.storageFull');
        throw new StorageFullError('database or disk is full');
      }
      faults.writeCountUntilFull -= 1;
    }

    async function httpAdapter(config) {
      if (launch.isKilled || faults.isOffline) throw new Error('Network Error');
      if (config.url.startsWith('/auth/')) faults.isTokenExpired = false;
      if (faults.isTokenExpired) expireAccessToken(config.headers, server.config.jwtSecret);
      return network.httpAdapter(config);
    }

    const services = createNodeServices({ apiUrl: server.url, httpAdapter, disk });
    const getNow = () => new Date(clock.nowMs + faults.clockOffsetMs).toISOString();
    return { ...interceptWrites(services, checkWrite), createId, getNow };
  }

  function killApp() {
    app.isKilled = true;
  }

  async function restartApp() {
    killApp();
    faults.writeCountUntilKill = Infinity;
    app = { isKilled: false };
    app.session = createSessionManager(createServices(app));
    await app.session.restoreSession();
  }

  /** Submits the Sign in form, unless it is still waiting for an answer. */
  async function submitSignIn(credentials) {
    const launch = app;
    if (launch.isSigningIn) return;
    launch.isSigningIn = true;
    await Promise.allSettled([launch.session.signIn(credentials)]);
    launch.isSigningIn = false;
  }

  return {
    name,
    faults,
    // The users who have saved an entry here, and those who have completed a pull here.
    authorIds: new Set(),
    cachedUserIds: new Set(),
    killApp,
    restartApp,
    submitSignIn,
    isKilled: () => app.isKilled,
    getSession: () => app.session,
    /** Returns the signed-in user's client, or null. */
    getClient: () => app.session.getState().client,
  };
}
