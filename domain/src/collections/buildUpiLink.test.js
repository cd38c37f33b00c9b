import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUpiLink } from './buildUpiLink.js';

const business = { name: 'Sunrise Agencies', upiId: 'sunrise@okbank' };

test('gives the amount in rupees with two decimals, and spaces as %20', () => {
  assert.equal(
    buildUpiLink({ business, amountPaise: 12_345_650, note: 'INV-00001' }),
    'upi://pay?pa=sunrise@okbank&pn=Sunrise%20Agencies&am=123456.50&cu=INR&tn=INV-00001',
  );
});

test('keeps an ampersand inside the business name', () => {
  const link = buildUpiLink({ business: { ...business, name: 'Patel & Sons' }, amountPaise: 100 });

  assert.equal(new URL(link).searchParams.get('pn'), 'Patel & Sons');
});

test('truncates the note to 50 whole characters', () => {
  const link = buildUpiLink({ business, amountPaise: 100, note: `a${'🙏'.repeat(60)}` });

  assert.equal(new URL(link).searchParams.get('tn'), `a${'🙏'.repeat(49)}`);
});
