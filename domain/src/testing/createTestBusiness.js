import { randomUUID } from 'node:crypto';
import { buildBusiness } from '../business/buildBusiness.js';
import { addDays, toIndiaDate, toUtcTime } from '../common/indiaDate.js';
import { applyOutboxItem } from '../sync/applyOutboxItem.js';
import { createMemoryRepository } from '../sync/createMemoryRepository.js';
import { buildServerContext, processPushedItem } from '../sync/processPushedItem.js';
import { buildItem, createItemFactory } from './items.js';

/** 11:30 India time on Friday, 8 January 2027. */
const START_TIME = '2027-01-08T06:00:00.000Z';

/**
 * Returns a business in memory with `users.admin`, `users.manager`, `users.staff` and
 * `users.otherStaff`, and the records of `items.listSetupItems`. Assign `clock.now` to move time.
 */
export async function createTestBusiness() {
  const repository = createMemoryRepository();
  const businessId = randomUUID();
  const clock = { now: START_TIME };
  repository.putRecord('business', buildBusiness({ id: businessId, name: 'Test Agencies' }));

  function addUser(name, role) {
    const user = { id: randomUUID(), businessId, name, role, phone: null, active: true };
    repository.putRecord('user', user);
    return user;
  }
  const users = {
    admin: addUser('Asha', 'admin'),
    manager: addUser('Manoj', 'manager'),
    staff: addUser('Sunil', 'staff'),
    otherStaff: addUser('Om', 'staff'),
  };

  const buildContext = (user) => buildServerContext({ user, now: clock.now, createId: randomUUID });

  /** Applies `item` and returns the record that it names. Rejects with the RuleError, if any. */
  async function applyItem(user, item) {
    await applyOutboxItem(repository, item, buildContext(user));
    return repository.getRecord(item.entity, item.payload.id);
  }

  const items = createItemFactory(() => clock.now);
  for (const item of items.listSetupItems(users.staff.id)) await applyItem(users.admin, item);

  return {
    repository,
    clock,
    users,
    items,
    ids: { business: businessId, ...items.ids },
    today: toIndiaDate(START_TIME),
    applyItem,
    /** Processes `item` as a push does, and returns its outcome. */
    pushItem: (user, item) => processPushedItem(repository, item, buildContext(user)),
    /** Returns a record; by default the set-up record of `entity`. */
    getRecord: (entity, id = items.ids[entity] ?? businessId) => repository.getRecord(entity, id),
    /** Returns the notifications of `type`, for all users. */
    listNotifications: (type) =>
      repository
        .listAllRecords('notification')
        .filter((notification) => notification.type === type),
    /** Sets the clock to `clockTime` in India, `dayCount` days after the start date. */
    setClock(dayCount, clockTime = '11:30') {
      clock.now = toUtcTime(addDays(toIndiaDate(START_TIME), dayCount), clockTime);
    },
    /** Updates the set-up record of `entity` as the admin. */
    updateRecord: (entity, fields) =>
      applyItem(
        users.admin,
        buildItem(entity, 'update', { id: items.ids[entity] ?? businessId, ...fields }),
      ),
  };
}
