const LETTERS_PER_WORD = 3;
const MAX_PART_COUNT = 4;
const FALLBACK_PREFIX = 'ITEM';

function abbreviateName(name) {
  const words = name.toUpperCase().match(/[A-Z]{2,}|\d+/g) ?? [];
  const parts = words.map((word) => (/\d/.test(word) ? word : word.slice(0, LETTERS_PER_WORD)));
  if (!/[A-Z]{2}/i.test(name)) parts.unshift(FALLBACK_PREFIX);
  return parts.slice(0, MAX_PART_COUNT).join('-');
}

/** Returns a SKU that none of `products` has: 'Tea Gold 250 g' gives 'TEA-GOL-250'. */
export function suggestSku(name, products) {
  if (!name.trim()) return '';
  const usedSkus = new Set(products.map((product) => product.sku.toUpperCase()));
  const baseSku = abbreviateName(name);

  let sku = baseSku;
  for (let suffix = 2; usedSkus.has(sku); suffix += 1) sku = `${baseSku}-${suffix}`;
  return sku;
}
