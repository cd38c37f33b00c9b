import { getMonthRange } from '@pheri/domain/common/indiaDate.js';

const MONTH_TOTALS_SQL = `
  SELECT employee_id AS employeeId, SUM(sold) AS salesPaise, SUM(undelivered) AS undeliveredPaise,
    SUM(credited) AS creditNotePaise, SUM(received) AS receivedPaise
  FROM (
    SELECT employee_id, SUM(IF(status = 'cancelled', 0, total_paise)) AS sold,
      SUM(IF(status = 'confirmed', total_paise, 0)) AS undelivered, 0 AS credited,
      SUM(paid_paise) AS received
    FROM sales FORCE INDEX (for_reports)
    WHERE business_id = :businessId AND date BETWEEN :from AND :to
    GROUP BY employee_id
    UNION ALL
    SELECT refund_employee_id, 0, 0, 0, -refunded_paise FROM sales
    WHERE business_id = :businessId AND status = 'cancelled'
      AND cancelled_date BETWEEN :from AND :to AND refunded_paise > 0
    UNION ALL
    SELECT employee_id, 0, 0, 0, SUM(amount_paise) FROM collections FORCE INDEX (for_reports)
    WHERE business_id = :businessId AND date BETWEEN :from AND :to AND mode <> 'credit'
    GROUP BY employee_id
    UNION ALL
    SELECT employee_id, 0, 0, 0, -amount_paise FROM collections
    WHERE business_id = :businessId AND reversed_date BETWEEN :from AND :to AND mode <> 'credit'
    UNION ALL
    SELECT employee_id, 0, 0, total_paise, 0 FROM credit_notes
    WHERE business_id = :businessId AND date BETWEEN :from AND :to
  ) AS amounts
  GROUP BY employee_id`;

/** Returns what the domain's `sumMonthTotals` does, for each employee with entries in `month`. */
export async function readMonthTotals(connection, businessId, month) {
  const [rows] = await connection.raw(MONTH_TOTALS_SQL, { businessId, ...getMonthRange(month) });
  return rows;
}
