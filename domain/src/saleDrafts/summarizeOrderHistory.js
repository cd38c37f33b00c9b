import { sortBy } from '../common/lists.js';

/**
 * Returns the `lastSale` of one customer's `sales`, if any, and `usualProductIds`, with the most
 * often bought first. Cancelled sales do not count.
 */
export function summarizeOrderHistory(sales) {
  const validSales = sales.filter((sale) => sale.status !== 'cancelled');
  const newestFirst = sortBy(validSales, (sale) => sale.createdAt).reverse();

  const saleCountByProductId = new Map();
  for (const sale of newestFirst) {
    for (const productId of new Set(sale.lines.map((line) => line.productId))) {
      saleCountByProductId.set(productId, (saleCountByProductId.get(productId) ?? 0) + 1);
    }
  }
  const usualProductIds = sortBy(
    [...saleCountByProductId.keys()],
    (productId) => -saleCountByProductId.get(productId),
  );
  return { lastSale: newestFirst[0], usualProductIds };
}
