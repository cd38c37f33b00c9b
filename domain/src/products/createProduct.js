import { assertNewId } from '../common/records.js';
import { setOpeningStock } from '../stock/moveStock.js';
import { checkProduct } from './productChecks.js';

const PRODUCT_DEFAULTS = {
  categoryId: null,
  reorderLevel: 0,
  hsnCode: null,
  active: true,
  unitsPerCase: null,
  casePricePaise: null,
  mrpPaise: null,
  barcode: null,
  priceIncludesTax: false,
  listPrices: [],
  priceHistory: [],
  stockQty: 0,
  bookedQty: 0,
};

export async function createProduct(repository, { stockQty = 0, ...fields }, context) {
  await assertNewId(repository, 'product', fields.id);
  const product = { ...PRODUCT_DEFAULTS, ...fields, updatedAt: context.now };
  await checkProduct(repository, product, fields);

  repository.putRecord('product', product);
  setOpeningStock(repository, context, product, stockQty);
}
