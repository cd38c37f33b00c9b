import { isInterState, splitLineTax } from '@pheri/domain/sales/gstBreakdown.js';
import { getPieceQty } from '@pheri/domain/sales/saleQuantities.js';
import { joinKey } from '@pheri/domain/sync/queries.js';
import { getUqc } from './getUqc.js';
import { B2B_SHEET } from './sheetLayouts.js';

// An inter-state invoice to an unregistered buyer is listed on its own above ₹1,00,000.
const MAX_SMALL_INVOICE_PAISE = 10_000_000;

const INVOICE_KIND = {
  nature: 'Invoices for outward supply',
  sortIndex: 0,
  numberField: 'invoiceNo',
  registeredSheet: B2B_SHEET,
  largeSheet: 'b2cl',
  sign: 1,
};

const CREDIT_NOTE_KIND = {
  nature: 'Credit Note',
  sortIndex: 1,
  numberField: 'creditNoteNo',
  registeredSheet: 'cdnr',
  largeSheet: 'cdnur',
  sign: -1,
};

// Orders 'INV-99999' before 'INV-100000'.
const compareNumbers = new Intl.Collator('en', { numeric: true }).compare;

function addToSeries(rows, { nature, sortIndex, numberField }, document) {
  const number = document[numberField];
  const series = rows.addToRow(
    'docs',
    joinKey(sortIndex, number.replace(/\d+$/, '')),
    { nature, firstNumber: number, lastNumber: number },
    { documentCount: 1, cancelledCount: document.status === 'cancelled' ? 1 : 0 },
  );
  if (compareNumbers(number, series.firstNumber) < 0) series.firstNumber = number;
  if (compareNumbers(number, series.lastNumber) > 0) series.lastNumber = number;
}

function addToHsnSummary(rows, { sign }, document, line) {
  const { hsnCode, productName, taxRateBp, lineTotalPaise } = line;
  const { cgstPaise, sgstPaise, igstPaise } = splitLineTax(line, isInterState(document));
  const uqc = getUqc(line.unit);
  rows.addToRow(
    document.customerGstin ? 'hsn(b2b)' : 'hsn(b2c)',
    joinKey(hsnCode, uqc, taxRateBp),
    { hsnCode, productName, uqc, taxRateBp },
    {
      qty: sign * getPieceQty(line),
      valuePaise: sign * (lineTotalPaise + cgstPaise + sgstPaise + igstPaise),
      taxablePaise: sign * lineTotalPaise,
      cgstPaise: sign * cgstPaise,
      sgstPaise: sign * sgstPaise,
      igstPaise: sign * igstPaise,
    },
  );
}

function addNilRatedLine(rows, { sign }, document, line) {
  const scope = isInterState(document) ? 'Inter-State' : 'Intra-State';
  const registration = document.customerGstin ? 'registered' : 'unregistered';
  const description = `${scope} supplies to ${registration} persons`;
  rows.addToRow(
    'exemp',
    description,
    { description },
    { taxablePaise: sign * line.lineTotalPaise },
  );
}

/** Returns the sheet that lists `document` on its own, or null if it is summed in b2cs. */
function getDetailSheet(kind, document) {
  if (document.customerGstin) return kind.registeredSheet;
  const isLarge = (document.invoiceTotalPaise ?? document.totalPaise) > MAX_SMALL_INVOICE_PAISE;
  return isLarge && isInterState(document) ? kind.largeSheet : null;
}

function addTaxedLine(rows, kind, document, { taxRateBp, lineTotalPaise }) {
  const { customerGstin, customerName, date, totalPaise, placeOfSupply } = document;
  const detailSheet = getDetailSheet(kind, document);
  if (!detailSheet) {
    const sums = { taxablePaise: kind.sign * lineTotalPaise };
    rows.addToRow('b2cs', joinKey(placeOfSupply, taxRateBp), { placeOfSupply, taxRateBp }, sums);
    return;
  }
  const number = document[kind.numberField];
  rows.addToRow(
    detailSheet,
    joinKey(number, taxRateBp),
    { number, customerGstin, customerName, date, totalPaise, placeOfSupply, taxRateBp },
    { taxablePaise: lineTotalPaise },
  );
}

function addDocument(rows, kind, document) {
  addToSeries(rows, kind, document);
  if (document.status === 'cancelled') return;

  for (const line of document.lines) {
    addToHsnSummary(rows, kind, document, line);
    if (line.taxRateBp === 0) addNilRatedLine(rows, kind, document, line);
    else addTaxedLine(rows, kind, document, line);
  }
}

/** Adds `sale` to each sheet of `rows`, a `createSheetRows` buffer, that it belongs in. */
export function addSale(rows, sale) {
  addDocument(rows, INVOICE_KIND, sale);
}

/** Adds `creditNote` like `addSale`. The total of its `invoice`, if any, decides on cdnur. */
export function addCreditNote(rows, creditNote, invoice) {
  addDocument(rows, CREDIT_NOTE_KIND, { ...creditNote, invoiceTotalPaise: invoice?.totalPaise });
}
