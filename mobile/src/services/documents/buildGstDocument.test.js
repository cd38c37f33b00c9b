import { formatPendingNumber } from '@pheri/domain/business/documentNumbers.js';
import { createTestBusiness } from '@pheri/domain/testing/createTestBusiness.js';
import { printPdf, readPdfPages } from '../../../../tests/browser/support/pdfFiles.js';
import { i18n } from '../../locales/i18n.js';
import { buildCreditNoteDocument } from './buildCreditNoteDocument.js';
import { buildInvoiceDocument } from './buildInvoiceDocument.js';
import { renderPage } from './renderPage.js';

const t = i18n.getFixedT('en');
const REGISTERED = { gstin: '27AAPFU0939F1ZV', upiId: 'test@okbank' };

/** Returns a test business and its `sale` of `lines`, after updating the given record fields. */
async function createSale({ business = REGISTERED, customer = {}, lines = [{}], ...fields } = {}) {
  const testBusiness = await createTestBusiness();
  const { applyItem, updateRecord, items, users } = testBusiness;
  await updateRecord('business', business);
  await updateRecord('customer', customer);
  await updateRecord('product', { hsnCode: '0902', mrpPaise: 6000, unitsPerCase: 12 });
  await applyItem(users.admin, items.buildStockMove({ qtyDelta: 100, note: 'Delivery' }));
  const item = items.buildSale({ lines: lines.map(items.buildLine), ...fields });
  return { ...testBusiness, sale: await applyItem(users.admin, item) };
}

function renderInvoice({ sale, getRecord }, paperSize = 'a4') {
  const business = getRecord('business');
  return renderPage(buildInvoiceDocument(t, { sale, business, creditNotes: [], paperSize }));
}

/** Returns the text of a page without printing it. */
function extractText({ html }) {
  return html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

const getInvoiceText = async (options) => extractText(renderInvoice(await createSale(options)));
const printPages = async (page) => readPdfPages(await printPdf(page));

describe('printed by Chromium', () => {
  test('Hindi and the rupee sign survive', async () => {
    const testSale = await createSale({
      customer: { name: 'श्री गणेश किराना' },
      lines: [{ unitPricePaise: 12_345_650 }],
    });

    const pdfBytes = await printPdf(renderInvoice(testSale));

    const [text] = await readPdfPages(pdfBytes);
    expect(text).toContain('Total ₹1,23,456.50');
    expect(text.replaceAll(' ', '')).toContain('श्रीगणेशकिराना');
    expect(pdfBytes.toString('latin1')).toMatch(/\/FontName \/\S*Devanagari/);
  });

  test('markup in a name or note stays text', async () => {
    const testSale = await createSale({
      customer: { name: '<b>Patel & Sons' },
      note: '</table><!--',
    });

    const [text] = await printPages(renderInvoice(testSale));

    expect(text).toContain('<b>Patel & Sons');
    expect(text).toContain('</table><!--');
  });

  test('the table header repeats on the second A4 page', async () => {
    const pages = await printPages(renderInvoice(await createSale({ lines: Array(60).fill({}) })));

    expect(pages[1].trim()).toMatch(/^# Description HSN MRP Quantity Rate Discount GST/);
  });

  test('60 lines fit one 58 mm page', async () => {
    const testSale = await createSale({ lines: Array(60).fill({}) });

    expect(await printPages(renderInvoice(testSale, '58mm'))).toHaveLength(1);
  });
});

test('the heading is "Tax Invoice" only with a GSTIN', async () => {
  expect(await getInvoiceText()).toContain('Tax Invoice');
  expect(await getInvoiceText({ business: {} })).not.toContain('Tax Invoice');
});

test('a pending number makes the bill provisional', async () => {
  const { sale, getRecord } = await createSale();

  const page = renderInvoice({
    sale: { ...sale, invoiceNo: formatPendingNumber(sale) },
    getRecord,
  });

  expect(extractText(page)).toContain('Provisional bill, not a tax invoice');
});

test('a line shows its cases, free goods and trade discount', async () => {
  const line = {
    qty: 2,
    isCase: true,
    unitPricePaise: 60_000,
    freeQty: 2,
    discountBp: 200,
    taxRateBp: 500,
  };

  expect(await getInvoiceText({ lines: [line] })).toContain(
    'Tea Gold 250 g 12 pcs a case 0902 ₹60.00 2 cases +2 pcs free ₹600.00 ₹24.00 2% 5% ₹1,176.00',
  );
});

test.each([
  ['within the state', {}, 'CGST ₹0.25 SGST ₹0.25 Round off ₹0.01 Total ₹10.61'],
  ['across states', { customer: { stateCode: '24' } }, 'IGST ₹0.51 Total ₹10.61'],
  ['in a union territory', { business: { stateCode: '04' } }, 'CGST ₹0.25 UTGST ₹0.25'],
])('the totals name the taxes %s', async (_name, parties, expected) => {
  const lines = [{ unitPricePaise: 1010, taxRateBp: 500 }];

  expect(await getInvoiceText({ ...parties, lines })).toContain(expected);
});

test('the QR code asks for the balance', async () => {
  expect(await getInvoiceText({ paymentMode: 'cash', paidPaise: 2000 })).toContain(
    'Scan to pay ₹30.00',
  );
});

test('a paid bill has no QR code', async () => {
  const page = renderInvoice(await createSale({ paymentMode: 'cash', paidPaise: 5000 }));

  expect(page.html).not.toContain('<svg');
});

test.each(['a4', '58mm'])('a cancelled bill is stamped on %s paper', async (paperSize) => {
  const { sale, applyItem, getRecord, items, users } = await createSale();
  const cancelledSale = await applyItem(users.admin, items.buildCancellation(sale));

  const page = renderInvoice({ sale: cancelledSale, getRecord }, paperSize);

  expect(page.html).toContain('<p class="stamp">Cancelled</p>');
});

test('a credit note names the original invoice and its date', async () => {
  const { sale, applyItem, setClock, items, users } = await createSale();
  setClock(3);
  const creditNote = await applyItem(users.admin, items.buildReturn(sale));

  const page = renderPage(buildCreditNoteDocument(t, { creditNote, paperSize: 'a4' }));

  expect(extractText(page)).toContain('Original invoice: INV-00001 Invoice date: 8 Jan 2027');
});
