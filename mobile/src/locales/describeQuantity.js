import { splitIntoCases } from '@pheri/domain/stock/stockLevels.js';

/** Returns `pieceQty` of a product in its cases and unit: '14 cases 6 pcs', '46 pcs' or '−3 pcs'. */
export function describeQuantity(t, { unit, unitsPerCase }, pieceQty) {
  if (pieceQty < 0) return `−${-pieceQty} ${unit}`;
  const { caseQty, looseQty } = splitIntoCases(pieceQty, unitsPerCase);
  if (caseQty === 0) return `${looseQty} ${unit}`;
  const cases = t('common.cases', { count: caseQty });
  return looseQty === 0 ? cases : `${cases} ${looseQty} ${unit}`;
}
