import { STATE_NAMES } from '@pheri/domain/common/states.js';
import { drawUpiQrCode } from './drawUpiQrCode.js';
import { html } from './html.js';

// Android repeats a <thead> on every page, and iOS does not. There the header shows again after
// this many rows, which is fewer than a page usually holds.
const IOS_HEADER_INTERVAL = 20;

/** Returns 'Maharashtra (27)' for '27', and null for null. */
export function describeState(stateCode) {
  return stateCode && `${STATE_NAMES[stateCode]} (${stateCode})`;
}

/** Renders a line for each `[label, value]` of `details` that has a value. */
export function renderDetails(details) {
  return details
    .filter(([, value]) => value)
    .map(([label, value]) => html`<p>${label}: <b>${value}</b></p>`);
}

/** Renders the letterhead of `business` beside the document's `title` and `details`. */
export function renderHeading(t, { business, title, details = [] }) {
  return html`<header>
    <div>
      <h1>${business.name}</h1>
      <p class="multiline">${business.address}</p>
      ${renderDetails([
        [t('documents.gstin'), business.gstin],
        [t('documents.state'), describeState(business.stateCode)],
        [t('documents.phone'), business.phone],
        [t('documents.fssaiNo'), business.fssaiNo],
      ])}
    </div>
    <div>
      <h2>${title}</h2>
      ${renderDetails(details)}
    </div>
  </header>`;
}

function getCellClass({ isNumeric, isUnwrapped }) {
  if (isNumeric) return 'numeric';
  return isUnwrapped ? 'unwrapped' : '';
}

/**
 * Renders a table. `columns` are `{ label, isNumeric?, isUnwrapped? }`; each of `rows`, and the
 * optional `totals`, is an array with a text or an `html` result for each column.
 */
export function renderTable({ columns, rows, totals }) {
  const cellClasses = columns.map(getCellClass);
  const renderCells = (cells) =>
    cells.map((cell, index) => html`<td class="${cellClasses[index]}">${cell}</td>`);
  const headerCells = columns.map(
    ({ label }, index) => html`<th class="${cellClasses[index]}">${label}</th>`,
  );

  function renderRow(cells, index) {
    const repeatsHeader = index > 0 && index % IOS_HEADER_INTERVAL === 0;
    return [
      repeatsHeader &&
        html`<tr class="ios-header">
          ${headerCells}
        </tr>`,
      html`<tr>
        ${renderCells(cells)}
      </tr>`,
    ];
  }

  // The totals are not a <tfoot>, which would repeat on every page.
  return html`<table class="grid">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
      ${
        totals &&
        html`<tr class="total">
          ${renderCells(totals)}
        </tr>`
      }
    </tbody>
  </table>`;
}

/** Renders `lines` of `{ label, value, isTotal? }` with the values at the right. Skips falsy ones. */
export function renderSummary(lines) {
  const renderLine = ({ label, value, isTotal }) =>
    html`<tr class="${isTotal && 'total'}">
      <td>${label}</td>
      <td class="numeric">${value}</td>
    </tr>`;
  return html`<table class="summary">
    ${lines.filter(Boolean).map(renderLine)}
  </table>`;
}

/** Renders the QR code that pays `amountPaise`, or nothing without a UPI ID or an amount. */
export function renderUpiQrCode(t, { business, amountPaise, note }) {
  const code = drawUpiQrCode({ business, amountPaise, note });
  if (!code) return null;
  return html`<section class="upi unbroken">
    <svg viewBox="0 0 ${code.size} ${code.size}"><path d="${code.path}" /></svg>
    <div>
      <p><b>${t('documents.scanToPay', { amountPaise })}</b></p>
      <p class="muted">${business.upiId}</p>
    </div>
  </section>`;
}
