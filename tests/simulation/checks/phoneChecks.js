import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { StorageFullError } from '../createSimulatedPhone.js';

const SHARED_ENTITIES = ['business', 'category', 'priceList', 'product', 'scheme', 'incentiveRule'];

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** Asserts what must hold on a phone at every moment, in particular right after a restart. */
export function checkRunningPhone(phone) {
  const { status, error, client } = phone.getSession().getState();
  // A user's first session cannot open until there is room to store their key.
  if (status === 'failed' && !(error instanceof StorageFullError)) throw error;
  if (!client) return;

  const { cursor, outbox, tables, unreadableItemCount } = client.store.getState();
  const userId = client.getUser().id;
  if (cursor) phone.cachedUserIds.add(userId);
  else assert.ok(!phone.cachedUserIds.has(userId), `${phone.name} lost its cache`);
  assert.equal(unreadableItemCount, 0, `${phone.name} has an unreadable outbox item`);

  for (const { item, error: refusal } of outbox.filter((entry) => entry.status === 'refused')) {
    assert.notEqual(refusal.code, 'INTERNAL_ERROR', `${phone.name}: ${refusal.message}`);
    const record = tables[item.entity]?.getRecord(item.payload.id);
    assert.notEqual(record?.clientId, item.clientId, `${phone.name} shows ${item.clientId} twice`);
  }
}

/** Returns the access rules for `userId` as a predicate, written apart from the server's SQL. */
function createScopePredicate(books, userId, today) {
  const { role } = books.user.find(({ id }) => id === userId);
  const routeIds = [
    ...books.route.filter((route) => route.defaultEmployeeId === userId).map(({ id }) => id),
    ...books.dayBook
      .filter((dayBook) => dayBook.employeeId === userId)
      .filter((dayBook) => dayBook.status !== 'closed' || dayBook.date >= today)
      .flatMap((dayBook) => [dayBook.routeId, ...dayBook.deliveryRouteIds]),
  ];
  const customers = indexById(books.customer.filter(({ routeId }) => routeIds.includes(routeId)));

  return function isInScope(entity, record) {
    if (entity === 'notification') return record.userId === userId;
    if (role !== 'staff' || SHARED_ENTITIES.includes(entity)) return true;
    if (entity === 'user') return record.id === userId;
    if (entity === 'route') return routeIds.includes(record.id);
    if (entity === 'customer') return customers.has(record.id);
    if (entity === 'reviewItem') return record.createdBy === userId;
    const isOwn = [record.userId, record.employeeId, record.createdBy].includes(userId);
    return isOwn || customers.has(record.customerId);
  };
}

/**
 * Asserts that a synced `client` holds all of `freshChanges`, a first pull for its user, and that
 * each of its records is in scope and equals the server's. A phone may hold more than a first pull,
 * since it prunes old records only once a day.
 */
export function checkSyncedClient(client, { books, freshChanges, today }) {
  const { tables } = client.store.getState();
  const userId = client.getUser().id;
  const isInScope = createScopePredicate(books, userId, today);

  for (const entity of PULLED_ENTITIES) {
    for (const { id } of freshChanges[entity] ?? []) {
      assert.ok(tables[entity].getRecord(id), `User ${userId} lacks ${entity} ${id}`);
    }
    const serverRecords = indexById(books[entity]);
    for (const record of tables[entity].listRecords()) {
      const subject = `${entity} ${record.id} of user ${userId}`;
      assert.ok(isDeepStrictEqual(record, serverRecords.get(record.id)), `${subject} is stale`);
      assert.ok(isInScope(entity, record), `${subject} is out of scope`);
    }
  }
}
