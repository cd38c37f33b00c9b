import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { getNestedMap } from '@pheri/domain/sync/createMemoryRepository.js';
import { isRecordExpired, PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';

/** Adds a removal to `changes` for each cached record that is past the age limits of `page`. */
function addExpiredRecords(
  changes,
  cache,
  userId,
  { serverTime, historyStartDate, assignedRouteIds },
) {
  const today = toIndiaDate(serverTime);
  const isOwnRecord = (record) =>
    [record.employeeId, record.userId, record.createdBy].includes(userId) ||
    assignedRouteIds.includes(cache.getRecord('customer', record.customerId)?.routeId);

  for (const entity of PULLED_ENTITIES) {
    for (const record of cache.listAllRecords(entity)) {
      if (
        isRecordExpired(entity, record, { today, historyStartDate, isOwn: isOwnRecord(record) })
      ) {
        getNestedMap(changes, entity).set(record.id, undefined);
      }
    }
  }
}

/**
 * Merges the `pages` of one pull into `{ changes, isReset, cursor, historyStartDate }`, where
 * `changes` maps entity → id → record, or undefined for a removal.
 */
export function mergePullPages(pages, { cache, userId, previousStartDate }) {
  const isReset = pages[0].reset;
  const retentionPage = pages.find((page) => page.historyStartDate);
  const changes = new Map();
  if (retentionPage && !isReset) addExpiredRecords(changes, cache, userId, retentionPage);

  for (const page of pages) {
    for (const entity of PULLED_ENTITIES) {
      for (const id of page.removals[entity] ?? []) {
        getNestedMap(changes, entity).set(id, undefined);
      }
      for (const record of page.changes[entity] ?? []) {
        getNestedMap(changes, entity).set(record.id, record);
      }
    }
  }

  // Pruned records do not come back, so only a reset moves the start of the history earlier.
  const sentStartDate = retentionPage?.historyStartDate ?? previousStartDate;
  const historyStartDate =
    isReset || sentStartDate > previousStartDate ? sentStartDate : previousStartDate;
  return { changes, isReset, cursor: pages.at(-1).cursor, historyStartDate };
}
