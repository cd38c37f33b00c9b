import {
  assertNewId,
  assertUniqueField,
  assertUnreferenced,
  requireRecord,
} from '../common/records.js';
import { updateProduct } from '../products/updateProduct.js';

export async function createPriceList(repository, payload) {
  await assertNewId(repository, 'priceList', payload.id);
  await assertUniqueField(repository, 'priceListsByName', payload, 'name');
  repository.putRecord('priceList', payload);
}

export async function updatePriceList(repository, payload) {
  const priceList = await requireRecord(repository, 'priceList', payload.id);
  await assertUniqueField(repository, 'priceListsByName', payload, 'name');
  repository.putRecord('priceList', { ...priceList, ...payload });
}

/** Deletes a price list that no customer uses, and its prices on products. */
export async function deletePriceList(repository, { id }, context) {
  await requireRecord(repository, 'priceList', id);
  await assertUnreferenced(repository, ['customersByPriceList'], 'priceList', id);

  for (const product of await repository.listRecords('productsByPriceList', id)) {
    const listPrices = product.listPrices.filter((price) => price.priceListId !== id);
    await updateProduct(repository, { id: product.id, listPrices }, context);
  }
  repository.removeRecord('priceList', id);
}
