import { MAX_AMOUNT_PAISE } from '../common/limits.js';
import { RuleError } from '../common/RuleError.js';
import { calculateLineAmounts, getGrossPaise } from './saleAmounts.js';

/** Throws INVALID_PAYLOAD if the calculated amount called `name` is past the limit. */
export function assertAmountWithinLimit(name, amountPaise) {
  if (amountPaise > MAX_AMOUNT_PAISE) {
    const message = `${name} ${amountPaise} exceeds the limit of ${MAX_AMOUNT_PAISE} paise`;
    throw new RuleError('INVALID_PAYLOAD', message, { cause: 'amountTooLarge' });
  }
}

/** Returns the stored form of a payload line, with its amounts and the product's printed fields. */
export function buildSaleLine(line, product) {
  const isCase = line.isCase ?? false;
  const unitsPerCase = isCase ? (line.unitsPerCase ?? product.unitsPerCase) : null;
  if (isCase && unitsPerCase === null) {
    throw new RuleError('INVALID_PAYLOAD', `product ${product.id} has no unitsPerCase`, {
      cause: 'noCaseSize',
      productName: product.name,
    });
  }
  assertAmountWithinLimit('qty × unitPricePaise', getGrossPaise(line));

  return {
    productId: product.id,
    productName: product.name,
    hsnCode: product.hsnCode,
    unit: product.unit,
    mrpPaise: product.mrpPaise,
    qty: line.qty,
    isCase,
    unitsPerCase,
    freeQty: line.freeQty ?? 0,
    returnedQty: 0,
    unitPricePaise: line.unitPricePaise,
    priceIncludesTax: line.priceIncludesTax ?? false,
    discountBp: line.discountBp ?? 0,
    taxRateBp: line.taxRateBp,
    ...calculateLineAmounts(line),
  };
}
