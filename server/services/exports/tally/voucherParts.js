import { groupBy, sumBy } from '@pheri/domain/common/lists.js';
import { formatAmount, formatBoolean, formatTallyDate } from './tallyFormat.js';

// The sign of an amount in Tally.
export const DEBIT = -1;
export const CREDIT = 1;

const sumAmounts = (rows) => sumBy(rows, (row) => row.amountPaise);

/** Returns a VOUCHER message. `fields` adds to the common fields, or replaces them. */
export function buildVoucher({ remoteId, typeName, number, date, party, isInvoice }, fields) {
  return {
    VOUCHER: {
      '@REMOTEID': remoteId,
      '@VCHTYPE': typeName,
      '@ACTION': 'Create',
      DATE: formatTallyDate(date),
      VOUCHERTYPENAME: typeName,
      VOUCHERNUMBER: number,
      PARTYLEDGERNAME: party.name,
      PARTYGSTIN: party.customer.gstin,
      STATENAME: party.stateName,
      PLACEOFSUPPLY: party.stateName,
      PERSISTEDVIEW: isInvoice ? 'Invoice Voucher View' : 'Accounting Voucher View',
      ISINVOICE: formatBoolean(isInvoice),
      ...fields,
    },
  };
}

export function buildLedgerEntry(ledgerName, signedPaise) {
  return {
    LEDGERNAME: ledgerName,
    ISDEEMEDPOSITIVE: formatBoolean(signedPaise < 0),
    AMOUNT: formatAmount(signedPaise),
  };
}

/** Returns the customer's entry. What `bills` leaves of `amountPaise` goes on account. */
export function buildPartyEntry(party, { sign, amountPaise, bills }) {
  const onAccount = { type: 'On Account', amountPaise: amountPaise - sumAmounts(bills) };
  return {
    ...buildLedgerEntry(party.name, sign * amountPaise),
    ISPARTYLEDGER: 'Yes',
    'BILLALLOCATIONS.LIST': [...bills, onAccount]
      .filter((bill) => bill.amountPaise > 0)
      .map((bill) => ({
        NAME: bill.invoiceNo,
        BILLTYPE: bill.type,
        AMOUNT: formatAmount(sign * bill.amountPaise),
      })),
  };
}

/**
 * Returns the bills that a collection or credit note paid. An invoice of a later date is left out:
 * the amount was an advance, and Tally may not have that invoice yet.
 */
export function listPaidBills({ allocations, date }, invoicesById) {
  const billAllocations = allocations.filter(
    ({ saleId }) => saleId !== null && invoicesById.get(saleId).date <= date,
  );
  return [...groupBy(billAllocations, ({ saleId }) => saleId)].map(([saleId, group]) => ({
    type: 'Agst Ref',
    invoiceNo: invoicesById.get(saleId).invoiceNo,
    amountPaise: sumAmounts(group),
  }));
}
