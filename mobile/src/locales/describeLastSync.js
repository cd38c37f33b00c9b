import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const MAX_RELATIVE_MINUTE_COUNT = 59;

/** Says when a phone last synced. Both times are the server's; `lastSyncedAt` is null for never. */
export function describeLastSync(t, lastSyncedAt, serverTime) {
  if (!lastSyncedAt) return t('home.routes.neverSynced');
  const minuteCount = differenceInMinutes(serverTime, lastSyncedAt);
  if (minuteCount <= 1) return t('home.routes.syncedNow');
  if (minuteCount <= MAX_RELATIVE_MINUTE_COUNT) {
    return t('home.routes.syncedMinutes', { minuteCount });
  }

  const date = toIndiaDate(lastSyncedAt);
  if (date === toIndiaDate(serverTime)) return t('home.routes.syncedAt', { time: lastSyncedAt });
  return t('home.routes.syncedOn', { date });
}
