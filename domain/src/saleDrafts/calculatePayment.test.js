import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDraft } from './buildDraft.js';
import { calculatePayment, listPaymentIssues, listRoundAmounts } from './calculatePayment.js';

const TOTAL_PAISE = 20_000;

function payBill(draftFields, customerFields) {
  const customer = { balancePaise: 0, creditLimitPaise: 0, ...customerFields };
  return calculatePayment(buildDraft(draftFields), TOTAL_PAISE, customer);
}

const enterAmount = (receivedPaise) => ({ isPaidInFull: false, receivedPaise });
const listInvalidFields = (payment) => listPaymentIssues(payment).map((issue) => issue.path[0]);

test('a Market Only sale is paid in full by default', () => {
  assert.equal(payBill().paidPaise, TOTAL_PAISE);
});

test('a Market Order is unpaid by default', () => {
  assert.equal(payBill({ type: 'market_order' }).paidPaise, 0);
});

test('mode credit ignores an amount that was typed before', () => {
  assert.equal(payBill({ paymentMode: 'credit', ...enterAmount(5000) }).paidPaise, 0);
});

test('an advance lowers the full amount', () => {
  assert.equal(payBill({}, { balancePaise: -5000 }).paidPaise, 15_000);
});

test('a payment kept from a cancelled bill lowers the full amount, also after it paid older dues', () => {
  assert.equal(payBill({ keptPaymentPaise: 15_000 }, { balancePaise: 1000 }).paidPaise, 5000);
});

test('what exceeds the bill is collected against older dues', () => {
  const { paidPaise, collectedPaise } = payBill(enterAmount(23_000), { balancePaise: 5000 });

  assert.deepEqual([paidPaise, collectedPaise], [TOTAL_PAISE, 3000]);
});

test('a fully paid sale passes the credit limit of a customer who is over it', () => {
  assert.equal(
    payBill({}, { balancePaise: 9000, creditLimitPaise: 1000 }).exceedsCreditLimit,
    false,
  );
});

for (const receivedPaise of [null, NaN, -100, 25_001]) {
  test(`refuses receivedPaise ${receivedPaise} when 25000 is owed in all`, () => {
    const payment = payBill(enterAmount(receivedPaise), { balancePaise: 5000 });

    assert.deepEqual(listInvalidFields(payment), ['enteredPaise']);
  });
}

test('spaces do not count towards the length of a UPI reference', () => {
  const payment = payBill({ paymentMode: 'upi', paymentReference: ' 12345 ' });

  assert.deepEqual(listInvalidFields(payment), ['reference']);
});

for (const [payablePaise, expectedAmounts] of [
  [285_000, [200_000, 100_000]],
  [200_000, [100_000]],
  [45_050, [40_000, 30_000]],
  [10_000, []],
]) {
  test(`the round amounts below ${payablePaise} are [${expectedAmounts}]`, () => {
    assert.deepEqual(listRoundAmounts(payablePaise), expectedAmounts);
  });
}
