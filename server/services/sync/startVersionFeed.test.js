import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { buildItem } from '@pheri/domain/testing/items.js';
import { WebSocket } from 'ws';
import { createApiBusiness } from '../../testing/createApiBusiness.js';
import { startTestServer } from '../../testing/startTestServer.js';

const POLICY_VIOLATION_CODE = 1008;

const server = await startTestServer();
after(server.stopTestServer);

async function openFeed(firstMessage) {
  const socket = new WebSocket(`${server.url}/sync/events`);
  await once(socket, 'open');
  socket.send(firstMessage);
  return socket;
}

const subscribeClient = ({ accessToken }) => openFeed(JSON.stringify({ accessToken }));
const readMessage = async (socket) => JSON.parse((await once(socket, 'message'))[0]);
const readCloseCode = async (socket) => (await once(socket, 'close'))[0];

test('a subscriber first gets the version of their own business', async () => {
  const { staff } = await createApiBusiness(server.url);
  const other = await createApiBusiness(server.url);
  await other.staff.applyItem(other.items.buildSale());
  await subscribeClient(other.staff);

  const message = await readMessage(await subscribeClient(staff));

  assert.deepEqual(message, { version: (await staff.pullAll()).version });
});

test('a subscriber gets the new version after a push', async () => {
  const { manager, staff, items } = await createApiBusiness(server.url);
  const socket = await subscribeClient(manager);
  await readMessage(socket);

  const [message, { version }] = await Promise.all([
    readMessage(socket),
    staff.pushItem(items.buildSale()),
  ]);

  assert.deepEqual(message, { version });
});

test('a change that notifies the subscriber is urgent', async () => {
  const { manager, otherStaff, items } = await createApiBusiness(server.url);
  const socket = await subscribeClient(otherStaff);
  await readMessage(socket);

  const [message] = await Promise.all([
    readMessage(socket),
    manager.pushItem(items.buildDayBook({ employeeId: otherStaff.user.id })),
  ]);

  assert.equal(message.isUrgent, true);
});

for (const firstMessage of ['not JSON', 'null', '{}', '{"accessToken":"invalid"}']) {
  test(`the first message ${firstMessage} closes the socket`, async () => {
    assert.equal(await readCloseCode(await openFeed(firstMessage)), POLICY_VIOLATION_CODE);
  });
}

test('a deactivated user cannot subscribe', async () => {
  const { admin, staff } = await createApiBusiness(server.url);
  await admin.applyItem(buildItem('user', 'update', { id: staff.user.id, active: false }));

  assert.equal(await readCloseCode(await subscribeClient(staff)), POLICY_VIOLATION_CODE);
});

test('an oversized message closes the socket and leaves the server running', async () => {
  await readCloseCode(await openFeed('x'.repeat(5000)));

  assert.equal((await fetch(`${server.url}/health`)).status, 200);
});
