import { formatDate } from '@pheri/domain/common/indiaDate.js';
import { parseRupees } from '@pheri/domain/common/money.js';
import { screen, waitFor } from '@testing-library/react-native';
import { loadExcelJs } from '../../mobile/src/services/documents/loadExcelJs.js';
import { printPdf, readPdfPages } from '../browser/support/pdfFiles.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { addPastDayBook, getPastDate, openReport } from './support/reportActions.js';
import { pressControl } from './support/userActions.js';

const RECEIVED_COLUMN_INDEX = 6;
const RECEIVED_AMOUNT_INDEX = 4;

const formatDay = (date) => formatDate(date, 'd MMM');
const parseAmount = (text) => parseRupees(text.replace('−', '-'));

async function pressExportButton(label, shareMock) {
  await pressControl(label);
  await waitFor(() => expect(shareMock).toHaveBeenCalled());
  return shareMock.mock.lastCall[0];
}

/** Returns the cell values of the shared workbook's data rows and totals row. */
async function exportWorkbookRows({ phone }) {
  const { bytes } = await pressExportButton('Export Excel', phone.device.share.shareBytes);
  const workbook = await new (loadExcelJs().Workbook)().xlsx.load(bytes);
  const rows = [];
  workbook.worksheets[0].eachRow((row) => rows.push(row.values.slice(1)));
  return rows.slice(3, -1);
}

async function exportPdfPages({ phone }) {
  const page = await pressExportButton('Export PDF', phone.device.share.sharePdf);
  return readPdfPages(await printPdf(page));
}

/** Returns `[day or 'Total', amountPaise]` for each row on the screen. */
function readScreenRows() {
  const pattern = /^(?:\w{3} )?(\d+ \w+|Total) · (\S+)/;
  return screen.getAllByLabelText(pattern).map(({ props }) => {
    const [, title, amount] = pattern.exec(props['aria-label'] ?? props.accessibilityLabel);
    return [title, parseAmount(amount)];
  });
}

/** Opens the Collections of the last seven days, which start the day after a cash sale. */
async function launchWithCollections() {
  const business = await createBusiness();
  const { admin, items } = business;
  const pushCollection = async (dayCount, fields) =>
    admin.applyItem(
      items.buildCollection({ ...(await addPastDayBook(business, dayCount)), ...fields }),
    );
  await admin.applyItem(
    items.buildSale({
      ...(await addPastDayBook(business, 7)),
      lines: [items.buildLine({ unitPricePaise: 20_000_000 })],
      paymentMode: 'cash',
      paidPaise: 999,
    }),
  );
  await pushCollection(6, { amountPaise: 12_345_650 });
  await pushCollection(3, { amountPaise: 70_001, mode: 'upi', reference: '600123456789' });
  const cheque = await pushCollection(1, {
    amountPaise: 500_000,
    mode: 'cheque',
    reference: '4471',
  });
  await admin.applyItem(items.buildReversal(cheque));
  await admin.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 5000 }));

  const app = await launchSignedIn(business.manager);
  await openReport('Collections');
  await screen.findByLabelText('Total received: ₹1,24,206.51');
  return app;
}

/** Opens the Outstanding report of customers with these `names`. */
async function launchWithDebtors(names) {
  const { admin, items } = await createBusiness();
  await admin.pushItems(
    names.map((name) => items.buildCustomer({ name, openingBalancePaise: 100 })),
  );
  const app = await launchSignedIn(admin);
  await openReport('Outstanding');
  return app;
}

test('a seven-day Collections report has a row for each day with money, and a total', async () => {
  await launchWithCollections();

  expect(readScreenRows()).toEqual([
    [formatDay(getPastDate(0)), -495_000],
    [formatDay(getPastDate(1)), 500_000],
    [formatDay(getPastDate(3)), 70_001],
    [formatDay(getPastDate(6)), 12_345_650],
    ['Total', 12_420_651],
  ]);
});

test('the exported workbook has the rows and total on the screen', async () => {
  const app = await launchWithCollections();

  const rows = await exportWorkbookRows(app);

  expect(
    rows.map((cells) => [
      cells[0] === 'Total' ? cells[0] : formatDay(cells[0].toISOString().slice(0, 10)),
      Math.round(cells[RECEIVED_COLUMN_INDEX] * 100),
    ]),
  ).toEqual(readScreenRows());
});

test('the exported PDF has the rows and total on the screen', async () => {
  const app = await launchWithCollections();

  const [pageText] = await exportPdfPages(app);

  const lines = [...pageText.matchAll(/^ ?(\d+ \w+|Total) .*₹.*$/gm)];
  expect(
    lines.map(([line, title]) => [
      title,
      parseAmount(line.match(/\S*₹\S+/g)[RECEIVED_AMOUNT_INDEX]),
    ]),
  ).toEqual(readScreenRows());
});

test('a long PDF repeats the header on each page, and has one totals row', async () => {
  const app = await launchWithDebtors(Array.from({ length: 60 }, (_, index) => `Kirana ${index}`));

  const pages = await exportPdfPages(app);

  expect(pages.length).toBeGreaterThan(1);
  for (const pageText of pages) expect(pageText).toContain('Shop Route Phone 0–7 days');
  expect(pages.join('').match(/Total .* ₹60\.00/g)).toHaveLength(1);
});

test('a name with HTML tags is printed as it was typed', async () => {
  const app = await launchWithDebtors(['<b>Raj</b> & Sons']);

  const [pageText] = await exportPdfPages(app);

  expect(pageText).toContain('<b>Raj</b> & Sons');
});
