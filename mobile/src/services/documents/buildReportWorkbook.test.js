import {
  buildCachedReport,
  collectReportRecords,
} from '@pheri/domain/reports/buildCachedReport.js';
import { REPORT_FILTER_SCHEMAS } from '@pheri/domain/reports/reportSchemas.js';
import { createTestBusiness } from '@pheri/domain/testing/createTestBusiness.js';
import { i18n } from '../../locales/i18n.js';
import { buildReportTable } from './buildReportTable.js';
import { buildReportWorkbook } from './buildReportWorkbook.js';
import { loadExcelJs } from './loadExcelJs.js';

const { Workbook, ValueType } = loadExcelJs();

/** Exports a report of one sale of ₹150 with ₹20.50 paid, and returns its sheet as read back. */
async function exportSheet(type, { customerName = 'Ganesh Kirana', language = 'en' } = {}) {
  const { repository, users, items, today, applyItem, getRecord, updateRecord } =
    await createTestBusiness();
  await updateRecord('customer', { name: customerName });
  await applyItem(users.staff, items.buildSale({ qty: 3, paymentMode: 'cash', paidPaise: 2050 }));

  const t = i18n.getFixedT(language);
  const filter = { from: today, to: today, employeeId: users.staff.id };
  const records = collectReportRecords(repository.listAllRecords);
  const cache = { records, user: users.staff, today, historyStartDate: today };
  const table = buildReportTable(t, {
    type,
    filter,
    today,
    report: buildCachedReport(type, filter, cache),
    business: getRecord('business'),
    getName: (entity, id) => repository.getRecord(entity, id)?.name,
  });
  const bytes = await (await buildReportWorkbook(t, table)).xlsx.writeBuffer();
  return (await new Workbook().xlsx.load(bytes)).worksheets[0];
}

const readRow = (sheet, rowNumber) => sheet.getRow(rowNumber).values.slice(1);

test('a row holds a real date and numbers in rupees', async () => {
  const sheet = await exportSheet('collections');

  expect(readRow(sheet, 4)).toEqual([new Date('2027-01-08'), 1, 20.5, 0, 0, 0, 20.5, 0, 0, 0]);
});

test("a payment's time is India's wall clock", async () => {
  const sheet = await exportSheet('payments');

  expect(sheet.getCell('A4').value).toEqual(new Date('2027-01-08T11:30:00Z'));
});

test('the rows through the header are frozen', async () => {
  const sheet = await exportSheet('daily-sales');

  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 3 }]);
  expect(readRow(sheet, 3).slice(0, 2)).toEqual(['Date', 'Bills']);
});

test('the heading names the dates and filters', async () => {
  const sheet = await exportSheet('daily-sales');

  expect(sheet.getCell('A2').value).toBe('Dates: 8 Jan 2027 · Employee: Sunil');
});

test.each(['=1+1', '<b>', '0012'])('the name %s stays text', async (customerName) => {
  const { type, value } = (await exportSheet('outstanding', { customerName })).getCell('A4');

  expect({ type, value }).toEqual({ type: ValueType.String, value: customerName });
});

describe.each(Object.keys(REPORT_FILTER_SCHEMAS))('%s', (type) => {
  test('has a total below every number', async () => {
    const sheet = await exportSheet(type);
    const readNumbers = (rowNumber) => readRow(sheet, rowNumber).filter(Number.isFinite);

    expect(sheet.getCell('A5').value).toBe('Total');
    expect(readNumbers(5)).toEqual(readNumbers(4));
  });

  test('has no untranslated key in Hindi', async () => {
    const sheet = await exportSheet(type, { language: 'hi' });

    expect(sheet.getSheetValues().join()).not.toMatch(/(reports|entries)\./);
  });
});
