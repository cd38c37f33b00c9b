import { addDays, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { PAISE_PER_RUPEE } from '@pheri/domain/common/money.js';
import {
  getIncentiveStartMonth,
  getOwnHistoryStartDate,
  MAX_TEAM_SALE_COUNT,
  TEAM_HISTORY_DAY_COUNT,
} from '@pheri/domain/sync/retention.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { queryTable } from '../../repositories/readRecords.js';
import { listOwnConditions, listVisibleConditions, matchRouteEntries } from '../visibility.js';

const matchFrom = (column, value) => (query) => query.where(column, '>=', value);
const matchStatus =
  (...statuses) =>
  (query) =>
    query.whereIn('status', statuses);
const matchBoth = (first, second) => (query) => query.where(first).where(second);
const matchUnpaid = (query) => query.where('balance_paise', '>', 0);
const matchUnsettledCash = (query) =>
  query
    .whereNull('received_cash_paise')
    .orWhereRaw('ABS(received_cash_paise - expected_cash_paise - accepted_difference_paise) >= ?', [
      PAISE_PER_RUPEE,
    ]);

// For use beside a condition that an index serves, whose rows are then read only once.
const matchAny = (conditions) => (query) => {
  for (const condition of conditions) query.orWhere(condition);
};

function combineConditions(firstConditions, secondConditions) {
  return firstConditions.flatMap((first) =>
    secondConditions.map((second) => matchBoth(first, second)),
  );
}

/** Returns the conditions for records that match any of `scopes` and have an event from `startDate`. */
function listRecentConditions(entity, scopes, startDate) {
  const conditions = combineConditions(scopes, [matchFrom('date', startDate)]);
  const addLaterEvent = (condition) => conditions.push(matchBoth(matchAny(scopes), condition));
  if (entity === 'sale') {
    addLaterEvent(matchBoth(matchStatus('cancelled'), matchFrom('cancelled_date', startDate)));
  }
  if (entity === 'collection') addLaterEvent(matchFrom('reversed_date', startDate));
  return conditions;
}

/** Returns the conditions for records that a phone holds, whatever their age, until they are done. */
function listUnfinishedConditions(entity, viewer) {
  const visibleConditions = listVisibleConditions(entity, viewer);
  switch (entity) {
    case 'sale':
      return [
        matchBoth(matchAny(visibleConditions), matchStatus('confirmed')),
        matchBoth(matchRouteEntries(viewer), matchUnpaid),
      ];
    case 'dayBook':
      return combineConditions(visibleConditions, [
        matchStatus('assigned', 'open'),
        matchUnsettledCash,
      ]);
    case 'reviewItem':
      return combineConditions(visibleConditions, [matchStatus('open')]);
    default:
      return [];
  }
}

/**
 * Returns conditions, any of which puts a record of `entity` in a reset that began on `today`. Each
 * runs as its own indexed query. The domain's `isRecordExpired` is the phone's side of this.
 */
export function listResetConditions(entity, viewer, { today, historyStartDate }) {
  const visibleConditions = listVisibleConditions(entity, viewer);
  const ownStartDate = getOwnHistoryStartDate(today);

  switch (entity) {
    case 'notification':
      return combineConditions(visibleConditions, [
        matchFrom('at', toUtcTime(ownStartDate, '00:00').slice(0, -1)),
      ]);
    case 'incentive':
      return combineConditions(visibleConditions, [
        matchFrom('month', getIncentiveStartMonth(today)),
        matchStatus('approved'),
      ]);
    case 'dayBook':
    case 'sale':
    case 'collection':
    case 'creditNote':
    case 'visit':
    case 'attendance':
    case 'reviewItem':
      return [
        ...listRecentConditions(entity, listOwnConditions(entity, viewer), ownStartDate),
        ...(canManage(viewer.user)
          ? listRecentConditions(entity, visibleConditions, historyStartDate)
          : []),
        ...listUnfinishedConditions(entity, viewer),
      ];
    default:
      return visibleConditions;
  }
}

/** Returns the date from which the phone of `user` holds every entry that they may see. */
export async function getHistoryStartDate(connection, user, today) {
  if (!canManage(user)) return getOwnHistoryStartDate(today);

  const earliestDate = addDays(today, 1 - TEAM_HISTORY_DAY_COUNT);
  const firstExcessSale = await queryTable(connection, user.businessId, 'sale')
    .where('date', '>=', earliestDate)
    .orderBy('date', 'desc')
    .offset(MAX_TEAM_SALE_COUNT)
    .first('date');
  if (!firstExcessSale) return earliestDate;
  return firstExcessSale.date < today ? addDays(firstExcessSale.date, 1) : today;
}
