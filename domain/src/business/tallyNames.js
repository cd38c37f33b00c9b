/** Voucher type and ledger names in the Tally export; `business.tallyNames` overrides any. */
export const DEFAULT_TALLY_NAMES = {
  salesVoucherType: 'Sales',
  receiptVoucherType: 'Receipt',
  paymentVoucherType: 'Payment',
  journalVoucherType: 'Journal',
  creditNoteVoucherType: 'Credit Note',
  salesLedger: 'Sales',
  cashLedger: 'Cash',
  bankLedger: 'Bank',
  cgstLedger: 'CGST',
  sgstLedger: 'SGST',
  igstLedger: 'IGST',
  discountLedger: 'Cash Discount',
  roundOffLedger: 'Round Off',
  writeOffLedger: 'Balances Written Off',
};
