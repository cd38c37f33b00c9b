import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fetchGstr1Export, fetchGstr1Workbook, readHeaders } from './testing/fetchGstr1Export.js';
import { MAHARASHTRA_GSTIN, startExportServer } from './testing/startExportServer.js';

const MONTH = '2027-01';
const HSN_HEADERS =
  'HSN; Description; UQC; Total Quantity; Total Value; Rate; Taxable Value; Integrated Tax Amount; Central Tax Amount; State/UT Tax Amount; Cess Amount';

const server = await startExportServer();
after(server.stopTestServer);

async function sellToGujarat({ admin, items, updateRecord }, totalPaise) {
  await updateRecord('customer', { stateCode: '24' });
  const line = { qty: 2, unitPricePaise: totalPaise / 2, taxRateBp: 500, priceIncludesTax: true };
  return admin.applyItem(items.buildSale({ lines: [items.buildLine(line)] }));
}

test('an empty month has every sheet, with its headers on row 4', async () => {
  const { admin } = await server.createBusiness();

  const { worksheets } = await fetchGstr1Workbook(admin, MONTH);

  const headers = worksheets.map((sheet) => [sheet.name, readHeaders(sheet).join('; ')]);
  assert.deepEqual(Object.fromEntries(headers), {
    'b2b,sez,de':
      'GSTIN/UIN of Recipient; Receiver Name; Invoice Number; Invoice date; Invoice Value; Place Of Supply; Reverse Charge; Applicable % of Tax Rate; Invoice Type; E-Commerce GSTIN; Rate; Taxable Value; Cess Amount',
    b2cl: 'Invoice Number; Invoice date; Invoice Value; Place Of Supply; Applicable % of Tax Rate; Rate; Taxable Value; Cess Amount; E-Commerce GSTIN',
    b2cs: 'Type; Place Of Supply; Applicable % of Tax Rate; Rate; Taxable Value; Cess Amount; E-Commerce GSTIN',
    cdnr: 'GSTIN/UIN of Recipient; Receiver Name; Note Number; Note Date; Note Type; Place Of Supply; Reverse Charge; Note Supply Type; Note Value; Applicable % of Tax Rate; Rate; Taxable Value; Cess Amount',
    cdnur:
      'UR Type; Note Number; Note Date; Note Type; Place Of Supply; Note Value; Applicable % of Tax Rate; Rate; Taxable Value; Cess Amount',
    exemp:
      'Description; Nil Rated Supplies; Exempted(other than nil rated/non GST supply); Non-GST Supplies',
    'hsn(b2b)': HSN_HEADERS,
    'hsn(b2c)': HSN_HEADERS,
    docs: 'Nature of Document; Sr. No. From; Sr. No. To; Total Number; Cancelled',
  });
});

test('two HSN codes give exactly two data rows', async () => {
  const { admin, items } = await server.createBusiness();
  for (const hsnCode of ['0902', '1905', '1905']) {
    const { id: productId } = await admin.applyItem(items.buildProduct({ hsnCode }));
    await admin.applyItem(items.buildSale({ lines: [items.buildLine({ productId })] }));
  }

  const sheets = await fetchGstr1Export(admin, MONTH);

  assert.deepEqual(
    sheets['hsn(b2c)'].map((row) => row.HSN),
    ['0902', '1905'],
  );
});

test('a B2B row uses the formats of the GST offline tool', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  await updateRecord('customer', { gstin: MAHARASHTRA_GSTIN });
  await admin.applyItem(items.buildSale({ lines: [items.buildLine({ taxRateBp: 500 })] }));

  const [row] = (await fetchGstr1Export(admin, MONTH))['b2b,sez,de'];

  assert.equal(
    Object.values(row).join(),
    `${MAHARASHTRA_GSTIN},Ganesh Kirana,INV-00001,08-Jan-27,52.5,27-Maharashtra,N,,Regular B2B,,5,50,0`,
  );
});

test('a customer name that looks like a formula stays text', async () => {
  const business = await server.createBusiness();
  await business.updateRecord('customer', { name: '=1+1\uFFFF& <Sons>', gstin: MAHARASHTRA_GSTIN });
  const lines = [business.items.buildLine({ taxRateBp: 1800 })];
  await business.admin.applyItem(business.items.buildSale({ lines }));

  const sheets = await fetchGstr1Export(business.admin, MONTH);

  assert.equal(sheets['b2b,sez,de'][0]['Receiver Name'], '=1+1 & <Sons>');
});

test('an inter-state invoice to an unregistered buyer is B2CL only above ₹1,00,000', async () => {
  const business = await server.createBusiness();
  await sellToGujarat(business, 10_000_000);
  await sellToGujarat(business, 10_000_002);

  const { b2cl, b2cs } = await fetchGstr1Export(business.admin, MONTH);

  assert.deepEqual(
    b2cl.map((row) => row['Invoice Value']),
    [100_000.02],
  );
  assert.deepEqual(
    b2cs.map((row) => row['Taxable Value']),
    [95_238.1],
  );
});

test("a small return on an earlier month's B2CL invoice goes to cdnur", async () => {
  const business = await server.createBusiness();
  const sale = await sellToGujarat(business, 10_500_000);
  server.advanceToFebruary();
  await business.admin.applyItem(business.items.buildReturn(sale));

  const { cdnur, b2cs } = await fetchGstr1Export(business.admin, '2027-02');

  assert.deepEqual(cdnur.map(Object.values), [
    ['B2CL', 'CN-00001', '03-Feb-27', 'C', '24-Gujarat', 52_500, null, 5, 50_000, 0],
  ]);
  assert.deepEqual(b2cs, []);
});

test('a line that was sold without an HSN code takes the current one', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  await admin.applyItem(items.buildSale());
  await updateRecord('product', { hsnCode: '0902' });

  const [row] = (await fetchGstr1Export(admin, MONTH))['hsn(b2c)'];

  assert.equal(row.HSN, '0902');
});

test('units are reported as quantity codes', async () => {
  const { admin, items, updateRecord } = await server.createBusiness();
  for (const unit of ['Bottle', 'btl.', 'sachet']) {
    await updateRecord('product', { unit });
    await admin.applyItem(items.buildSale());
  }

  const rows = (await fetchGstr1Export(admin, MONTH))['hsn(b2c)'];

  assert.deepEqual(
    rows.map((row) => row.UQC),
    ['BTL-BOTTLES', 'OTH-OTHERS'],
  );
});

test('docs has a row for each invoice series', async () => {
  const { admin, items, updateRecord } = await server.createBusiness({ nextInvoiceNo: 99_999 });
  await admin.pushItems([items.buildSale(), items.buildSale()]);
  await updateRecord('business', { invoicePrefix: 'SA/27/' });
  await admin.applyItem(items.buildCancellation(await admin.applyItem(items.buildSale())));

  const { docs } = await fetchGstr1Export(admin, MONTH);

  assert.deepEqual(docs.map(Object.values), [
    ['Invoices for outward supply', 'INV-99999', 'INV-100000', 2, 0],
    ['Invoices for outward supply', 'SA/27/100001', 'SA/27/100001', 1, 1],
  ]);
});
