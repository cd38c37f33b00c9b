import { isOverCreditLimit } from '@pheri/domain/balances/creditLimit.js';
import { getUnitPricePaise } from '@pheri/domain/pricing/getUnitPricePaise.js';
import { calculateSchemeBenefit, filterSchemesInForce } from '@pheri/domain/pricing/schemes.js';
import { calculateSaleTotals } from '@pheri/domain/sales/saleAmounts.js';
import { getPaidPieceQty, getPieceQty } from '@pheri/domain/sales/saleQuantities.js';
import { getUnbookedQty } from '@pheri/domain/stock/stockLevels.js';
import { LOW_STOCK_QTY_BY_NAME } from './catalogData.js';

const TRADE_DISCOUNT_BP = 200;
const TEN_RUPEES_PAISE = 1000;
const HUNDRED_RUPEES_PAISE = 10_000;

export const ON_CREDIT = { paymentMode: 'credit', paidPaise: 0 };

export const floorToHundredRupees = (paise) => paise - (paise % HUNDRED_RUPEES_PAISE);

export const buildUpiReference = (random) =>
  `60${random.getInteger(10_000, 99_999)}${random.getInteger(10_000, 99_999)}`;

/** Returns the fields that every entry made during `visit`, `{ user, dayBook, shop }`, has. */
export function buildEntryPayload(demo, { dayBook, shop }) {
  return {
    id: demo.random.createId(),
    dayBookId: dayBook.id,
    customerId: shop.id,
    createdAt: demo.clock.now,
  };
}

/** Returns a sale line at the shop's price, with the benefit of any scheme. */
export async function buildLine(demo, { dayBook, shop }, product, { qty, isCase = false }) {
  const { id: productId, taxRateBp, priceIncludesTax, unitsPerCase } = product;
  const { priceListId } = await demo.getRecord('customer', shop.id);
  const schemes = await demo.listRecords('schemesByProduct', productId);
  const pieceQty = getPaidPieceQty({ qty, isCase, unitsPerCase });
  return {
    productId,
    qty,
    isCase,
    unitsPerCase,
    taxRateBp,
    priceIncludesTax,
    unitPricePaise: getUnitPricePaise(product, priceListId, isCase),
    ...calculateSchemeBenefit(filterSchemesInForce(schemes, dayBook.date), pieceQty),
  };
}

function chooseQuantity(random, { unitsPerCase }) {
  if (!unitsPerCase) return { qty: random.getInteger(1, 3) };
  if (random.getBoolean(0.2)) return { qty: random.pickItem([1, 1, 1, 2]), isCase: true };
  return { qty: unitsPerCase / random.pickItem([2, 4, 4]) };
}

/** Returns a sale of some of the shop's usual products that are in stock, without its payment. */
export async function buildUsualSale(demo, visit, type = 'market_only') {
  const { random } = demo;
  const products = visit.shop.usualProducts.filter(
    ({ name }) => type === 'market_only' || !(name in LOW_STOCK_QTY_BY_NAME),
  );
  const lineCount = random.getInteger(2, 6);
  const tradeDiscountBp = random.getBoolean(0.08) ? TRADE_DISCOUNT_BP : 0;

  const lines = [];
  for (const { id } of random.pickItems(products, products.length)) {
    const product = await demo.getRecord('product', id);
    const line = await buildLine(demo, visit, product, chooseQuantity(random, product));
    if (getPieceQty(line) > getUnbookedQty(product)) continue;
    lines.push({ ...line, discountBp: line.discountBp + tradeDiscountBp });
    if (lines.length === lineCount) break;
  }
  return { ...buildEntryPayload(demo, visit), type, lines, roundsToRupee: true };
}

/** Returns a full cash payment, with a cash discount that brings the total down to ten rupees. */
export function buildCashPayment(sale) {
  const { totalPaise } = calculateSaleTotals({ ...sale, roundsToRupee: true });
  const discountPaise = totalPaise % TEN_RUPEES_PAISE;
  return { paymentMode: 'cash', discountPaise, paidPaise: totalPaise - discountPaise };
}

/** Returns the payment fields of `sale`. A shop gets credit only within its limit. */
export async function choosePayment(demo, shop, sale) {
  const { random } = demo;
  const customer = await demo.getRecord('customer', shop.id);
  const { totalPaise } = calculateSaleTotals({ ...sale, roundsToRupee: true });
  const isWithinLimit = !isOverCreditLimit(customer, customer.balancePaise + totalPaise);

  if (isWithinLimit && random.getBoolean(shop.creditProbability)) {
    const paidPaise = random.getBoolean(0.25) ? floorToHundredRupees(totalPaise / 2) : 0;
    return paidPaise > 0 ? { paymentMode: 'cash', paidPaise } : ON_CREDIT;
  }
  if (random.getBoolean(0.6)) return buildCashPayment(sale);
  return { paymentMode: 'upi', paidPaise: totalPaise, paymentReference: buildUpiReference(random) };
}
