/** Returns the pieces that the customer pays for on `line`. */
export function getPaidPieceQty(line) {
  return line.isCase ? line.qty * line.unitsPerCase : line.qty;
}

/** Returns the pieces that leave stock for `line`, free goods included. */
export function getPieceQty(line) {
  return getPaidPieceQty(line) + (line.freeQty ?? 0);
}

/** Returns the pieces of a saved sale line that no credit note covers yet. */
export function getReturnableQty(line) {
  return getPieceQty(line) - line.returnedQty;
}

/** Returns a Map from each product on `lines` to the sum of `getQty(line)`. */
export function sumQtyByProduct(lines, getQty = getPieceQty) {
  const qtyByProductId = new Map();
  for (const line of lines) {
    qtyByProductId.set(line.productId, (qtyByProductId.get(line.productId) ?? 0) + getQty(line));
  }
  return qtyByProductId;
}
