import { BASIS_POINTS_IN_WHOLE } from '../common/money.js';
import { suggestSku } from '../products/suggestSku.js';
import { convertToPieces } from './convertToPieces.js';
import { createImportPlan } from './createImportPlan.js';
import { matchRows } from './matchRows.js';
import { rejectCell } from './rowErrors.js';
import { toMatchKey } from './textKeys.js';

const PRODUCT_DEFAULTS = { unit: 'pcs', pricePaise: null, taxRateBp: 0, priceIncludesTax: false };
const PRICE_FIELDS = ['pricePaise', 'casePricePaise', 'mrpPaise'];
const MAX_BASE_SKU_LENGTH = 40;

const getBaseSku = (name) => suggestSku(name, []).slice(0, MAX_BASE_SKU_LENGTH);

function hasGeneratedSku({ name, sku }) {
  return [sku, sku.replace(/-\d+$/, '')].includes(getBaseSku(name));
}

// A generated SKU is in no file, so it does not tell a product from a row with its real code.
const PRODUCT_IDENTITY = {
  getIdentifier: ({ sku }) => sku && toMatchKey(sku),
  isIdentified: (product) => !hasGeneratedSku(product),
};

/** Returns `buildUnusedSku(name)`, which repeats neither itself nor any of `usedSkus`. */
function createSkuGenerator(usedSkus) {
  const usedKeys = new Set(usedSkus.map(toMatchKey));
  const lastSuffixByBaseSku = new Map();

  return function buildUnusedSku(name) {
    const baseSku = getBaseSku(name);
    let suffix = lastSuffixByBaseSku.get(baseSku) ?? 1;
    let sku = baseSku;
    while (usedKeys.has(toMatchKey(sku))) {
      suffix += 1;
      sku = `${baseSku}-${suffix}`;
    }
    usedKeys.add(toMatchKey(sku));
    lastSuffixByBaseSku.set(baseSku, suffix);
    return sku;
  };
}

/** Billing programs export 0 for a missing price. As a price, it would let staff sell for nothing. */
function removeZeroPrices({ values }) {
  for (const field of PRICE_FIELDS) {
    if (values[field] === 0) delete values[field];
  }
}

/** Replaces `cgstRateBp`, which is half the GST rate, with `taxRateBp` unless the row has that too. */
function convertCgstRate(row) {
  const { cgstRateBp, taxRateBp } = row.values;
  delete row.values.cgstRateBp;
  if (cgstRateBp === undefined || taxRateBp > 0) return;

  if (2 * cgstRateBp > BASIS_POINTS_IN_WHOLE) rejectCell(row, 'cgstRateBp', 'INVALID_TAX_RATE');
  else row.values.taxRateBp = 2 * cgstRateBp;
}

function toUpdatePayload({ stockQty, ...changes }) {
  return stockQty === undefined ? changes : { ...changes, openingStockQty: stockQty };
}

/**
 * Returns the plan that imports parsed `rows` into a business with the products `records` and the
 * categories `groups`. `options.priceIncludesTax` applies to the prices of rows that do not say.
 */
export function planProductImport(
  rows,
  { records, groups, idsWithTransactions, createId },
  options,
) {
  const plan = createImportPlan('products', { records, groups, createId });
  const productsByRow = matchRows(rows, records, PRODUCT_IDENTITY);
  const skus = [...records, ...rows.map((row) => row.values)].map(({ sku }) => sku);
  const buildUnusedSku = createSkuGenerator(skus.filter(Boolean));

  for (const row of rows.filter(({ isRejected }) => !isRejected)) {
    const product = productsByRow.get(row);
    removeZeroPrices(row);
    convertCgstRate(row);
    convertToPieces(row, product);
    const changesStock = 'stockQty' in row.values && row.values.stockQty !== product?.stockQty;
    if (changesStock && idsWithTransactions.has(product?.id)) {
      rejectCell(row, 'stockQty', 'HAS_TRANSACTIONS');
    }

    const { categoryName, ...fields } = row.values;
    if (categoryName) [fields.categoryId] = plan.resolveGroupIds(categoryName);
    if (options.priceIncludesTax && 'pricePaise' in fields) fields.priceIncludesTax ??= true;

    if (product) plan.addUpdate(row.rowNumber, fields, product, toUpdatePayload);
    else {
      const sku = fields.sku ?? buildUnusedSku(fields.name);
      plan.addCreation(row.rowNumber, fields, { ...PRODUCT_DEFAULTS, sku });
    }
  }
  return plan;
}
