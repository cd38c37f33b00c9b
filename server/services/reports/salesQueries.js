import {
  buildDailySalesReport,
  buildProductSalesReport,
} from '@pheri/domain/reports/salesReports.js';
import { queryTable } from '../../repositories/readRecords.js';
import { queryCountedSales, queryEntries, selectSums } from './entryQueries.js';

const LINE_VALUE_SUM = 'SUM(line.line_total_paise + line.tax_paise)';

export async function readDailySales(scope) {
  const keys = { date: 'date' };
  const saleSums = await selectSums(scope, queryCountedSales(scope), keys, {
    saleCount: 'COUNT(*)',
    marketOrderCount: "SUM(type = 'market_order')",
    marketOrderPaise: "SUM(IF(type = 'market_order', total_paise, 0))",
    totalPaise: 'SUM(total_paise)',
  });
  const returnSums = await selectSums(scope, queryEntries(scope, 'credit_notes'), keys, {
    returnPaise: 'SUM(total_paise)',
  });
  return buildDailySalesReport([...saleSums, ...returnSums]);
}

/**
 * Starts a query on the lines of `documents`. Lines are stored in the order of their documents' random
 * ids, so looking them up in that order reads each page once. Without a LIMIT, the database would
 * drop the subquery's ORDER BY.
 */
function queryLines({ connection, businessId }, documents, lineTable, parentColumn) {
  const ids = documents.select('id').orderBy('id').limit(Number.MAX_SAFE_INTEGER).as('document');
  return connection
    .from(ids)
    .joinRaw('STRAIGHT_JOIN ?? AS line ON ?? = document.id', [lineTable, `line.${parentColumn}`])
    .where('line.business_id', businessId);
}

export async function readProductSales(scope) {
  const keys = { productId: 'line.product_id' };
  const saleLines = queryLines(scope, queryCountedSales(scope), 'sale_lines', 'sale_id');
  const saleSums = await selectSums(scope, saleLines, keys, {
    soldQty: 'SUM(IF(line.is_case, line.qty * line.units_per_case, line.qty))',
    freeQty: 'SUM(line.free_qty)',
    totalPaise: LINE_VALUE_SUM,
  });
  const creditNotes = queryEntries(scope, 'credit_notes');
  const returnedLines = queryLines(scope, creditNotes, 'credit_note_lines', 'credit_note_id');
  const returnSums = await selectSums(scope, returnedLines, keys, {
    returnedQty: 'SUM(line.qty)',
    returnPaise: LINE_VALUE_SUM,
  });

  const partialSums = [...saleSums, ...returnSums];
  const productIds = partialSums.map((sums) => sums.productId);
  const products = await queryTable(scope.connection, scope.businessId, 'product')
    .select('id', 'name', 'sku', 'unit', { unitsPerCase: 'units_per_case' })
    .whereIn('id', productIds);
  return buildProductSalesReport(partialSums, products);
}
