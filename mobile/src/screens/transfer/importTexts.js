import { describeBalance } from '../../locales/describeBalance.js';
import { describeError } from '../../locales/describeError.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeTax } from '../../locales/pricingTexts.js';

/** Returns the sentence for a failed import; a refused file gets one that says what to do. */
export function describeImportError(t, error) {
  return t(`transfer.fileErrors.${error.details?.cause}`, {
    replace: error.details,
    defaultValue: describeError(t, error),
  });
}

function describeProduct(t, row) {
  const { pricePaise, unitsPerCase, casePricePaise, mrpPaise, hsnCode } = row;
  const stock = describeQuantity(t, row, row.stockQty ?? 0);
  return {
    value:
      pricePaise === null
        ? t('products.noPrice')
        : t('transfer.row.price', { pricePaise, unit: row.unit }),
    valueTone: pricePaise ? 'text' : 'warning',
    details: joinDetails(
      describeTax(t, row),
      unitsPerCase && t('transfer.row.caseSize', { unitsPerCase }),
      casePricePaise && t('pricing.perCase', { casePricePaise }),
      mrpPaise && t('products.mrpValue', { mrpPaise }),
      t('transfer.row.stock', { stock }),
      hsnCode && t('transfer.row.hsnCode', { hsnCode }),
      row.categoryName,
      row.sku,
    ),
  };
}

function describeCustomer(t, row) {
  const { creditLimitPaise } = row;
  return {
    value: describeBalance(t, { balancePaise: row.openingBalancePaise }),
    details: joinDetails(
      row.routeName,
      row.phone,
      creditLimitPaise && t('customers.limit', { creditLimitPaise }),
      row.gstin,
    ),
  };
}

/** Returns the `value`, `valueTone` and `details` that show a row of the preview. */
export function describePreviewRow(t, kind, row) {
  return kind === 'products' ? describeProduct(t, row) : describeCustomer(t, row);
}

export function describeChanges(t, { changedFields = [] }) {
  if (changedFields.length === 0) return null;
  const labels = changedFields.map((field) => t(`transfer.fields.${field.replace(/Id$/, 'Name')}`));
  return t('transfer.row.changes', { fields: labels.join(', ') });
}

/** Returns the `title` and `cause` of one of the API's `rowErrors`. */
export function describeRowError(t, { rowNumber, name, column, value, code, firstRowNumber }) {
  const cell = value ? t('transfer.row.cell', { column, value }) : column;
  return {
    title: joinDetails(t('transfer.row.number', { rowNumber }), name),
    cause: `${cell}\n${t(`transfer.rowErrors.${code}`, { firstRowNumber })}`,
  };
}
