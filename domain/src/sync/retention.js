import { addDays, addMonths, getMonth, toIndiaDate } from '../common/indiaDate.js';
import { hasUnsettledCash } from '../dayBooks/dayBookCash.js';

const OWN_HISTORY_DAY_COUNT = 45;
const INCENTIVE_MONTH_COUNT = 3;

/** Managers hold this many days of everyone's entries, or fewer if that is too many sales. */
export const TEAM_HISTORY_DAY_COUNT = 8;
export const MAX_TEAM_SALE_COUNT = 5000;

/** The entities that a pull returns, in the order in which it returns them. */
export const PULLED_ENTITIES = [
  'business',
  'user',
  'category',
  'priceList',
  'product',
  'scheme',
  'incentiveRule',
  'route',
  'customer',
  'dayBook',
  'sale',
  'collection',
  'creditNote',
  'visit',
  'attendance',
  'incentive',
  'reviewItem',
  'notification',
];

/** Returns the first date for which a phone holds the entries of its user and their routes. */
export function getOwnHistoryStartDate(today) {
  return addDays(today, 1 - OWN_HISTORY_DAY_COUNT);
}

export function getIncentiveStartMonth(today) {
  return addMonths(getMonth(today), 1 - INCENTIVE_MONTH_COUNT);
}

// For each entity that expires: the date of a record's last event, or null while it is unfinished.
const LAST_EVENT_DATE_GETTERS = {
  sale: (sale, isOwn) => {
    if (sale.status === 'confirmed' || (isOwn && sale.balancePaise > 0)) return null;
    return sale.cancelledDate ?? sale.date;
  },
  collection: (collection) => collection.reversedDate ?? collection.date,
  creditNote: (creditNote) => creditNote.date,
  visit: (visit) => visit.date,
  attendance: (check) => check.date,
  dayBook: (dayBook) =>
    dayBook.status !== 'closed' || hasUnsettledCash(dayBook) ? null : dayBook.date,
  reviewItem: (reviewItem) => (reviewItem.status === 'open' ? null : reviewItem.date),
  notification: (notification) => toIndiaDate(notification.at),
};

/**
 * Returns whether a phone can drop `record` from its cache. `isOwn` is whether the record belongs
 * to the phone's user or to a customer on their routes; other records are kept from
 * `historyStartDate`.
 */
export function isRecordExpired(entity, record, { today, historyStartDate, isOwn }) {
  if (entity === 'incentive') {
    return record.status !== 'approved' && record.month < getIncentiveStartMonth(today);
  }
  const lastEventDate = LAST_EVENT_DATE_GETTERS[entity]?.(record, isOwn);
  if (!lastEventDate || lastEventDate >= historyStartDate) return false;
  return !isOwn || lastEventDate < getOwnHistoryStartDate(today);
}
