/** Returns the key of the signature on a resent sale, as long as the total is the one signed for. */
export function getValidSignatureKey({ previousSignature }, bill) {
  return previousSignature?.totalPaise === bill.totalPaise ? previousSignature.signatureKey : null;
}

/**
 * Returns the intents that save `draft` with its `bill` and `payment`: the sale and, if more than
 * the bill was received, a collection of the rest.
 */
export function buildSaleIntents({
  draft,
  bill,
  payment,
  dayBookId,
  signatureKey,
  collectionId,
  now,
}) {
  const entryFields = {
    dayBookId,
    customerId: draft.customerId,
    createdAt: draft.createdAt ?? now,
  };
  const sale = {
    ...entryFields,
    id: draft.id,
    type: draft.type,
    lines: bill.lines,
    discountPaise: bill.discountPaise,
    roundsToRupee: bill.roundsToRupee,
    paymentMode: payment.paidPaise > 0 ? payment.mode : 'credit',
    paidPaise: payment.paidPaise,
    paymentReference: payment.reference,
    note: draft.note,
    signatureKey: signatureKey ?? getValidSignatureKey(draft, bill),
    receiptPhotoKey: draft.receiptPhotoKey,
  };
  const saleIntent = { entity: 'sale', op: 'create', payload: sale };
  if (payment.collectedPaise === 0) return [saleIntent];

  const collection = {
    ...entryFields,
    id: collectionId,
    amountPaise: payment.collectedPaise,
    mode: payment.mode,
    reference: payment.reference,
  };
  return [saleIntent, { entity: 'collection', op: 'create', payload: collection }];
}
