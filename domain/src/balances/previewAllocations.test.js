import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewAllocations } from './previewAllocations.js';

const OPEN_SALES = [
  { id: 'newer', invoiceNo: 'INV-00002', createdAt: '2027-01-02', balancePaise: 300 },
  { id: 'older', invoiceNo: 'INV-00001', createdAt: '2027-01-01', balancePaise: 200 },
];

test('pays the opening balance and then the oldest invoice', () => {
  assert.deepEqual(previewAllocations({ balancePaise: 600 }, OPEN_SALES, 250), [
    { saleId: null, amountPaise: 100, remainingPaise: 0 },
    { saleId: 'older', amountPaise: 150, remainingPaise: 50 },
  ]);
});

test('skips what the balance shows as already paid', () => {
  assert.deepEqual(previewAllocations({ balancePaise: 300 }, OPEN_SALES, 100), [
    { saleId: 'newer', amountPaise: 100, remainingPaise: 200 },
  ]);
});
