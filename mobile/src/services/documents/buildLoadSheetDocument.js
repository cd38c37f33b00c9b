import { sumBy } from '@pheri/domain/common/lists.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { splitIntoCases } from '@pheri/domain/stock/stockLevels.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { html } from './html.js';
import { renderHeading, renderTable } from './pageParts.js';

const STYLES = `
  .checkbox { display: inline-block; width: 10pt; height: 10pt; border: 0.75pt solid; vertical-align: middle; }
  .sign-off { margin-top: 48pt; gap: 30%; text-align: center; }
  .sign-off p { border-top: 0.5pt solid; padding-top: 2pt; }
`;

function renderGoods(t, rows) {
  const packedRows = rows.map((row) => ({ ...row, ...splitIntoCases(row.qty, row.unitsPerCase) }));
  return renderTable({
    columns: [
      { label: '#', isUnwrapped: true },
      { label: t('documents.description') },
      { label: t('stock.cases'), isNumeric: true },
      { label: t('invoices.loadSheet.loose'), isNumeric: true },
      { label: t('invoices.loadSheet.inAll'), isNumeric: true },
      { label: t('invoices.loadSheet.shortage'), isNumeric: true },
      { label: t('invoices.loadSheet.loaded'), isNumeric: true },
    ],
    rows: packedRows.map((row, index) => [
      index + 1,
      row.name,
      row.caseQty > 0 && html`<b>${row.caseQty}</b>`,
      row.looseQty > 0 && html`<b>${row.looseQty}</b>`,
      `${row.qty} ${row.unit}`,
      row.shortQty > 0 && html`<b>${describeQuantity(t, row, row.shortQty)}</b>`,
      html`<span class="checkbox"></span>`,
    ]),
    totals: [
      '',
      t('common.total'),
      sumBy(packedRows, (row) => row.caseQty),
      sumBy(packedRows, (row) => row.looseQty),
      '',
      '',
      '',
    ],
  });
}

function renderOrders(t, orders, { totalPaise, balancePaise }) {
  return renderTable({
    columns: [
      { label: t('customers.shop') },
      { label: t('documents.invoiceNo'), isUnwrapped: true },
      { label: t('documents.date'), isUnwrapped: true },
      { label: t('common.total'), isNumeric: true },
      { label: t('invoices.balance'), isNumeric: true },
    ],
    rows: orders.map((order) => [
      order.customerName,
      order.invoiceNo,
      t('format.date', { value: order.date }),
      formatMoney(order.totalPaise),
      formatMoney(order.balancePaise),
    ]),
    totals: [t('common.total'), '', '', formatMoney(totalPaise), formatMoney(balancePaise)],
  });
}

/** Returns the A4 picking list of `loadSheet`, followed by its `orders`, for `shareDocument`. */
export function buildLoadSheetDocument(t, { business, routeName, loadSheet, orders, now }) {
  const title = t('invoices.loadSheet.title');
  const details = [
    [t('customers.route'), routeName],
    [t('documents.date'), t('format.dateAndTime', { value: now })],
    [t('invoices.loadSheet.orders'), orders.length],
  ];
  const body = html`${renderHeading(t, { business, title, details })}
    <section>${renderGoods(t, loadSheet.rows)}</section>
    <section>${renderOrders(t, orders, loadSheet)}</section>
    <section class="columns sign-off muted unbroken">
      <p>${t('invoices.loadSheet.loadedBy')}</p>
      <p>${t('invoices.loadSheet.receivedBy')}</p>
    </section>`;
  return { title: `${title} ${routeName}`, body, styles: STYLES };
}
