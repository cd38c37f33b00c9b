import { roundToRupee } from '../common/money.js';
import { sortLargestFirst, sortNewestFirst, sumFields, sumRowsByKey } from './rowSums.js';

const DAILY_FIELDS = [
  'saleCount',
  'marketOrderCount',
  'marketOrderPaise',
  'totalPaise',
  'returnPaise',
];
const PRODUCT_FIELDS = ['soldQty', 'freeQty', 'returnedQty', 'totalPaise', 'returnPaise'];

export function addNetAmount(sums) {
  return { ...sums, netPaise: sums.totalPaise - sums.returnPaise };
}

function completeDailySums(sums) {
  return {
    ...addNetAmount(sums),
    marketOnlyCount: sums.saleCount - sums.marketOrderCount,
    marketOnlyPaise: sums.totalPaise - sums.marketOrderPaise,
  };
}

/** Returns a row for each `date` in `partialSums`. A return counts on its credit note's date. */
export function buildDailySalesReport(partialSums) {
  const rows = sumRowsByKey(partialSums, 'date', DAILY_FIELDS).map(completeDailySums);
  return { rows: sortNewestFirst(rows), totals: completeDailySums(sumFields(rows, DAILY_FIELDS)) };
}

/**
 * Returns a row for each `productId` in `partialSums`. Quantities are pieces. Amounts include GST,
 * and exclude a bill's cash discount and round-off, which belong to no product.
 */
export function buildProductSalesReport(partialSums, products) {
  const productsById = new Map(products.map((product) => [product.id, product]));
  const rows = sumRowsByKey(partialSums, 'productId', PRODUCT_FIELDS).map((sums) => {
    const { name, sku, unit, unitsPerCase } = productsById.get(sums.productId);
    return { ...addNetAmount(sums), name, sku, unit, unitsPerCase };
  });
  return {
    rows: sortLargestFirst(rows, 'totalPaise', 'productId'),
    totals: addNetAmount(sumFields(rows, PRODUCT_FIELDS)),
  };
}

/** Returns the mean invoice total of a report's sums, to the rupee. */
export function calculateAverageSalePaise({ totalPaise, saleCount }) {
  return saleCount === 0 ? 0 : roundToRupee(totalPaise / saleCount);
}
