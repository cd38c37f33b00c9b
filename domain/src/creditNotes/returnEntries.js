import { groupBy, sumBy } from '../common/lists.js';
import { getReturnableQty } from '../sales/saleQuantities.js';

// A return entry is what a form holds for one product: `qty`, a `condition`, and the `damagedQty`
// that applies when the condition is 'mixed'. Its other fields pass through to the payload lines.

export const RETURN_CONDITIONS = ['saleable', 'damaged', 'mixed'];
export const EMPTY_RETURN_ENTRY = { qty: 0, condition: 'saleable', damagedQty: 0 };

/** Returns the payload lines of `entry`: one for its saleable and one for its damaged pieces. */
export function splitReturnEntry({ qty, condition, damagedQty, ...fields }) {
  const damagedQtyByCondition = { saleable: 0, damaged: qty, mixed: Math.min(damagedQty, qty) };
  const unsaleableQty = damagedQtyByCondition[condition];
  return [
    { ...fields, qty: qty - unsaleableQty, isSaleable: true },
    { ...fields, qty: unsaleableQty, isSaleable: false },
  ].filter((line) => line.qty > 0);
}

function getCondition(qty, damagedQty) {
  if (damagedQty === 0) return 'saleable';
  return damagedQty === qty ? 'damaged' : 'mixed';
}

/** Returns the entries that `splitReturnEntry` turns into the payload's `lines`. */
export function mergeReturnLines(lines) {
  const groups = groupBy(lines, (line) => line.lineIndex ?? line.productId);
  return [...groups.values()].map((group) => {
    const { isSaleable, ...fields } = group[0];
    const qty = sumBy(group, (line) => line.qty);
    const damagedQty = sumBy(group, (line) => (line.isSaleable ? 0 : line.qty));
    return { ...fields, qty, damagedQty, condition: getCondition(qty, damagedQty) };
  });
}

/** Returns an entry for each line of `sale`, filled from the `resentLines` of a review item. */
export function buildReturnEntries(sale, resentLines = []) {
  const entries = sale.lines.map((_line, lineIndex) => ({ ...EMPTY_RETURN_ENTRY, lineIndex }));
  for (const entry of mergeReturnLines(resentLines)) {
    if (entries[entry.lineIndex]) entries[entry.lineIndex] = entry;
  }
  return entries;
}

export function changeReturnEntry(entries, lineIndex, changes) {
  return entries.map((entry) => (entry.lineIndex === lineIndex ? { ...entry, ...changes } : entry));
}

/** Limits `entries` to what is still returnable, since another return can sync in meanwhile. */
export function limitToReturnable(entries, sale) {
  return entries.flatMap((entry) => {
    const returnableQty = getReturnableQty(sale.lines[entry.lineIndex]);
    return returnableQty > 0 ? [{ ...entry, qty: Math.min(entry.qty, returnableQty) }] : [];
  });
}
