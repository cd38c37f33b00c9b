import assert from 'node:assert/strict';
import axios from 'axios';
import { pickWeighted } from './pickWeighted.js';

const DELIVERY_WEIGHTS = {
  normal: 80,
  lostRequest: 4,
  lostResponse: 6,
  duplicateRequest: 4,
  delayedRequest: 4,
  proxyPage: 2,
};
const PROXY_RESPONSE = { status: 200, headers: {}, data: '<html>Back soon</html>' };
// A request that has left the phone is no longer subject to its abort signal or timeout.
const FORWARDING_OPTIONS = { signal: undefined, timeout: 0, proxy: false };

const sendOverHttp = axios.getAdapter('http');

function throwTimeout() {
  throw new Error('timeout exceeded');
}

/**
 * Returns an axios adapter that queues each request until `deliverRequest` picks it. The seed
 * therefore decides how the requests of all phones interleave with each other and with saves.
 */
export function createFaultyNetwork(journal) {
  const queuedRequests = [];
  // Requests that have timed out on the phone and have not reached the server yet.
  const delayedConfigs = [];
  const uncheckedResponses = [];
  let isReliable = true;

  async function forwardRequest(config) {
    try {
      // The adapter writes the multipart boundary into `headers`, so each copy needs its own.
      const headers = config.headers.concat({ 'Accept-Encoding': 'identity' });
      const response = await sendOverHttp({ ...config, ...FORWARDING_OPTIONS, headers });
      uncheckedResponses.push({ ...response });
      return response;
    } catch (error) {
      uncheckedResponses.push({ config, ...error.response });
      throw error;
    }
  }

  const deliveries = {
    normal: forwardRequest,
    lostRequest: async () => throwTimeout(),
    lostResponse: (config) => forwardRequest(config).finally(throwTimeout),
    async duplicateRequest(config) {
      const copies = [forwardRequest(config), forwardRequest(config)];
      await Promise.allSettled(copies);
      return copies[0];
    },
    async delayedRequest(config) {
      delayedConfigs.push(config);
      throwTimeout();
    },
    proxyPage: async () => ({ ...PROXY_RESPONSE }),
  };

  function httpAdapter(config) {
    if (isReliable) return forwardRequest(config);
    return new Promise((resolve, reject) => queuedRequests.push({ config, resolve, reject }));
  }

  const takeRandomElement = (random, list) =>
    list.splice(random.getInteger(0, list.length - 1), 1)[0];

  async function deliverRequest(random) {
    if (queuedRequests.length === 0) return;
    const { config, resolve, reject } = takeRandomElement(random, queuedRequests);
    const deliveryName = pickWeighted(random, DELIVERY_WEIGHTS);
    journal.countEvent(`request.${deliveryName}`);
    await deliveries[deliveryName](config).then(resolve, reject);
  }

  async function deliverDelayedRequest(random) {
    if (delayedConfigs.length === 0) return;
    await Promise.allSettled([forwardRequest(takeRandomElement(random, delayedConfigs))]);
  }

  function startFaults() {
    isReliable = false;
  }

  /** Delivers the delayed requests, fails the queued ones, and forwards all later ones at once. */
  async function stopFaults(random) {
    while (delayedConfigs.length > 0) await deliverDelayedRequest(random);
    for (const { reject } of queuedRequests.splice(0)) reject(new Error('timeout exceeded'));
    isReliable = true;
  }

  /** Runs outside the adapter, where the phone would take a failed assertion for a network error. */
  function checkResponses() {
    for (const { config, status, data } of uncheckedResponses.splice(0)) {
      assert.ok([200, 401].includes(status), `${config.url} answered ${status}: ${data}`);
      if (status === 200 && config.url === '/sync/push') {
        journal.recordResults(JSON.parse(data).results);
      }
    }
  }

  return {
    httpAdapter,
    deliverRequest,
    deliverDelayedRequest,
    startFaults,
    stopFaults,
    checkResponses,
  };
}
