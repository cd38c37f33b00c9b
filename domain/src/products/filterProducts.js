import { isLowOnStock } from '../stock/stockLevels.js';

/**
 * Returns the `products` for `filter`: 'all', 'lowStock', 'scheme', 'noPrice', 'inactive' or the id of a
 * category. Only 'inactive' returns inactive products.
 */
export function filterProducts(products, filter, schemesByProductId) {
  if (filter === 'inactive') return products.filter((product) => !product.active);

  const activeProducts = products.filter((product) => product.active);
  switch (filter) {
    case 'all':
      return activeProducts;
    case 'lowStock':
      return activeProducts.filter(isLowOnStock);
    case 'scheme':
      return activeProducts.filter((product) => schemesByProductId.has(product.id));
    case 'noPrice':
      return activeProducts.filter((product) => product.pricePaise === null);
    default:
      return activeProducts.filter((product) => product.categoryId === filter);
  }
}
