import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './createNetwork.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Returns the isOnline values that a listener receives for NetInfo's `states`. */
function collectOnlineValues(states) {
  const values = [];
  createNetwork('https://pheri.test').subscribe((isOnline) => values.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const state of states) emitState(state);
  return values;
}

test("probes the server's /health on both platforms", () => {
  createNetwork('https://pheri.test');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://pheri.test/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline = %s', (state, expected) => {
  expect(collectOnlineValues([state])).toEqual([expected]);
});

test('calls the listener only when isOnline changes', () => {
  const states = [true, true, false, false, true].map((isConnected) => ({ isConnected }));

  expect(collectOnlineValues(states)).toEqual([true, false, true]);
});
