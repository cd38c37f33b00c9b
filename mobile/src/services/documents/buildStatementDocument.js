import { sumBy } from '@pheri/domain/common/lists.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { describeLedgerEvent } from '../../locales/describeLedgerEvent.js';
import { describeRange } from '../../locales/describeRange.js';
import { html } from './html.js';
import {
  renderDetails,
  renderHeading,
  renderSummary,
  renderTable,
  renderUpiQrCode,
} from './pageParts.js';

const formatUnlessZero = (amountPaise) => amountPaise !== 0 && formatMoney(amountPaise);

function renderEvents(t, { openingPaise, events, closingPaise }, range) {
  const openingRow = [
    t('format.date', { value: range.from }),
    t('customers.statement.broughtForward'),
    '',
    '',
    formatMoney(openingPaise),
  ];
  const eventRows = events.map((event) => [
    t('format.date', { value: event.date }),
    describeLedgerEvent(t, event),
    formatUnlessZero(event.debitPaise),
    formatUnlessZero(event.creditPaise),
    formatMoney(event.balancePaise),
  ]);

  return renderTable({
    columns: [
      { label: t('documents.date'), isUnwrapped: true },
      { label: t('customers.statement.particulars') },
      { label: t('customers.statement.debit'), isNumeric: true },
      { label: t('customers.statement.credit'), isNumeric: true },
      { label: t('customers.statement.balance'), isNumeric: true },
    ],
    rows: [openingRow, ...eventRows],
    totals: [
      '',
      t('common.total'),
      formatMoney(sumBy(events, (event) => event.debitPaise)),
      formatMoney(sumBy(events, (event) => event.creditPaise)),
      formatMoney(closingPaise),
    ],
  });
}

/** Returns the A4 statement of a customer's `ledger` over `range`, for `shareDocument`. */
export function buildStatementDocument(t, { business, customer, ledger, range }) {
  const title = t('customers.statement.title');
  const { closingPaise } = ledger;
  const closingLine = {
    label: closingPaise < 0 ? t('customers.advance') : t('customers.balanceDue'),
    value: formatMoney(Math.abs(closingPaise)),
    isTotal: true,
  };
  const isStillDue = closingPaise === customer.balancePaise;

  const body = html`${renderHeading(t, { business, title, details: [[t('customers.statement.period'), describeRange(t, range)]] })}
    <section>
      <p><b>${customer.name}</b></p>
      <p class="multiline">${customer.address}</p>
      ${renderDetails([[t('documents.gstin'), customer.gstin]])}
    </section>
    <section>${renderEvents(t, ledger, range)}</section>
    <section>${renderSummary([closingLine])}</section>
    ${isStillDue && renderUpiQrCode(t, { business, amountPaise: closingPaise, note: customer.name })}`;
  return { title: `${title} ${customer.name}`, body };
}
