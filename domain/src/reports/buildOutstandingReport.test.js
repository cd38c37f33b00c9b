import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../common/indiaDate.js';
import { buildOutstandingReport } from './buildOutstandingReport.js';

const today = '2027-01-08';

const buildCustomer = (id, balancePaise) => ({
  id,
  name: id,
  balancePaise,
  openingBalanceDate: today,
});

const AGES_BY_BUCKET = {
  days0To7Paise: [-1, 0, 7],
  days8To15Paise: [8, 15],
  days16To30Paise: [16, 30],
  days31To60Paise: [31, 60],
  daysOver60Paise: [61],
};

for (const [field, dayCounts] of Object.entries(AGES_BY_BUCKET)) {
  for (const dayCount of dayCounts) {
    test(`an invoice aged ${dayCount} days is in ${field}`, () => {
      const customers = [buildCustomer('a', 500)];
      const openSales = [{ customerId: 'a', date: addDays(today, -dayCount), balancePaise: 500 }];

      assert.equal(buildOutstandingReport({ customers, openSales, today }).totals[field], 500);
    });
  }
}

test("one customer's advance does not lower the total due", () => {
  const customers = [buildCustomer('a', 500), buildCustomer('b', -200)];

  const { totals } = buildOutstandingReport({ customers, openSales: [], today });

  assert.deepEqual([totals.balancePaise, totals.advancePaise, totals.customerCount], [500, 200, 1]);
});

test('rows are ordered by balance and then by name', () => {
  const customers = [buildCustomer('c', 500), buildCustomer('b', 500), buildCustomer('d', 900)];

  const { rows } = buildOutstandingReport({ customers, openSales: [], today });

  assert.deepEqual(
    rows.map((row) => row.name),
    ['d', 'b', 'c'],
  );
});
