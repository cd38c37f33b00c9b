import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planTable } from './testing/planTable.js';

const ROUTE = { id: 'route', name: 'Station Road' };
const buildCustomer = (phone) => ({ id: `om ${phone}`, name: 'Om', phone, routeId: ROUTE.id });

const planCustomers = (lines, state, options) =>
  planTable('customers', lines, { groups: [ROUTE], ...state }, options);

const BALANCE_CASES = [
  ['Balance', '500 Cr', -50_000],
  ['Balance|Dr/Cr', '500|Cr', -50_000],
  ['Debit|Credit', '|500', -50_000],
  ['Receivable Balance|Payable Balance', '500|0', 50_000],
];

for (const [header, cells, expectedPaise] of BALANCE_CASES) {
  test(`reads "${cells}" under "${header}" as ${expectedPaise} paise`, () => {
    const { rows } = planCustomers([`Name|${header}`, `Om|${cells}`]);

    assert.equal(rows[0].openingBalancePaise, expectedPaise);
  });
}

test('rejects a balance with both a minus sign and Cr', () => {
  assert.deepEqual(planCustomers(['Name|Balance', 'Om|-500 Cr']).errorCodes, ['AMBIGUOUS_SIGN']);
});

// Each case: the phones of the existing namesakes, those of the rows, and the outcomes.
const MATCH_CASES = {
  'adds a phone to the only namesake': [[null], ['5550100001'], ['update']],
  'matches the only namesake without a phone': [['5550100001'], [''], ['none']],
  'creates a namesake with another phone': [['5550100001'], ['5550100002'], ['create']],
  'matches the namesake that no phone claims': [
    ['5550100001', null],
    ['', '5550100001'],
    ['none', 'none'],
  ],
  'rejects a row that fits two namesakes': [
    ['5550100001', '5550100002'],
    [''],
    ['AMBIGUOUS_MATCH'],
  ],
  'rejects two rows that fit one namesake': [
    [null],
    ['5550100001', '5550100002'],
    ['AMBIGUOUS_MATCH', 'AMBIGUOUS_MATCH'],
  ],
  'rejects a repeated row': [[], ['', ''], ['create', 'DUPLICATE_ROW']],
};

for (const [title, [existingPhones, rowPhones, expected]] of Object.entries(MATCH_CASES)) {
  test(title, () => {
    const lines = ['Name|Phone', ...rowPhones.map((phone) => `OM|${phone}`)];
    const { rows, errorCodes } = planCustomers(lines, {
      records: existingPhones.map(buildCustomer),
    });

    assert.deepEqual([...rows.map((row) => row.action), ...errorCodes], expected);
  });
}

test('puts a new customer without a route on "Unassigned"', () => {
  assert.equal(planCustomers(['Name', 'Om']).rows[0].routeName, 'Unassigned');
});

test('puts a new customer without a route on defaultRouteId', () => {
  const { rows } = planCustomers(['Name', 'Om'], {}, { defaultRouteId: ROUTE.id });

  assert.equal(rows[0].routeName, ROUTE.name);
});

test('leaves an existing customer on their route when the row names none', () => {
  assert.deepEqual(planCustomers(['Name', 'Om'], { records: [buildCustomer(null)] }).items, []);
});
