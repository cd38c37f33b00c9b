import { addDays } from '@pheri/domain/common/indiaDate.js';

// From a small range, so that two phones sometimes choose the same name or SKU.
const pickName = (random) => `Name ${random.getInteger(1, 12)}`;
const pickPricePaise = (random) => random.getInteger(100, 9999);
const pickTaxRateBp = (random) => random.pickItem([0, 500, 1800, 4000]);

function createNamedRecordBuilders(entity) {
  return {
    [`${entity}.create`]: ({ random }) => ({ id: random.createId(), name: pickName(random) }),
    [`${entity}.update`]: ({ random, pickId }) => ({ id: pickId(entity), name: pickName(random) }),
    [`${entity}.delete`]: ({ pickId }) => ({ id: pickId(entity) }),
  };
}

/** By operation name, a function from a view to a payload. */
export const CATALOG_PAYLOAD_BUILDERS = {
  ...createNamedRecordBuilders('category'),
  ...createNamedRecordBuilders('priceList'),

  'product.create': ({ random, findRecord, pickOptional }) => ({
    id: random.createId(),
    name: 'चाय 250 g',
    sku: pickName(random),
    unit: 'pcs',
    pricePaise: pickPricePaise(random),
    taxRateBp: pickTaxRateBp(random),
    categoryId: findRecord('category')?.id,
    unitsPerCase: pickOptional(0.5, 10),
    stockQty: random.getInteger(0, 100),
  }),
  'product.update': ({ random, pickId, pickField, listRecords }) => ({
    id: pickId('product'),
    listPrices: listRecords('priceList').map(({ id }) => ({
      priceListId: id,
      pricePaise: pickPricePaise(random),
    })),
    ...pickField({
      sku: pickName(random),
      pricePaise: pickPricePaise(random),
      taxRateBp: pickTaxRateBp(random),
      priceIncludesTax: random.getBoolean(),
      unitsPerCase: random.getInteger(2, 12),
      active: random.getBoolean(0.7),
      openingStockQty: random.getInteger(0, 100),
    }),
  }),
  'product.delete': ({ pickId }) => ({ id: pickId('product', ({ bookedQty }) => bookedQty === 0) }),

  'stockMove.create': ({ random, pickId }) => ({
    id: random.createId(),
    productId: pickId('product'),
    qtyDelta: random.getInteger(-20, 30),
    reason: 'adjust',
    note: 'Stock count',
  }),
  'stockReceipt.create': ({ random, pickId }) => ({
    id: random.createId(),
    lines: Array.from({ length: random.getInteger(1, 3) }, () => ({
      productId: pickId('product'),
      qty: random.getInteger(20, 120),
    })),
  }),

  'scheme.create': ({ random, today, pickId, pickField }) => ({
    id: random.createId(),
    productId: pickId('product'),
    startDate: today,
    endDate: addDays(today, random.getInteger(0, 20)),
    minQty: random.getInteger(2, 10),
    ...pickField({ freeQty: 1, discountBp: 750 }),
  }),
  'scheme.update': ({ today, pickId }) => ({ id: pickId('scheme'), endDate: today }),

  'customer.create': ({ random, pickId, pickOptional }) => ({
    id: random.createId(),
    name: 'श्री गणेश 🛒',
    routeId: pickId('route'),
    creditLimitPaise: pickOptional(0.3, 100_000),
    openingBalancePaise: pickOptional(0.3, random.getInteger(-20_000, 50_000)),
  }),
  'customer.update': ({ random, pickId, pickField, findRecord }) => ({
    id: pickId('customer'),
    ...pickField({
      name: pickName(random),
      routeId: pickId('route'),
      creditLimitPaise: random.pickItem([0, 100_000, 500_000]),
      openingBalancePaise: random.getInteger(-20_000, 50_000),
      priceListId: findRecord('priceList')?.id ?? null,
      active: random.getBoolean(0.7),
    }),
  }),
  'customer.delete': ({ pickId }) => ({
    id: pickId('customer', (customer) => customer.balancePaise === customer.openingBalancePaise),
  }),
};
