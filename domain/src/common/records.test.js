import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '../testing/createTestBusiness.js';
import { buildCreateItem, buildItem } from '../testing/items.js';

const buildDeletion = (entity, id) => buildItem(entity, 'delete', { id });

for (const entity of ['product', 'customer']) {
  test(`a ${entity} without transactions can be deleted`, async () => {
    const { applyItem, getRecord, ids, users } = await createTestBusiness();

    await applyItem(users.admin, buildDeletion(entity, ids[entity]));

    assert.equal(getRecord(entity), undefined);
  });
}

const TRANSACTION_CASES = [
  ['product', 'a sale', (items) => items.buildSale({ type: 'market_order' })],
  ['product', 'a stock move', (items) => items.buildStockMove({ qtyDelta: 1 })],
  ['product', 'a credit note', (items) => items.buildUninvoicedReturn()],
  ['customer', 'a sale', (items) => items.buildSale()],
  ['customer', 'a collection', (items) => items.buildCollection({ amountPaise: 100 })],
  ['customer', 'a credit note', (items) => items.buildUninvoicedReturn()],
  ['customer', 'a visit', (items) => items.buildVisit()],
];

for (const [entity, description, buildTransaction] of TRANSACTION_CASES) {
  test(`a ${entity} with ${description} cannot be deleted`, async () => {
    const { applyItem, updateRecord, items, ids, users } = await createTestBusiness();
    await updateRecord('customer', { openingBalancePaise: 100 });
    await applyItem(users.admin, buildTransaction(items));

    await assert.rejects(applyItem(users.admin, buildDeletion(entity, ids[entity])), {
      code: 'HAS_TRANSACTIONS',
    });
  });
}

const REFERENCE_CASES = [
  ['category', 'product', (id) => ({ categoryId: id })],
  ['priceList', 'customer', (id) => ({ priceListId: id })],
  ['route', 'customer', (id) => ({ routeId: id })],
  ['route', 'dayBook', (id) => ({ routeId: id })],
  ['route', 'dayBook', (id) => ({ deliveryRouteIds: [id] })],
];

for (const [entity, referringEntity, buildFields] of REFERENCE_CASES) {
  test(`a ${entity} in ${referringEntity}.${Object.keys(buildFields())} cannot be deleted`, async () => {
    const { applyItem, pushItem, updateRecord, users } = await createTestBusiness();
    const { id } = await applyItem(users.admin, buildCreateItem(entity, { name: 'Camp' }));
    await updateRecord(referringEntity, buildFields(id));

    assert.equal((await pushItem(users.admin, buildDeletion(entity, id))).code, 'HAS_TRANSACTIONS');
  });
}

const UNIQUE_TEXT_BUILDERS = {
  'category name': (_items, name) => buildCreateItem('category', { name }),
  'price list name': (_items, name) => buildCreateItem('priceList', { name }),
  SKU: (items, sku) => items.buildProduct({ sku }),
};

for (const [description, buildTextItem] of Object.entries(UNIQUE_TEXT_BUILDERS)) {
  test(`a ${description} is unique, ignoring case and outer spaces`, async () => {
    const { pushItem, items, users } = await createTestBusiness();
    await pushItem(users.admin, buildTextItem(items, 'Soap'));

    assert.equal(
      (await pushItem(users.admin, buildTextItem(items, ' SOAP '))).code,
      'ALREADY_EXISTS',
    );
  });
}

test('deleting a price list removes its prices from products', async () => {
  const { applyItem, getRecord, updateRecord, users } = await createTestBusiness();
  const { id } = await applyItem(users.admin, buildCreateItem('priceList', { name: 'Hotels' }));
  await updateRecord('product', { listPrices: [{ priceListId: id, pricePaise: 4500 }] });

  await applyItem(users.admin, buildDeletion('priceList', id));

  assert.deepEqual(getRecord('product').listPrices, []);
});

test('deleting a product deletes its schemes', async () => {
  const { applyItem, getRecord, items, ids, users } = await createTestBusiness();
  const scheme = await applyItem(users.admin, items.buildScheme({ freeQty: 1 }));

  await applyItem(users.admin, buildDeletion('product', ids.product));

  assert.equal(getRecord('scheme', scheme.id), undefined);
});
