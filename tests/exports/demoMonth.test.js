import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startDemoServer } from '../../dev/demo/testing/startDemoServer.js';
import { fetchGstr1Export } from './testing/fetchGstr1Export.js';
import { fetchTallyExport } from './testing/fetchTallyExport.js';

const MONTH = '2026-12';

const server = await startDemoServer('2027-01-08T06:00:00.000Z');
after(server.stopTestServer);

const [, manager] = server.clients;
const tally = await fetchTallyExport(manager, { from: '2026-12-01', to: '2026-12-31' });
const sheets = await fetchGstr1Export(manager, MONTH);

const [customers, allSales, collections, allCreditNotes] = await Promise.all(
  ['customer', 'sale', 'collection', 'creditNote'].map(server.readAllRecords),
);
const filterMonth = (records, field = 'date') =>
  records.filter((record) => record[field]?.startsWith(MONTH));
const sales = filterMonth(allSales).filter((sale) => sale.status !== 'cancelled');
const creditNotes = filterMonth(allCreditNotes);

const listLines = (documents, sign) =>
  documents.flatMap((document) => document.lines.map((line) => ({ ...document, ...line, sign })));
const saleLines = listLines(sales, 1);
const noteLines = listLines(creditNotes, -1);
const allLines = [...saleLines, ...noteLines];

const toPaise = (rupees) => Math.round(rupees * 100);

/** Returns the sums of `[key, amount]` pairs by key, without those that are 0. */
function sumByKey(pairs) {
  assert.notEqual(pairs.length, 0, 'Expected the demo month to have such rows');
  const sums = new Map();
  for (const [key, amount] of pairs) sums.set(key, (sums.get(key) ?? 0) + amount);
  return new Map([...sums].filter(([, sum]) => sum !== 0));
}

function listCustomerDebits(vouchers) {
  const customerNames = new Set(customers.map((customer) => customer.name));
  return vouchers
    .flatMap((voucher) => voucher.entries)
    .filter(([ledgerName]) => customerNames.has(ledgerName))
    .map(([ledgerName, paise]) => [ledgerName, -paise]);
}

test('every voucher sums to zero', () => {
  const amounts = tally.vouchers.flatMap(({ REMOTEID, entries }) =>
    entries.map(([, paise]) => [REMOTEID, paise]),
  );

  assert.deepEqual(sumByKey(amounts), new Map());
});

test("each customer's Tally ledger moves by the same amount as their Pheri ledger", () => {
  const listChanges = (records, field, sign) =>
    records.map((record) => [record.customerName, sign * record[field]]);
  const expectedChanges = [
    ...listChanges(sales, 'totalPaise', 1),
    ...listChanges(filterMonth(allSales), 'paidPaise', -1),
    ...listChanges(filterMonth(allSales, 'cancelledDate'), 'refundedPaise', 1),
    ...listChanges(filterMonth(collections), 'amountPaise', -1),
    ...listChanges(filterMonth(collections, 'reversedDate'), 'amountPaise', 1),
    ...listChanges(creditNotes, 'totalPaise', -1),
  ];

  assert.deepEqual(sumByKey(listCustomerDebits(tally.vouchers)), sumByKey(expectedChanges));
});

test("opening balances and all vouchers add up to each customer's balance", async () => {
  const query = { from: '2026-12-01', to: '2027-01-08', withOpeningBalances: true };

  const { ledgers, vouchers } = await fetchTallyExport(manager, query);

  const openings = ledgers.map(({ NAME, OPENINGBALANCE = 0 }) => [NAME, -toPaise(OPENINGBALANCE)]);
  assert.deepEqual(
    sumByKey([...openings, ...listCustomerDebits(vouchers)]),
    sumByKey(customers.map(({ name, balancePaise }) => [name, balancePaise])),
  );
});

test('every voucher has its own REMOTEID', () => {
  assert.equal(new Set(tally.vouchers.map(({ REMOTEID }) => REMOTEID)).size, tally.vouchers.length);
});

test('masters come before vouchers', () => {
  const tagRuns = tally.messageTags.filter((tag, index, tags) => tag !== tags[index - 1]);

  assert.deepEqual(tagRuns, ['UNIT', 'STOCKITEM', 'LEDGER', 'VOUCHER']);
});

test('every ledger, stock item and unit in use has a master', () => {
  const { units, stockItems, ledgers, vouchers } = tally;
  const masterNames = new Set([...units, ...stockItems, ...ledgers].map(({ NAME }) => NAME));
  const usedNames = [
    ...stockItems.map((item) => item.BASEUNITS),
    ...vouchers.flatMap(({ entries }) => entries.map(([ledgerName]) => ledgerName)),
    ...vouchers.flatMap(({ items }) => items.map((item) => item.STOCKITEMNAME)),
  ];

  assert.deepEqual(
    usedNames.filter((name) => !masterNames.has(name)),
    [],
  );
});

for (const [sheetName, noun, lines] of [
  ['b2b,sez,de', 'Invoice', saleLines],
  ['cdnr', 'Note', noteLines],
]) {
  test(`${sheetName} has the taxable value of each registered document and rate`, () => {
    const actualValues = sheets[sheetName].map((row) => [
      [
        row['GSTIN/UIN of Recipient'],
        row[`${noun} Number`],
        toPaise(row[`${noun} Value`]),
        row.Rate,
      ].join(),
      toPaise(row['Taxable Value']),
    ]);
    const expectedValues = lines
      .filter((line) => line.customerGstin && line.taxRateBp > 0)
      .map((line) => [
        [
          line.customerGstin,
          line.creditNoteNo ?? line.invoiceNo,
          line.totalPaise,
          line.taxRateBp / 100,
        ].join(),
        line.lineTotalPaise,
      ]);

    assert.deepEqual(actualValues.sort(), [...sumByKey(expectedValues)].sort());
  });
}

test('b2cs sums unregistered sales by state and rate, net of returns', () => {
  const actualValues = sheets.b2cs.map((row) => [
    `${row['Place Of Supply'].slice(0, 2)} ${row.Rate}`,
    toPaise(row['Taxable Value']),
  ]);
  const expectedValues = allLines
    .filter((line) => !line.customerGstin && line.taxRateBp > 0)
    .map((line) => [
      `${line.placeOfSupply} ${line.taxRateBp / 100}`,
      line.sign * line.lineTotalPaise,
    ]);

  assert.deepEqual(new Map(actualValues), sumByKey(expectedValues));
});

test('exemp sums the lines at 0%, net of returns', () => {
  const actualValues = sheets.exemp.map((row) => [
    row.Description.includes('unregistered'),
    toPaise(row['Nil Rated Supplies']),
  ]);
  const expectedValues = allLines
    .filter((line) => line.taxRateBp === 0)
    .map((line) => [!line.customerGstin, line.sign * line.lineTotalPaise]);

  assert.deepEqual(sumByKey(actualValues), sumByKey(expectedValues));
});

const getIgstPaise = (line) => (line.placeOfSupply === '27' ? 0 : line.taxPaise);
const getCgstPaise = (line) =>
  line.placeOfSupply === '27' ? Math.round((line.lineTotalPaise * line.taxRateBp) / 20_000) : 0;

// Each column's value for one line, in hundredths.
const HSN_COLUMNS = {
  'Total Quantity': (line) => 100 * (line.qty * (line.unitsPerCase ?? 1) + (line.freeQty ?? 0)),
  'Total Value': (line) => line.lineTotalPaise + getIgstPaise(line) + 2 * getCgstPaise(line),
  'Taxable Value': (line) => line.lineTotalPaise,
  'Integrated Tax Amount': getIgstPaise,
  'Central Tax Amount': getCgstPaise,
  'State/UT Tax Amount': getCgstPaise,
};

for (const sheetName of ['hsn(b2b)', 'hsn(b2c)']) {
  const lines = allLines.filter(
    (line) => Boolean(line.customerGstin) === (sheetName === 'hsn(b2b)'),
  );

  for (const [header, getValue] of Object.entries(HSN_COLUMNS)) {
    test(`${sheetName} sums ${header} by HSN code and rate, net of returns`, () => {
      assert.deepEqual(
        sumByKey(sheets[sheetName].map((row) => [`${row.HSN} ${row.Rate}`, toPaise(row[header])])),
        sumByKey(
          lines.map((line) => [
            `${line.hsnCode} ${line.taxRateBp / 100}`,
            line.sign * getValue(line),
          ]),
        ),
      );
    });
  }
}

test('docs counts the invoices and credit notes', () => {
  const invoiceCount = filterMonth(allSales).length;
  const noteCount = creditNotes.length;
  const padSequence = (sequence) => String(sequence).padStart(5, '0');

  assert.deepEqual(sheets.docs.map(Object.values), [
    [
      'Invoices for outward supply',
      'INV-00001',
      `INV-${padSequence(invoiceCount)}`,
      invoiceCount,
      invoiceCount - sales.length,
    ],
    ['Credit Note', 'CN-00001', `CN-${padSequence(noteCount)}`, noteCount, 0],
  ]);
});
