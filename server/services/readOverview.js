import { addDays, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { OVERDUE_DAY_COUNT } from '@pheri/domain/overview/overviewFigures.js';
import { fromSqlTime } from '../repositories/rowMapping.js';

// The part of a balance that no open invoice explains is the unpaid opening balance.
const OVERDUE_SQL = `
  SELECT COALESCE(SUM(
    COALESCE(overdue_paise, 0)
      + IF(opening_balance_date < :cutoffDate, balance_paise - COALESCE(open_paise, 0), 0)
  ), 0) AS overduePaise
  FROM customers
  LEFT JOIN (
    SELECT customer_id, SUM(balance_paise) AS open_paise,
      SUM(IF(date < :cutoffDate, balance_paise, 0)) AS overdue_paise
    FROM sales
    WHERE business_id = :businessId AND balance_paise > 0
    GROUP BY customer_id
  ) AS open_sales ON customer_id = customers.id
  WHERE business_id = :businessId AND balance_paise > 0`;

/** Returns the figures of a manager's Home that the phone's cache lacks. */
export async function readOverview({ database, getNow }, businessId) {
  const serverTime = getNow();
  const cutoffDate = addDays(toIndiaDate(serverTime), -OVERDUE_DAY_COUNT);
  const [[{ overduePaise }]] = await database.raw(OVERDUE_SQL, { businessId, cutoffDate });
  const accounts = await database('accounts')
    .select('id', { lastSyncedAt: 'last_synced_at' })
    .where('business_id', businessId);

  const lastSyncedAtByUserId = Object.fromEntries(
    accounts.map(({ id, lastSyncedAt }) => [id, lastSyncedAt && fromSqlTime(lastSyncedAt)]),
  );
  return { serverTime, overduePaise, lastSyncedAtByUserId };
}
