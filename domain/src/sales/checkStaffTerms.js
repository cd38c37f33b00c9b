import { addDays } from '../common/indiaDate.js';
import { groupBy, sumBy } from '../common/lists.js';
import { applyBasisPoints } from '../common/money.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';
import { getUnitPricePaise } from '../pricing/getUnitPricePaise.js';
import { filterHistorySince } from '../pricing/priceHistory.js';
import { calculateSchemeBenefit, filterSchemesInForce } from '../pricing/schemes.js';
import { refuseUnlessOverridden } from '../review/overrides.js';
import { getGrossPaise } from './saleAmounts.js';
import { getPaidPieceQty } from './saleQuantities.js';

// An offline phone may sell on terms that were replaced up to this many days before the sale.
const GRACE_DAY_COUNT = 7;

function refusePrice(context, line, message, details) {
  const { productId, productName } = line;
  const error = new RuleError('PRICE_NOT_ALLOWED', `${message} for product ${productId}`, {
    ...details,
    productId,
    productName,
  });
  refuseUnlessOverridden(context, error);
}

function hasSameTaxAndCase(line, terms) {
  return (
    line.taxRateBp === terms.taxRateBp &&
    line.priceIncludesTax === terms.priceIncludesTax &&
    (!line.isCase || line.unitsPerCase === terms.unitsPerCase)
  );
}

function checkLinePrice(context, line, { recentTerms, priceListIds, canEditPrices }) {
  const { unitPricePaise, taxRateBp } = line;
  const matchingTerms = recentTerms.filter((terms) => hasSameTaxAndCase(line, terms));
  if (matchingTerms.length === 0) {
    const message = `taxRateBp ${taxRateBp}, priceIncludesTax or unitsPerCase was not in force`;
    refusePrice(context, line, message, { cause: 'taxRate', taxRateBp });
    return;
  }

  const allowedPrices = matchingTerms.flatMap((terms) =>
    priceListIds.map((priceListId) => getUnitPricePaise(terms, priceListId, line.isCase)),
  );
  if (!canEditPrices && !allowedPrices.includes(unitPricePaise)) {
    const details = { unitPricePaise, expectedPricePaise: allowedPrices[0] ?? 0 };
    refusePrice(context, line, `unitPricePaise ${unitPricePaise} was not in force`, details);
  }
}

function checkFreeGoods(context, productLines, allowedFreeQty) {
  const freeQty = sumBy(productLines, (line) => line.freeQty);
  if (freeQty <= allowedFreeQty) return;
  const details = { cause: 'freeGoods', freeQty, allowedFreeQty };
  refusePrice(context, productLines[0], `freeQty ${freeQty} exceeds ${allowedFreeQty}`, details);
}

function checkOwnDiscount(context, lines, discountPaise, maxDiscountBp) {
  // Trade discounts round per line and a cash discount once, so either rounding is within the limit.
  const limitPaise = Math.max(
    applyBasisPoints(sumBy(lines, getGrossPaise), maxDiscountBp),
    sumBy(lines, (line) => applyBasisPoints(getGrossPaise(line), maxDiscountBp)),
  );
  if (discountPaise <= limitPaise) return;
  const message = `Discounts of ${discountPaise} paise exceed the staff limit of ${limitPaise}`;
  const details = { discountPaise, limitPaise, maxDiscountBp };
  refuseUnlessOverridden(context, new RuleError('DISCOUNT_NOT_ALLOWED', message, details));
}

/** Checks the prices, tax rates, free goods and discounts of a sale made by staff. */
export async function checkStaffTerms(repository, context, { sale, customer, business }) {
  const graceStartDate = addDays(sale.date, -GRACE_DAY_COUNT);
  const priceListIds = [
    customer,
    ...filterHistorySince(customer.priceListHistory, graceStartDate),
  ].map((entry) => entry.priceListId);
  const canEditPrices = business.staffCanEditPrices;
  let ownDiscountPaise = sale.discountPaise;

  for (const [productId, lines] of groupBy(sale.lines, (line) => line.productId)) {
    const product = await requireRecord(repository, 'product', productId);
    const recentTerms = [product, ...filterHistorySince(product.priceHistory, graceStartDate)];
    for (const line of lines) {
      checkLinePrice(context, line, { recentTerms, priceListIds, canEditPrices });
    }
    if (lines.every((line) => line.freeQty === 0 && line.discountBp === 0)) continue;

    const schemes = await repository.listRecords('schemesByProduct', productId);
    const recentSchemes = filterSchemesInForce(schemes, graceStartDate, sale.date);
    const benefit = calculateSchemeBenefit(recentSchemes, sumBy(lines, getPaidPieceQty));
    checkFreeGoods(context, lines, benefit.freeQty);
    ownDiscountPaise += sumBy(lines, (line) =>
      applyBasisPoints(getGrossPaise(line), Math.max(0, line.discountBp - benefit.discountBp)),
    );
  }

  checkOwnDiscount(context, sale.lines, ownDiscountPaise, business.maxStaffDiscountBp);
}
