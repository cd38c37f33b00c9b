import { addDays } from '@pheri/domain/common/indiaDate.js';
import { sumBy } from '@pheri/domain/common/lists.js';
import {
  applyBasisPoints,
  BASIS_POINTS_IN_WHOLE,
  PAISE_PER_RUPEE,
  prorateAmount,
  roundToRupee,
} from '@pheri/domain/common/money.js';
import { CATEGORIES, PRICE_LISTS, SCHEMES } from './catalogData.js';

const BASIS_POINTS_PER_PERCENT = 100;
// A shop pays this share of the MRP, tax included, and a little less by the case.
const TRADE_PRICE_BP = 8500;
const CASE_PRICE_BP = 9900;
const PRICE_STEP_PAISE = 25;
const CASE_SIZES = [
  { maxMrpPaise: 1000, unitsPerCase: 96 },
  { maxMrpPaise: 3000, unitsPerCase: 48 },
  { maxMrpPaise: 10_000, unitsPerCase: 24 },
  { maxMrpPaise: 30_000, unitsPerCase: 12 },
];
const REORDER_CASE_COUNT = 4;
const LOOSE_REORDER_LEVEL = 15;
const FULL_STOCK_MULTIPLIER = 6;
// Prefix 200 is for use inside one company, so no real product has these barcodes.
const FIRST_BARCODE_BODY = 200_100_000_000;

/** Returns the stock that a delivery from the manufacturer brings `product` up to. */
export const getFullStockQty = (product) => product.reorderLevel * FULL_STOCK_MULTIPLIER;

export function requireByName(records, name) {
  const record = records.find((candidate) => candidate.name === name);
  if (!record) throw new Error(`No demo record has the name "${name}"`);
  return record;
}

const roundPrice = (pricePaise) => Math.round(pricePaise / PRICE_STEP_PAISE) * PRICE_STEP_PAISE;

function buildEan13(serialNumber) {
  const body = String(FIRST_BARCODE_BODY + serialNumber);
  const sum = sumBy([...body].entries(), ([index, digit]) => Number(digit) * (index % 2 ? 3 : 1));
  return body + ((10 - (sum % 10)) % 10);
}

function buildPrices(exactPricePaise, unitsPerCase) {
  const pricePaise = roundPrice(exactPricePaise);
  if (!unitsPerCase) return { pricePaise };
  const casePricePaise = roundToRupee(applyBasisPoints(pricePaise * unitsPerCase, CASE_PRICE_BP));
  return { pricePaise, casePricePaise };
}

function buildTradeTerms({ mrpPaise, taxRateBp, priceIncludesTax }, priceLists) {
  const unitsPerCase = CASE_SIZES.find((size) => mrpPaise <= size.maxMrpPaise)?.unitsPerCase;
  const divisorBp = BASIS_POINTS_IN_WHOLE + (priceIncludesTax ? 0 : taxRateBp);
  const exactPricePaise = prorateAmount(mrpPaise, TRADE_PRICE_BP, divisorBp);
  return {
    ...buildPrices(exactPricePaise, unitsPerCase),
    unitsPerCase,
    reorderLevel: unitsPerCase ? unitsPerCase * REORDER_CASE_COUNT : LOOSE_REORDER_LEVEL,
    listPrices: priceLists.map(({ id, priceBp }) => ({
      priceListId: id,
      ...buildPrices(applyBasisPoints(exactPricePaise, priceBp), unitsPerCase),
    })),
  };
}

function listCategoryProducts({ brand, unit, priceIncludesTax = false, ranges }) {
  return ranges.flatMap(([rangeName, hsnCode, taxPercent, mrpBySize]) =>
    Object.entries(mrpBySize).map(([size, mrpRupees]) => ({
      name: `${brand} ${rangeName} ${size}`,
      unit,
      hsnCode,
      priceIncludesTax,
      taxRateBp: taxPercent * BASIS_POINTS_PER_PERCENT,
      mrpPaise: mrpRupees * PAISE_PER_RUPEE,
    })),
  );
}

async function createProducts(session, admin, priceLists) {
  const products = [];
  for (const category of CATEGORIES) {
    const { id } = await session.createRecord(admin, 'category', { name: category.name });
    for (const fields of listCategoryProducts(category)) {
      const serialNumber = 101 + products.length;
      const terms = buildTradeTerms(fields, priceLists);
      const product = await session.createRecord(admin, 'product', {
        ...fields,
        ...terms,
        categoryId: id,
        sku: `${category.brand.slice(0, 3).toUpperCase()}-${serialNumber}`,
        barcode: buildEan13(serialNumber),
        stockQty: getFullStockQty(terms),
      });
      products.push(product);
    }
  }
  return products;
}

/** Creates the price lists, categories, products and schemes. */
export async function createCatalog(session, admin, { startDate, today }) {
  const priceLists = [];
  for (const { name, priceBp } of PRICE_LISTS) {
    priceLists.push({ ...(await session.createRecord(admin, 'priceList', { name })), priceBp });
  }
  const products = await createProducts(session, admin, priceLists);

  for (const { productName, hasEnded, ...benefit } of SCHEMES) {
    await session.createRecord(admin, 'scheme', {
      ...benefit,
      productId: requireByName(products, productName).id,
      startDate,
      endDate: addDays(today, hasEnded ? -14 : 60),
    });
  }
  return { priceLists, products };
}
