import { groupBy, sortByName, sumBy } from '../common/lists.js';
import { getPieceQty } from '../sales/saleQuantities.js';

/**
 * Totals the goods of undelivered `orders` by product, in order of name. A row's `qty` is in pieces
 * and includes its `freeQty`; `shortQty` is the part that the product's stock does not cover.
 */
export function buildLoadSheet(orders, getProduct) {
  const orderLines = orders.flatMap((order) => order.lines);
  const rows = [...groupBy(orderLines, (line) => line.productId)].map(([productId, lines]) => {
    const { id, name, unit, unitsPerCase, stockQty } = getProduct(productId);
    const qty = sumBy(lines, getPieceQty);
    const freeQty = sumBy(lines, (line) => line.freeQty);
    const shortQty = Math.max(0, qty - Math.max(0, stockQty));
    return { id, name, unit, unitsPerCase, stockQty, qty, freeQty, shortQty };
  });

  return {
    rows: sortByName(rows),
    shortProductCount: rows.filter((row) => row.shortQty > 0).length,
    totalPaise: sumBy(orders, (order) => order.totalPaise),
    balancePaise: sumBy(orders, (order) => order.balancePaise),
  };
}
