import { MAX_LINE_COUNT } from '@pheri/domain/common/limits.js';
import { countPieces } from '@pheri/domain/stock/stockAdjustment.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/ToastHost.js';
import { useTable } from '../../hooks/storeHooks.js';

/**
 * Holds the `quantities` of a stock receipt by product id. `addedProducts` is newest first, and
 * `lines` is in the order of entry.
 */
export function useReceiptLines() {
  const { t } = useTranslation();
  const productTable = useTable('product');
  const [quantities, setQuantities] = useState(() => new Map());
  const addedProducts = useMemo(
    () => [...quantities.keys()].map(productTable.getRecord).filter(Boolean).reverse(),
    [quantities, productTable],
  );
  const lines = addedProducts
    .map(({ id, unitsPerCase }) => ({
      productId: id,
      qty: countPieces(quantities.get(id), unitsPerCase),
    }))
    .filter((line) => line.qty > 0)
    .reverse();

  function setQuantity(productId, quantity) {
    setQuantities((previous) => new Map(previous).set(productId, quantity));
  }

  /** Adds one case of `product`, or one piece if it has no case size, and makes it the newest line. */
  function addProduct(product) {
    if (!quantities.has(product.id) && quantities.size >= MAX_LINE_COUNT) {
      showErrorToast(t('stock.receipt.full', { limit: MAX_LINE_COUNT }));
      return;
    }
    const quantity = quantities.get(product.id) ?? { caseQty: 0, looseQty: 0 };
    const fieldName = product.unitsPerCase ? 'caseQty' : 'looseQty';
    removeProduct(product.id);
    setQuantity(product.id, { ...quantity, [fieldName]: quantity[fieldName] + 1 });
  }

  function removeProduct(productId) {
    setQuantities((previous) => new Map([...previous].filter(([id]) => id !== productId)));
  }

  return { quantities, addedProducts, lines, addProduct, setQuantity, removeProduct };
}
