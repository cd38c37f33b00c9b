const GTIN_PATTERN = /^\d{8,14}$/;
const GTIN_LENGTH = 14;

/** One label can be read as UPC-A or, with a leading 0, as EAN-13, so GTINs compare zero-padded. */
function normalizeBarcode(barcode) {
  const text = barcode.replace(/\s/g, '').toLowerCase();
  return GTIN_PATTERN.test(text) ? text.padStart(GTIN_LENGTH, '0') : text;
}

export function findProductsByBarcode(products, barcode) {
  const normalizedBarcode = normalizeBarcode(barcode);
  return products.filter(
    (product) => product.barcode && normalizeBarcode(product.barcode) === normalizedBarcode,
  );
}

/** Returns the products with the barcode `code` or, if there are none, the one with that SKU. */
export function findProductsByCode(products, code) {
  const matches = findProductsByBarcode(products, code);
  if (matches.length > 0) return matches;
  return products.filter((product) => product.sku.toLowerCase() === code.toLowerCase());
}
