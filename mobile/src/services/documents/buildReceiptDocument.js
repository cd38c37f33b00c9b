import { formatMoneyInWords } from '@pheri/domain/common/formatMoneyInWords.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { html } from './html.js';
import { renderDetails, renderHeading, renderSummary } from './pageParts.js';

const RECEIPT_NUMBER_LENGTH = 8;
const BASE_ROLL_LENGTH_MM = 120;
const ROLL_LENGTH_PER_LINE_MM = 5;

/**
 * Returns the receipt of a collection, for `shareDocument`. `settledLines` are the `{ label, value }`
 * of the debts that it paid.
 */
export function buildReceiptDocument(t, { business, collection, settledLines, paperSize }) {
  const { id, mode, amountPaise, customerName } = collection;
  const title = mode === 'credit' ? t('entries.collectionTitles.credit') : t('collections.receipt');
  const receiptNo = id.slice(0, RECEIPT_NUMBER_LENGTH).toUpperCase();
  const details = [
    [t('collections.receiptNo'), receiptNo],
    [t('documents.date'), t('format.dateAndTime', { value: collection.createdAt })],
  ];

  const body = html`${renderHeading(t, { business, title, details })}
    <section>
      ${collection.status === 'reversed' && html`<h2>${t('entries.reversed')}</h2>`}
      ${renderDetails([
        [t('customers.shop'), customerName],
        [t('collections.mode'), t(`entries.collectionModes.${mode}`)],
        [t(`collections.references.${mode}`), collection.reference],
        [t('collections.reversalReason'), collection.reversalReason],
      ])}
    </section>
    <section>
      ${renderSummary([...settledLines, { label: t('common.total'), value: formatMoney(amountPaise), isTotal: true }])}
    </section>
    <section>
      ${renderDetails([[t('documents.totalInWords'), formatMoneyInWords(amountPaise)]])}
    </section>
    ${mode === 'cheque' && html`<section class="muted">${t('collections.subjectToClearing')}</section>`}`;

  const rollLengthMm = BASE_ROLL_LENGTH_MM + settledLines.length * ROLL_LENGTH_PER_LINE_MM;
  return { title: `${title} ${receiptNo}`, body, paperSize, rollLengthMm };
}
