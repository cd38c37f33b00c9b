import { formatMoneyInWords } from '@pheri/domain/common/formatMoneyInWords.js';
import { sumBy } from '@pheri/domain/common/lists.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { calculateGstBreakdown } from '@pheri/domain/sales/gstBreakdown.js';
import { listTaxes, listTotalLines } from '../../locales/invoiceTexts.js';
import { html } from './html.js';
import {
  describeState,
  renderDetails,
  renderHeading,
  renderSummary,
  renderTable,
} from './pageParts.js';

const A4_STYLES = `
  .aside { text-align: right; }
  .signatures { align-items: flex-end; gap: 30%; }
  .signature { height: 16mm; }
  .stamp {
    position: fixed; top: 22%; width: 100%; text-align: center; transform: rotate(-24deg);
    font-size: 84pt; font-weight: 700; color: rgba(183, 28, 28, 0.2);
  }
`;
const ROLL_STYLES = `
  .line + .line { margin-top: 3pt; }
  .signature { height: 11mm; }
  .stamp { margin-bottom: 4pt; border: 1.5pt solid; text-align: center; font-size: 16pt; font-weight: 700; }
`;
const SIGNATURE_STYLES = `
  .signatures { text-align: center; }
  .signature { border-bottom: 0.5pt solid; margin-bottom: 2pt; padding-bottom: 2pt; }
  .signature img { width: 100%; height: 100%; object-fit: contain; }
`;

const ROLL_LENGTHS_MM = { fixedParts: 102, textLine: 4, upiQrCode: 48, stamp: 10 };
const ROLL_LINE_CHARACTER_COUNT = 32;

/** Estimates the length that keeps a bill on one page, since a PDF page needs a fixed height. */
function estimateRollLengthMm({ texts, rowCount, upiQrCode, stamp }) {
  const wrappedLineCount = sumBy(texts.filter(Boolean), (text) =>
    Math.ceil(text.length / ROLL_LINE_CHARACTER_COUNT),
  );
  return (
    ROLL_LENGTHS_MM.fixedParts +
    ROLL_LENGTHS_MM.textLine * (wrappedLineCount + rowCount) +
    (upiQrCode ? ROLL_LENGTHS_MM.upiQrCode : 0) +
    (stamp ? ROLL_LENGTHS_MM.stamp : 0)
  );
}

/** Prints the number at the foot of each page. It holds only letters, digits, '-' and '/'. */
function buildFooterStyles({ creditNoteNo, invoiceNo }) {
  return `@page { @bottom-left { content: '${creditNoteNo ?? invoiceNo}'; font: 8pt sans-serif; } }`;
}

function getSupplier(record) {
  return {
    name: record.supplierName,
    address: record.supplierAddress,
    gstin: record.supplierGstin,
    stateCode: record.supplierStateCode,
    phone: record.supplierPhone,
    fssaiNo: record.supplierFssaiNo,
  };
}

function renderParties(t, record, details) {
  return html`<section class="columns">
    <div>
      <h3>${t('documents.buyer')}</h3>
      <p class="name">${record.customerName}</p>
      <p class="multiline">${record.customerAddress}</p>
      ${renderDetails([[t('documents.gstin'), record.customerGstin]])}
    </div>
    <div class="aside">
      ${renderDetails([[t('documents.placeOfSupply'), describeState(record.placeOfSupply)], ...details])}
    </div>
  </section>`;
}

function renderRollLine({ name, calculation, value, details }) {
  return html`<div class="line unbroken">
    <p><b>${name}</b></p>
    ${renderSummary([{ label: calculation, value }])}
    ${details.map((detail) => html`<p class="muted">${detail}</p>`)}
  </div>`;
}

function renderTaxTable(t, breakdown) {
  const taxes = listTaxes(breakdown);
  const fields = ['taxablePaise', ...taxes.map((tax) => tax.field)];
  const labels = [t('documents.taxable'), ...taxes.map((tax) => tax.label)];
  // Four amounts fit across 58 mm only without the rupee sign.
  const listAmounts = (sums) => fields.map((field) => formatMoney(sums[field]).replace('₹', ''));

  return renderTable({
    columns: [
      { label: 'GST', isUnwrapped: true },
      ...labels.map((label) => ({ label, isNumeric: true })),
    ],
    rows: breakdown.rates.map((rate) => [
      t('format.percent', { value: rate.taxRateBp }),
      ...listAmounts(rate),
    ]),
  });
}

function renderSignatures(t, record, signatureUri) {
  const missingImageNote = record.signatureKey && t('documents.signatureOnRecord');
  return html`<section class="columns signatures unbroken">
    <div>
      <div class="signature muted">
        ${signatureUri ? html`<img src="${signatureUri}" />` : missingImageNote}
      </div>
      <p class="muted">${t('media.signature')}</p>
    </div>
    <div>
      <p><b>${t('documents.forSupplier', { name: record.supplierName })}</b></p>
      <div class="signature"></div>
      <p class="muted">${t('documents.signatory')}</p>
    </div>
  </section>`;
}

/**
 * Lays out a sale or credit note `record` with the fields of CGST Rule 46, for `shareDocument`. Its
 * goods are `table` on A4 and `rollLines` on 58 mm. `numbers` and `details` are `[label, value]`
 * pairs for the heading and for beside the buyer. `stamp` is a word printed across the page.
 */
export function buildGstDocument(t, record, content) {
  const { title, heading, numbers, details, table, rollLines, paperSize } = content;
  const { settlementLines = [], upiQrCode, signatureUri, stamp } = content;
  const isRoll = paperSize === '58mm';
  const breakdown = calculateGstBreakdown(record);
  const summaryLines = [...listTotalLines(t, record), ...settlementLines];
  const totalInWords = formatMoneyInWords(record.totalPaise);

  const body = html`${stamp && html`<p class="stamp">${stamp}</p>`}
    ${renderHeading(t, { business: getSupplier(record), title: heading, details: numbers })}
    ${renderParties(t, record, details)}
    <section>${isRoll ? rollLines.map(renderRollLine) : renderTable(table)}</section>
    <div class="${!isRoll && 'unbroken'}">
      <section class="columns">
        <div>${renderTaxTable(t, breakdown)} ${!isRoll && upiQrCode}</div>
        <div>${renderSummary(summaryLines)}</div>
      </section>
      <section>
        ${renderDetails([[t('documents.totalInWords'), totalInWords]])}
        <p>${t('documents.reverseCharge')}</p>
      </section>
      ${isRoll && upiQrCode} ${renderSignatures(t, record, signatureUri)}
    </div>`;

  const texts = [
    heading,
    record.supplierName,
    record.supplierAddress,
    record.customerName,
    record.customerAddress,
    totalInWords,
    ...[...numbers, ...details].map(([label, value]) => value && `${label}: ${value}`),
    ...rollLines.flatMap((line) => [
      line.name,
      `${line.calculation} ${line.value}`,
      ...line.details,
    ]),
  ];
  const rowCount = summaryLines.length + breakdown.rates.length;
  return {
    title,
    body,
    paperSize,
    styles: SIGNATURE_STYLES + (isRoll ? ROLL_STYLES : A4_STYLES + buildFooterStyles(record)),
    rollLengthMm: estimateRollLengthMm({ texts, rowCount, upiQrCode, stamp }),
  };
}
