import { readBatches, readInvoiceSummaries } from '../snapshots.js';
import { buildCreditNoteVoucher, buildSaleVoucher } from './invoiceVouchers.js';
import { listMasterMessages, loadMasters } from './masters.js';
import {
  buildCollectionVoucher,
  buildRefundVoucher,
  buildReversalVoucher,
  buildSaleReceiptVoucher,
} from './paymentVouchers.js';
import { ENVELOPE_END, ENVELOPE_START, formatMessages } from './tallyFormat.js';

const BY_CANCELLATION = { dateField: 'cancelledDate', filter: { status: 'cancelled' } };
const BY_REVERSAL = { dateField: 'reversedDate' };

async function* generateCreditVouchers(snapshot, masters, entity, buildCreditVoucher) {
  for await (const credits of readBatches(snapshot, entity)) {
    const saleIds = credits.flatMap((credit) => credit.allocations).map(({ saleId }) => saleId);
    const invoicesById = await readInvoiceSummaries(snapshot, saleIds);
    yield credits.map((credit) => buildCreditVoucher(masters, credit, invoicesById));
  }
}

/** Yields arrays of vouchers, with every invoice before the vouchers that refer to it. */
async function* generateVouchers(snapshot, masters) {
  for await (const sales of readBatches(snapshot, 'sale')) {
    const paidSales = sales.filter((sale) => sale.paidPaise > 0);
    yield sales.map((sale) => buildSaleVoucher(masters, sale));
    yield paidSales.map((sale) => buildSaleReceiptVoucher(masters, sale));
  }
  yield* generateCreditVouchers(snapshot, masters, 'creditNote', buildCreditNoteVoucher);
  yield* generateCreditVouchers(snapshot, masters, 'collection', buildCollectionVoucher);

  for await (const sales of readBatches(snapshot, 'sale', BY_CANCELLATION)) {
    // An earlier export may have put these in Tally before they were cancelled.
    const earlierSales = sales.filter((sale) => sale.date < snapshot.range.from);
    const refundedSales = sales.filter((sale) => sale.refundedPaise > 0);
    yield earlierSales.map((sale) => buildSaleVoucher(masters, sale));
    yield refundedSales.map((sale) => buildRefundVoucher(masters, sale));
  }
  for await (const collections of readBatches(snapshot, 'collection', BY_REVERSAL)) {
    yield collections.map((collection) => buildReversalVoucher(masters, collection));
  }
}

async function* generateXml(snapshot, masters) {
  yield ENVELOPE_START + formatMessages(listMasterMessages(masters));
  for await (const vouchers of generateVouchers(snapshot, masters)) yield formatMessages(vouchers);
  yield ENVELOPE_END;
}

/** Names the masters, which can still be refused, and returns the XML as an async iterable. */
export async function openTallyExport(snapshot, options) {
  return generateXml(snapshot, await loadMasters(snapshot, options));
}
