import { createSyncFixture } from '../testing/createSyncFixture.js';
import { getSyncDelayMs, startSyncScheduler } from './startSyncScheduler.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startScheduler(userName = 'staff') {
  const fixture = await createSyncFixture();
  const client = await fixture.openClient(fixture.users[userName]);
  const socket = { close: jest.fn() };
  const network = { subscribe: jest.fn(() => jest.fn()) };
  const stopScheduler = startSyncScheduler(
    { ...fixture.services, network, createWebSocket: () => socket },
    client,
  );
  await jest.advanceTimersByTimeAsync(1);

  return {
    ...fixture,
    client,
    stopScheduler,
    runSync: jest.spyOn(client.syncEngine, 'runSync'),
    setOnline: network.subscribe.mock.calls[0][0],
    async announceVersion(version, isUrgent) {
      socket.onmessage({ data: JSON.stringify({ version, isUrgent }) });
      await jest.advanceTimersByTimeAsync(1);
    },
  };
}

test('the retry delay doubles up to 5 minutes', () => {
  expect([1, 2, 3, 50].map(getSyncDelayMs)).toEqual([2000, 4000, 8000, 300_000]);
});

test('a save starts a sync', async () => {
  const { client, items } = await startScheduler();

  await client.store.saveItem(items.buildSale());
  await jest.advanceTimersByTimeAsync(1);

  expect(client.store.getState().outbox).toEqual([]);
});

test('a reconnect starts a sync', async () => {
  const { setOnline, runSync } = await startScheduler();

  setOnline(false);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('an idle phone syncs every 5 minutes', async () => {
  const { runSync } = await startScheduler();

  await jest.advanceTimersByTimeAsync(600_010);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test.each([
  { userName: 'manager', expectedSyncCount: 2 },
  { userName: 'staff', expectedSyncCount: 1 },
])(
  'two version events in a row start $expectedSyncCount sync for $userName',
  async ({ userName, expectedSyncCount }) => {
    const { announceVersion, runSync } = await startScheduler(userName);

    await announceVersion(1000);
    await announceVersion(1001);

    expect(runSync).toHaveBeenCalledTimes(expectedSyncCount);
  },
);

test('a deferred sync starts the next throttle interval for staff', async () => {
  const { announceVersion, runSync } = await startScheduler();
  await announceVersion(1000);
  await announceVersion(1001);
  await jest.advanceTimersByTimeAsync(240_000);

  await announceVersion(1002);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('an urgent version event is not throttled for staff', async () => {
  const { announceVersion, runSync } = await startScheduler();

  await announceVersion(1000);
  await announceVersion(1001, true);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('a stopped scheduler starts no sync', async () => {
  const { stopScheduler, runSync } = await startScheduler();

  stopScheduler();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(runSync).not.toHaveBeenCalled();
});
