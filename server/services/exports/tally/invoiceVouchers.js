import { prorateAmount } from '@pheri/domain/common/money.js';
import { STATE_NAMES } from '@pheri/domain/common/states.js';
import { calculateGstBreakdown } from '@pheri/domain/sales/gstBreakdown.js';
import { getPaidPieceQty, getPieceQty } from '@pheri/domain/sales/saleQuantities.js';
import { formatAmount, formatBoolean, formatTallyDate } from './tallyFormat.js';
import {
  buildLedgerEntry,
  buildPartyEntry,
  buildVoucher,
  CREDIT,
  DEBIT,
  listPaidBills,
} from './voucherParts.js';

/** Returns the pieces that move in stock: free goods do, and damaged returns do not. */
const getActualQty = (line) => (line.isSaleable === false ? 0 : getPieceQty(line));

function buildInventoryEntry({ names, stockItems }, line, sign) {
  const { name, unit } = stockItems.get(line.productId);
  const billedQty = getPaidPieceQty(line);
  return {
    STOCKITEMNAME: name,
    ISDEEMEDPOSITIVE: formatBoolean(sign === DEBIT),
    RATE: `${formatAmount(prorateAmount(line.lineTotalPaise, 1, billedQty))}/${unit}`,
    AMOUNT: formatAmount(sign * line.lineTotalPaise),
    ACTUALQTY: `${getActualQty(line)} ${unit}`,
    BILLEDQTY: `${billedQty} ${unit}`,
    'ACCOUNTINGALLOCATIONS.LIST': buildLedgerEntry(names.salesLedger, sign * line.lineTotalPaise),
  };
}

function listChargeEntries(names, document, sign) {
  const { cgstPaise, sgstPaise, igstPaise, roundOffPaise } = calculateGstBreakdown(document);
  return [
    [names.cgstLedger, cgstPaise],
    [names.sgstLedger, sgstPaise],
    [names.igstLedger, igstPaise],
    [names.discountLedger, -document.discountPaise],
    [names.roundOffLedger, roundOffPaise],
  ]
    .filter(([, amountPaise]) => amountPaise !== 0)
    .map(([ledgerName, amountPaise]) => buildLedgerEntry(ledgerName, sign * amountPaise));
}

/** Returns the entries of a sale or credit note. The customer takes the opposite of `goodsSign`. */
function buildEntryLists(masters, document, { goodsSign, bills }) {
  const { lines, customerId, totalPaise: amountPaise } = document;
  return {
    DIFFACTUALQTY: formatBoolean(
      lines.some((line) => getActualQty(line) !== getPaidPieceQty(line)),
    ),
    'LEDGERENTRIES.LIST': [
      buildPartyEntry(masters.parties.get(customerId), { sign: -goodsSign, amountPaise, bills }),
      ...listChargeEntries(masters.names, document, goodsSign),
    ],
    'ALLINVENTORYENTRIES.LIST': lines.map((line) => buildInventoryEntry(masters, line, goodsSign)),
  };
}

function buildDocumentVoucher({ names, parties }, document, fields) {
  const { id, date, customerId, creditNoteNo, invoiceNo } = document;
  const header = {
    remoteId: id,
    typeName: creditNoteNo ? names.creditNoteVoucherType : names.salesVoucherType,
    number: creditNoteNo ?? invoiceNo,
    date,
    party: parties.get(customerId),
    isInvoice: true,
  };
  // The GSTIN and state are the printed ones, whatever the customer's are now.
  return buildVoucher(header, {
    PARTYGSTIN: document.customerGstin,
    STATENAME: STATE_NAMES[document.placeOfSupply],
    PLACEOFSUPPLY: STATE_NAMES[document.placeOfSupply],
    ...fields,
  });
}

/** A cancelled sale keeps its number and has no entries. */
export function buildSaleVoucher(masters, sale) {
  if (sale.status === 'cancelled') {
    const fields = { '@ACTION': 'Cancel', ISCANCELLED: 'Yes', NARRATION: sale.cancelReason };
    return buildDocumentVoucher(masters, sale, fields);
  }
  const bills = [{ type: 'New Ref', invoiceNo: sale.invoiceNo, amountPaise: sale.totalPaise }];
  return buildDocumentVoucher(masters, sale, {
    NARRATION: sale.note,
    ...buildEntryLists(masters, sale, { goodsSign: CREDIT, bills }),
  });
}

export function buildCreditNoteVoucher(masters, creditNote, invoicesById) {
  const bills = listPaidBills(creditNote, invoicesById);
  return buildDocumentVoucher(masters, creditNote, {
    REFERENCE: creditNote.invoiceNo,
    REFERENCEDATE: creditNote.invoiceDate && formatTallyDate(creditNote.invoiceDate),
    NARRATION: creditNote.reason,
    ...buildEntryLists(masters, creditNote, { goodsSign: DEBIT, bills }),
  });
}
