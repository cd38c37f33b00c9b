/** Returns '₹100 short' or '₹100 extra'. `differencePaise` is the actual less the expected cash. */
export function describeCashDifference(t, differencePaise) {
  const amountPaise = Math.abs(differencePaise);
  return differencePaise < 0
    ? t('dayBooks.cash.short', { amountPaise })
    : t('dayBooks.cash.extra', { amountPaise });
}
