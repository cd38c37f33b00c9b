import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sortBy, sumBy } from '../common/lists.js';
import { buildPropertyOptions } from '../testing/buildPropertyOptions.js';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { calculateGstBreakdown } from './gstBreakdown.js';
import { calculateSaleTotals } from './saleAmounts.js';
import { getPieceQty } from './saleQuantities.js';

const RECEIVED_QTY = 100_000;

const lineArbitrary = fc.record({
  qty: fc.integer({ min: 1, max: 40 }),
  unitPricePaise: fc.nat(200_000),
  taxRateBp: fc.constantFrom(0, 25, 500, 1200, 1800, 2800, 4000),
  isCase: fc.boolean(),
  unitsPerCase: fc.integer({ min: 2, max: 48 }),
  priceIncludesTax: fc.boolean(),
  discountBp: fc.nat(10_000),
  freeQty: fc.nat(5),
});

const termsArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 6 }),
  discountPercent: fc.nat(100),
  roundsToRupee: fc.boolean(),
  stateCode: fc.constantFrom('27', '29'),
});

async function createBusinessWithSale({ discountPercent, roundsToRupee, stateCode, ...terms }) {
  const business = await createTestBusiness();
  const { applyItem, updateRecord, items, users } = business;
  await updateRecord('business', { stateCode: '27' });
  await updateRecord('customer', { stateCode });
  await applyItem(users.admin, items.buildStockMove({ qtyDelta: RECEIVED_QTY }));

  const lines = terms.lines.map(items.buildLine);
  const discountPaise = Math.floor(
    (calculateSaleTotals({ lines }).subtotalPaise * discountPercent) / 100,
  );
  const sale = await applyItem(
    users.admin,
    items.buildSale({ lines, discountPaise, roundsToRupee }),
  );
  return { ...business, sale };
}

/** Splits every line of `sale` into up to three returns, in an order taken from `randomNumbers`. */
function splitIntoReturns(sale, randomNumbers) {
  const takeNumber = () => randomNumbers.next().value;
  const returnedLines = sale.lines.flatMap((line, lineIndex) => {
    const pieceQty = getPieceQty(line);
    const firstQty = takeNumber() % pieceQty;
    const secondQty = takeNumber() % (pieceQty - firstQty);
    return [firstQty, secondQty, pieceQty - firstQty - secondQty]
      .filter((qty) => qty > 0)
      .map((qty) => ({ lineIndex, qty, isSaleable: true }));
  });
  return sortBy(returnedLines, takeNumber);
}

function checkEverySale(checkSale) {
  const property = fc.asyncProperty(
    termsArbitrary,
    fc.infiniteStream(fc.nat()),
    async (terms, randomNumbers) => checkSale(await createBusinessWithSale(terms), randomNumbers),
  );
  return fc.assert(property, buildPropertyOptions(200));
}

test('the printed parts of an invoice add up to its total', () =>
  checkEverySale(({ sale }) => {
    const { rates, roundOffPaise } = calculateGstBreakdown(sale);
    const linesPaise = sumBy(sale.lines, (line) => line.lineTotalPaise);
    const gstPaise = sumBy(rates, (rate) => rate.cgstPaise + rate.sgstPaise + rate.igstPaise);

    assert.equal(linesPaise + gstPaise - sale.discountPaise + roundOffPaise, sale.totalPaise);
  }));

test('the printed round off is within a paisa a line of the rounding to the rupee', () =>
  checkEverySale(({ sale }) => {
    const differencePaise = calculateGstBreakdown(sale).roundOffPaise - sale.roundOffPaise;

    assert.ok(Math.abs(sale.roundOffPaise) <= 50);
    assert.ok(Math.abs(differencePaise) <= sale.lines.length);
  }));

test('CGST equals SGST at every rate', () =>
  checkEverySale(({ sale }) => {
    for (const rate of calculateGstBreakdown(sale).rates) {
      assert.equal(rate.cgstPaise, rate.sgstPaise);
    }
  }));

test('returning everything in any order restores the stock and credits exactly the invoice', () =>
  checkEverySale(async ({ applyItem, getRecord, items, users, sale }, randomNumbers) => {
    const creditNotes = [];
    for (const line of splitIntoReturns(sale, randomNumbers)) {
      creditNotes.push(await applyItem(users.staff, items.buildReturn(sale, { lines: [line] })));
    }

    assert.equal(getRecord('product').stockQty, 10 + RECEIVED_QTY);
    for (const field of ['subtotalPaise', 'taxPaise', 'discountPaise', 'totalPaise']) {
      assert.equal(
        sumBy(creditNotes, (creditNote) => creditNote[field]),
        sale[field],
        field,
      );
    }
  }));
