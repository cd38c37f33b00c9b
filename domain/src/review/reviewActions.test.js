import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createItemFactory } from '../testing/items.js';
import { getReviewAdvice, listReviewActions } from './reviewActions.js';

const items = createItemFactory();

function buildReviewItem(code, fields) {
  return { ...items.buildSale(), dayBookId: items.ids.dayBook, code, details: {}, ...fields };
}

const REVIEW_ITEMS = {
  'a sale over the credit limit': buildReviewItem('CREDIT_LIMIT_EXCEEDED'),
  'a sale with insufficient stock': buildReviewItem('INSUFFICIENT_STOCK'),
  'a sale in a closed day book': buildReviewItem('DAY_BOOK_CLOSED'),
  'a sale in a deleted day book': buildReviewItem('NOT_FOUND', { dayBookId: null }),
  'a duplicate sale': buildReviewItem('ALREADY_EXISTS'),
  'a null payload': buildReviewItem('INVALID_PAYLOAD', { payload: null }),
  'a cancellation request': buildReviewItem(
    'CANCELLATION_NOT_ALLOWED',
    items.buildCancellation(items.buildSale().payload),
  ),
  'an uninvoiced return': buildReviewItem('FORBIDDEN', items.buildUninvoicedReturn()),
};

const ACTION_CASES = [
  ['staff', 'a sale over the credit limit', ['retry', 'edit', 'discard']],
  ['manager', 'a sale over the credit limit', ['approve', 'discard', 'retry', 'edit']],
  ['staff', 'a sale with insufficient stock', ['retry', 'edit', 'discard']],
  ['manager', 'a sale with insufficient stock', ['retry', 'adjustStock', 'edit', 'discard']],
  [
    'admin',
    'a sale with insufficient stock',
    ['approve', 'adjustStock', 'discard', 'retry', 'edit'],
  ],
  ['manager', 'a sale in a closed day book', ['retry', 'discard']],
  ['admin', 'a sale in a closed day book', ['approve', 'discard', 'retry', 'edit']],
  ['staff', 'a sale in a deleted day book', ['retry', 'discard']],
  ['manager', 'a sale in a deleted day book', ['chooseDayBook', 'discard', 'retry']],
  ['admin', 'a duplicate sale', ['discard']],
  ['admin', 'a null payload', ['discard']],
  ['staff', 'a cancellation request', ['discard']],
  ['manager', 'a cancellation request', ['approve', 'discard']],
  ['staff', 'an uninvoiced return', ['retry', 'discard']],
];

for (const [role, itemName, expectedActions] of ACTION_CASES) {
  test(`offers ${role} ${expectedActions.join(', ')} for ${itemName}`, () => {
    assert.deepEqual(listReviewActions({ role }, REVIEW_ITEMS[itemName]), expectedActions);
  });
}

const CASH_SALE_EDIT_CASES = [
  ['manager', 'open', true],
  ['manager', 'closed', false],
  ['admin', 'closed', true],
];

for (const [role, status, isEditable] of CASH_SALE_EDIT_CASES) {
  test(`${role} ${isEditable ? 'can' : 'cannot'} edit a cash sale whose day book is ${status}`, () => {
    const sale = buildReviewItem('INSUFFICIENT_STOCK', { paymentMode: 'cash', receivedPaise: 100 });

    assert.equal(listReviewActions({ role }, sale, { status }).includes('edit'), isEditable);
  });
}

const ADVICE_CASES = [
  ['staff', 'a sale over the credit limit', 'askManager'],
  ['manager', 'a sale over the credit limit', 'approve'],
  ['staff', 'a sale with insufficient stock', 'askForStock'],
  ['manager', 'a sale with insufficient stock', 'adjustStock'],
  ['admin', 'a sale with insufficient stock', 'approveNegativeStock'],
  ['manager', 'a sale in a closed day book', 'askAdmin'],
  ['staff', 'a sale in a deleted day book', 'askForDayBook'],
  ['staff', 'a duplicate sale', 'discardDuplicate'],
  ['staff', 'a null payload', 'enterAgain'],
];

for (const [role, itemName, expectedAdvice] of ADVICE_CASES) {
  test(`advises ${role} ${expectedAdvice} for ${itemName}`, () => {
    assert.equal(getReviewAdvice({ role }, REVIEW_ITEMS[itemName]), expectedAdvice);
  });
}
