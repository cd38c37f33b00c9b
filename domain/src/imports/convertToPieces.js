import { MAX_QTY } from '../common/limits.js';
import { prorateAmount } from '../common/money.js';
import { rejectCell } from './rowErrors.js';
import { normalizeUnit } from './textKeys.js';

// A count of cases is exported rounded: 241 pieces in cases of 24 are 10.0417.
const PIECE_TOLERANCE = 0.01;

function convertQuantity(row, field, { quantityUnit, pieceCount }) {
  if (!row.values[field]) return;
  const { qty, unit = quantityUnit } = row.values[field];
  const pieceQty = Math.round(qty * pieceCount);
  const tolerance = pieceCount > 1 ? PIECE_TOLERANCE : 0;

  if (quantityUnit && unit !== quantityUnit) rejectCell(row, field, 'UNIT_MISMATCH');
  else if (Math.abs(pieceQty) > MAX_QTY) rejectCell(row, field, 'NUMBER_TOO_LARGE');
  else if (Math.abs(qty * pieceCount - pieceQty) > tolerance) {
    rejectCell(row, field, 'FRACTIONAL_QUANTITY');
  } else row.values[field] = pieceQty;
}

function convertCasePrices(values) {
  if (values.pricePaise !== undefined) {
    values.casePricePaise ??= values.pricePaise;
    values.pricePaise = prorateAmount(values.pricePaise, 1, values.unitsPerCase);
  }
  if (values.mrpPaise !== undefined) {
    values.mrpPaise = prorateAmount(values.mrpPaise, 1, values.unitsPerCase);
  }
}

/**
 * Restates the prices and quantities of a product `row` for one piece. A row with a secondary unit
 * and a case size gives them for a case. `product` is the record that the row updates, if any.
 */
export function convertToPieces(row, product) {
  const { values } = row;
  const isPerCase = Boolean(values.secondaryUnit && values.unitsPerCase);
  const fallbackUnit = product ? normalizeUnit(product.unit) : values.stockQty?.unit;
  const quantityUnit = values.unit ?? fallbackUnit;
  const conversion = { quantityUnit, pieceCount: isPerCase ? values.unitsPerCase : 1 };

  convertQuantity(row, 'stockQty', conversion);
  convertQuantity(row, 'reorderLevel', conversion);
  if (values.reorderLevel < 0) rejectCell(row, 'reorderLevel', 'NEGATIVE_NUMBER');
  if (quantityUnit) values.unit = quantityUnit;

  if (isPerCase) {
    convertCasePrices(values);
    values.unit = values.secondaryUnit;
    delete values.secondaryUnit;
  } else if (values.secondaryUnit) {
    rejectCell(row, 'secondaryUnit', 'CASE_SIZE_MISSING');
  }
  if (values.casePricePaise !== undefined && !values.unitsPerCase && !product?.unitsPerCase) {
    rejectCell(row, 'casePricePaise', 'CASE_SIZE_MISSING');
  }
}
