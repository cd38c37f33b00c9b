import { hasPendingNumber } from '@pheri/domain/business/documentNumbers.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { getTradeDiscountPaise } from '@pheri/domain/sales/saleAmounts.js';
import {
  describeFreeGoods,
  describeLineQty,
  describeTaxRate,
  describeTradeDiscount,
  listSettlementLines,
} from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { buildGstDocument } from './buildGstDocument.js';
import { html } from './html.js';
import { renderUpiQrCode } from './pageParts.js';

function getHeading(t, sale) {
  if (hasPendingNumber(sale)) return t('documents.provisionalInvoice');
  return sale.supplierGstin ? t('documents.taxInvoice') : t('documents.invoice');
}

function describeCaseSize(t, { isCase, unitsPerCase, unit }) {
  return isCase && t('documents.caseSize', { unitsPerCase, unit });
}

function renderCell(text, footnote) {
  return html`${text}${footnote && html`<p class="muted">${footnote}</p>`}`;
}

function buildTable(t, lines) {
  return {
    columns: [
      { label: '#', isUnwrapped: true },
      { label: t('documents.description') },
      { label: 'HSN', isUnwrapped: true },
      { label: 'MRP', isNumeric: true },
      { label: t('documents.quantity'), isNumeric: true },
      { label: t('documents.rate'), isNumeric: true },
      { label: t('documents.discount'), isNumeric: true },
      { label: 'GST', isNumeric: true },
      { label: t('invoices.taxableValue'), isNumeric: true },
    ],
    rows: lines.map((line, index) => [
      index + 1,
      renderCell(line.productName, describeCaseSize(t, line)),
      line.hsnCode,
      line.mrpPaise > 0 && formatMoney(line.mrpPaise),
      renderCell(describeLineQty(t, line), describeFreeGoods(t, line)),
      renderCell(
        formatMoney(line.unitPricePaise),
        line.priceIncludesTax && t('documents.includesTax'),
      ),
      line.discountBp > 0 &&
        renderCell(
          formatMoney(getTradeDiscountPaise(line)),
          t('format.percent', { value: line.discountBp }),
        ),
      t('format.percent', { value: line.taxRateBp }),
      formatMoney(line.lineTotalPaise),
    ]),
  };
}

function buildRollLine(t, line) {
  return {
    name: line.productName,
    calculation: `${describeLineQty(t, line)} × ${formatMoney(line.unitPricePaise)}`,
    value: formatMoney(line.lineTotalPaise),
    details: [
      joinDetails(
        describeCaseSize(t, line),
        describeFreeGoods(t, line),
        describeTradeDiscount(t, line),
      ),
      joinDetails(
        line.hsnCode && `HSN ${line.hsnCode}`,
        line.mrpPaise > 0 && t('products.mrpValue', { mrpPaise: line.mrpPaise }),
        describeTaxRate(t, line),
      ),
    ],
  };
}

/**
 * Returns the invoice of `sale`, for `shareDocument`. `business` gives only the current UPI ID; the
 * parties are those copied onto the sale. `creditNotes` are as for `summarizeSettlement`.
 */
export function buildInvoiceDocument(t, { sale, business, creditNotes, signatureUri, paperSize }) {
  const { invoiceNo, deliveredAt } = sale;
  const isDeliveredOrder = sale.type === 'market_order' && Boolean(deliveredAt);

  return buildGstDocument(t, sale, {
    title: `${invoiceNo} ${sale.customerName}`,
    heading: getHeading(t, sale),
    numbers: [
      [t('documents.invoiceNo'), invoiceNo],
      [t('documents.date'), t('format.dateAndTime', { value: sale.createdAt })],
    ],
    details: [
      [t('documents.saleType'), t(`entries.saleTypes.${sale.type}`)],
      [
        t('invoices.delivered'),
        isDeliveredOrder && t('format.dateAndTime', { value: deliveredAt }),
      ],
      [t('invoices.paymentReference'), sale.paymentReference],
      [t('common.note'), sale.note],
      [t('documents.cancelReason'), sale.cancelReason],
    ],
    table: buildTable(t, sale.lines),
    rollLines: sale.lines.map((line) => buildRollLine(t, line)),
    settlementLines: listSettlementLines(t, sale, creditNotes),
    upiQrCode: renderUpiQrCode(t, { business, amountPaise: sale.balancePaise, note: invoiceNo }),
    stamp: sale.status === 'cancelled' && t('entries.saleStatuses.cancelled'),
    signatureUri,
    paperSize,
  });
}
