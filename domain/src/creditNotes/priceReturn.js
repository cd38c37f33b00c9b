import { sumBy } from '../common/lists.js';
import { prorateAmount } from '../common/money.js';
import { RuleError } from '../common/RuleError.js';
import { getPieceQty, getReturnableQty } from '../sales/saleQuantities.js';

// Each amount is the share of everything returned so far, less the share before this return. The
// rounding therefore never accumulates, and returning everything credits exactly the total.

function getReturnedShare(saleLine, field) {
  return prorateAmount(saleLine[field], saleLine.returnedQty, getPieceQty(saleLine));
}

function sumReturnedValuePaise(saleLines) {
  return sumBy(
    saleLines,
    (line) => getReturnedShare(line, 'lineTotalPaise') + getReturnedShare(line, 'taxPaise'),
  );
}

function assertReturnable(saleLine, { lineIndex, qty }) {
  if (!saleLine) {
    throw new RuleError('INVALID_PAYLOAD', `lineIndex ${lineIndex} is not on the sale`);
  }
  const returnableQty = getReturnableQty(saleLine);
  if (qty > returnableQty) {
    const message = `qty ${qty} exceeds returnableQty ${returnableQty} at lineIndex ${lineIndex}`;
    throw new RuleError('INVALID_STATE', message, {
      cause: 'returnTooLarge',
      productName: saleLine.productName,
      returnableQty,
    });
  }
}

/** Returns the fields of a credit note line that describe the goods on `saleLine`. */
export function copyGoodsFields({ productId, productName, hsnCode, unit, taxRateBp }) {
  return { productId, productName, hsnCode, unit, taxRateBp };
}

/**
 * Prices `returnedLines` as their share of what `sale` charged. Returns the credit note's `lines`
 * and `totals`, and `saleLines` with the new `returnedQty`.
 */
export function priceReturn(sale, returnedLines) {
  const saleLines = [...sale.lines];
  const lines = [];
  for (const { lineIndex, qty, isSaleable = true } of returnedLines) {
    const before = saleLines[lineIndex];
    assertReturnable(before, { lineIndex, qty });
    const after = { ...before, returnedQty: before.returnedQty + qty };
    const getLineShare = (field) =>
      getReturnedShare(after, field) - getReturnedShare(before, field);
    saleLines[lineIndex] = after;
    lines.push({
      ...copyGoodsFields(before),
      lineIndex,
      qty,
      isSaleable,
      lineTotalPaise: getLineShare('lineTotalPaise'),
      taxPaise: getLineShare('taxPaise'),
    });
  }

  const saleValuePaise = sale.subtotalPaise + sale.taxPaise;
  const getSaleShare = (amountPaise) =>
    prorateAmount(amountPaise, sumReturnedValuePaise(saleLines), saleValuePaise) -
    prorateAmount(amountPaise, sumReturnedValuePaise(sale.lines), saleValuePaise);

  const subtotalPaise = sumBy(lines, (line) => line.lineTotalPaise);
  const taxPaise = sumBy(lines, (line) => line.taxPaise);
  const discountPaise = getSaleShare(sale.discountPaise);
  const totalPaise = getSaleShare(sale.totalPaise);
  const roundOffPaise = totalPaise - (subtotalPaise + taxPaise - discountPaise);
  return {
    lines,
    saleLines,
    totals: { subtotalPaise, discountPaise, taxPaise, roundOffPaise, totalPaise },
  };
}
