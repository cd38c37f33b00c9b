import { isOverCreditLimit } from '../balances/creditLimit.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { getUnitPricePaise } from '../pricing/getUnitPricePaise.js';
import { checkActive, refuseUnlessOverridden } from '../review/overrides.js';
import { checkStock } from '../stock/stockLevels.js';
import { assertAmountWithinLimit } from './buildSaleLine.js';

export function assertValidTotals({ subtotalPaise, discountPaise, totalPaise, paidPaise }) {
  assertAmountWithinLimit('subtotalPaise', subtotalPaise);
  assertAmountWithinLimit('totalPaise', totalPaise);
  if (discountPaise > subtotalPaise) {
    const message = `discountPaise ${discountPaise} exceeds subtotalPaise ${subtotalPaise}`;
    throw new RuleError('INVALID_PAYLOAD', message, { cause: 'discountTooLarge', subtotalPaise });
  }
  if (paidPaise > totalPaise) {
    const message = `paidPaise ${paidPaise} exceeds totalPaise ${totalPaise}`;
    throw new RuleError('INVALID_PAYLOAD', message, { cause: 'paidTooLarge', totalPaise });
  }
}

export function checkProductSaleable(context, product, customer, isCase) {
  checkActive(context, 'product', product);
  // A piece price is enough for a case line, whose case size may have been removed since the sale.
  const pricePaise =
    getUnitPricePaise(product, customer.priceListId, isCase) ??
    getUnitPricePaise(product, customer.priceListId, false);
  if (pricePaise !== null) return;
  const details = { cause: 'noPrice', productId: product.id, productName: product.name };
  const error = new RuleError('PRICE_NOT_ALLOWED', `product ${product.id} has no price`, details);
  refuseUnlessOverridden(context, error);
}

/** Checks the stock of each product in `qtyByProductId`. */
export async function checkStockOfProducts(repository, context, qtyByProductId) {
  for (const [productId, qty] of qtyByProductId) {
    checkStock(context, await requireRecord(repository, 'product', productId), qty);
  }
}

/** The credit limit only stops a sale that raises the balance. */
export function checkCreditLimit(context, customer, unpaidPaise) {
  const { creditLimitPaise } = customer;
  const balancePaise = customer.balancePaise + unpaidPaise;
  if (unpaidPaise === 0 || !isOverCreditLimit(customer, balancePaise)) return;
  const message = `balancePaise ${balancePaise} would exceed creditLimitPaise ${creditLimitPaise}`;
  const details = { balancePaise, creditLimitPaise };
  refuseUnlessOverridden(context, new RuleError('CREDIT_LIMIT_EXCEEDED', message, details));
}

/** Throws INVALID_STATE unless `sale.status` is one of `allowedStatuses`. */
export function assertSaleStatus(sale, allowedStatuses) {
  if (allowedStatuses.includes(sale.status)) return;
  const message = `sale ${sale.id} is ${sale.status}, not ${allowedStatuses.join(' or ')}`;
  throw new RuleError('INVALID_STATE', message, { cause: sale.status });
}
