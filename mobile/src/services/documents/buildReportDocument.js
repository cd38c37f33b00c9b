import { formatInteger, formatMoney } from '@pheri/domain/common/money.js';
import { formatWholePercent } from '@pheri/domain/reports/performanceReports.js';
import { html } from './html.js';
import { mapWithProgress } from './mapWithProgress.js';
import { renderHeading, renderTable } from './pageParts.js';

/** The phone lays out every page in memory before it writes the PDF. */
export const MAX_PDF_ROW_COUNT = 5000;
const MAX_PORTRAIT_COLUMN_COUNT = 8;
const STYLES = `
  .grid td { overflow-wrap: break-word; max-width: 60mm; }
  .zero { color: #767676; }
`;

function formatValue(t, type, value) {
  if (value === null || type === 'text') return value;
  if (type === 'money') return formatMoney(value);
  if (type === 'integer') return formatInteger(value);
  if (type === 'percent') return formatWholePercent(value);
  return t(`format.${type}`, { value });
}

/** Returns the document (see `renderPage`) of a `buildReportTable` result. */
export async function buildReportDocument(t, table, onProgress) {
  const formatValues = (values) =>
    values.map((value, index) => {
      const text = formatValue(t, table.columns[index].type, value);
      return value === 0 ? html`<span class="zero">${text}</span>` : text;
    });
  const columns = table.columns.map(({ label, type }) => ({
    label,
    isNumeric: ['money', 'integer', 'percent'].includes(type),
    isUnwrapped: type !== 'text',
  }));
  const rows = await mapWithProgress(table.rows, onProgress, formatValues);
  const totals = [t('common.total'), ...formatValues(table.totals).slice(1)];

  return {
    title: table.fileTitle,
    paperSize: columns.length > MAX_PORTRAIT_COLUMN_COUNT ? 'a4Landscape' : 'a4',
    styles: STYLES,
    body: html`${renderHeading(t, table)}
      <section>${renderTable({ columns, rows, totals })}</section>
      <section class="muted">${table.note}</section>`,
  };
}
