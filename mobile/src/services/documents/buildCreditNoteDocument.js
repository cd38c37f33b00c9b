import { hasPendingNumber } from '@pheri/domain/business/documentNumbers.js';
import { formatMoney, prorateAmount } from '@pheri/domain/common/money.js';
import {
  describeCondition,
  describeLineQty,
  describeReturnReason,
  describeTaxRate,
} from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { buildGstDocument } from './buildGstDocument.js';

/** Formats the taxable value of one piece, which is net of the invoice's discounts and free goods. */
function formatNetRate(line) {
  return formatMoney(prorateAmount(line.lineTotalPaise, 1, line.qty));
}

function buildTable(t, lines) {
  return {
    columns: [
      { label: '#', isUnwrapped: true },
      { label: t('documents.description') },
      { label: t('returns.condition'), isUnwrapped: true },
      { label: 'HSN', isUnwrapped: true },
      { label: t('documents.quantity'), isNumeric: true },
      { label: t('documents.netRate'), isNumeric: true },
      { label: 'GST', isNumeric: true },
      { label: t('invoices.taxableValue'), isNumeric: true },
    ],
    rows: lines.map((line, index) => [
      index + 1,
      line.productName,
      describeCondition(t, line),
      line.hsnCode,
      describeLineQty(t, line),
      formatNetRate(line),
      t('format.percent', { value: line.taxRateBp }),
      formatMoney(line.lineTotalPaise),
    ]),
  };
}

function buildRollLine(t, line) {
  return {
    name: line.productName,
    calculation: `${describeLineQty(t, line)} × ${formatNetRate(line)}`,
    value: formatMoney(line.lineTotalPaise),
    details: [
      joinDetails(
        describeCondition(t, line),
        line.hsnCode && `HSN ${line.hsnCode}`,
        describeTaxRate(t, line),
      ),
    ],
  };
}

/** Returns `creditNote` on paper, for `shareDocument`. */
export function buildCreditNoteDocument(t, { creditNote, paperSize }) {
  const { creditNoteNo, invoiceDate } = creditNote;
  return buildGstDocument(t, creditNote, {
    title: `${creditNoteNo} ${creditNote.customerName}`,
    heading: hasPendingNumber(creditNote)
      ? t('documents.provisionalCreditNote')
      : t('documents.creditNote'),
    numbers: [
      [t('documents.creditNoteNo'), creditNoteNo],
      [t('documents.date'), t('format.dateAndTime', { value: creditNote.createdAt })],
    ],
    details: [
      [t('documents.originalInvoiceNo'), creditNote.invoiceNo],
      [t('documents.originalInvoiceDate'), invoiceDate && t('format.date', { value: invoiceDate })],
      [t('common.reason'), describeReturnReason(t, creditNote)],
    ],
    table: buildTable(t, creditNote.lines),
    rollLines: creditNote.lines.map((line) => buildRollLine(t, line)),
    paperSize,
  });
}
